export { sessionCommands as commands } from './sessionCommands.js';

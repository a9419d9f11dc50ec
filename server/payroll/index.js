import { saveCoach } from './saveCoach.js';

export const commands = { saveCoach };

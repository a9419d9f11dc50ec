import { saveTableType } from './saveTableType.js';
import { createTables, updateTable } from './tableCommands.js';

export const commands = { createTables, updateTable, saveTableType };

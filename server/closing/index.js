import { countCashShift, listCashShifts, openCashShift, recordCashMovement } from './cashShifts.js';
import { closeDay } from './closeDay.js';
import { getClosingStatus, getDailyClose } from './closingQueries.js';
import { reopenDay } from './reopenDay.js';

export const commands = { openCashShift, recordCashMovement, countCashShift, closeDay, reopenDay };
export const queries = { listCashShifts, getClosingStatus, getDailyClose };

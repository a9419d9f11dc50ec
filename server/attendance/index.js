import { requestCorrection, requestLeave } from './attendanceRequests.js';
import { getTeamAttendance } from './getTeamAttendance.js';
import { recordPunch } from './recordPunch.js';
import { completeShift, dismissPunch } from './unpairedPunches.js';

export const commands = { recordPunch, requestCorrection, requestLeave, completeShift, dismissPunch };
export const queries = { getTeamAttendance };

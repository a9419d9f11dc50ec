import { isMissingPunch, sumShiftMinutes } from '../../domain/attendance/shifts.js';
import { queryActiveStoreUsers, queryLeaveRequests } from '../../domain/queries/attendance.js';
import { addMonths, getMonth, getMonthRange, getStoreDate } from '../../domain/time.js';
import { storeIdSchema } from '../../domain/schemas.js';
import { loadShifts } from './punches.js';

async function loadTeamMember(documents, { id, name }, { shifts, today }) {
  const userShifts = shifts.filter((shift) => shift.userId === id);
  const leaveRequests = await documents.list(
    queryLeaveRequests({ userId: id, statuses: ['approved'], startDate: today }),
  );
  const leave = leaveRequests.find(({ payload }) => payload.startDate <= today)?.payload;
  return {
    id,
    name,
    runningShift: userShifts.find((shift) => shift.status === 'running') ?? null,
    lastShift: userShifts.findLast((shift) => shift.status === 'complete') ?? null,
    leaveEndDate: leave?.endDate ?? null,
    monthMinutes: sumShiftMinutes(userShifts.filter((shift) => getMonth(shift.date) === getMonth(today))),
  };
}

/** Missed punches are listed from the start of last month, the period that payroll has yet to finalise. */
async function handleGetTeamAttendance({ documents, store, now }) {
  const today = getStoreDate(store, now);
  const { startDate } = getMonthRange(addMonths(getMonth(today), -1));
  const [users, shifts] = await Promise.all([
    documents.list(queryActiveStoreUsers({ storeId: store.id })),
    loadShifts({ documents, now }, { storeId: store.id, startDate, endDate: today }),
  ]);
  // The owner is assigned to no store, and appears while on shift.
  const visitingUsers = shifts
    .filter(({ status, userId }) => status === 'running' && !users.some((user) => user.id === userId))
    .map(({ userId, userName }) => ({ id: userId, name: userName }));
  const members = await Promise.all(
    [...users, ...visitingUsers].map((user) => loadTeamMember(documents, user, { shifts, today })),
  );
  return {
    members: members.sort((left, right) => left.name.localeCompare(right.name)),
    missedShifts: shifts.filter(isMissingPunch).sort((left, right) => right.date.localeCompare(left.date)),
  };
}

export const getTeamAttendance = { access: 'staff.manage', schema: storeIdSchema, handler: handleGetTeamAttendance };

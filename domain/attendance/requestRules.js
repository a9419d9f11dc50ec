import { DomainError } from '../errors.js';
import { addDays, DAY_MS, listDates } from '../time.js';

export const CORRECTION_WINDOW_DAYS = 7;
export const MAX_LEAVE_DAYS = 180;

const LEAVE_BACKDATE_DAYS = 31;
const LEAVE_NOTICE_DAYS = 366;

export function assertPunchInPast(at, now) {
  if (at > now) throw new DomainError('PUNCH_IN_FUTURE', `at ${at} is after now ${now}`, { field: 'time' });
}

export function isCorrectable(at, now) {
  return now - at <= CORRECTION_WINDOW_DAYS * DAY_MS;
}

export function assertCorrectable(at, now) {
  assertPunchInPast(at, now);
  if (!isCorrectable(at, now)) {
    throw new DomainError('CORRECTION_TOO_OLD', `at ${at} is over ${CORRECTION_WINDOW_DAYS} days before now ${now}`, {
      field: 'date',
      limit: CORRECTION_WINDOW_DAYS,
    });
  }
}

/** The dates on which a leave requested `today` may start. */
export function getLeaveStartBounds(today) {
  return { minDate: addDays(today, -LEAVE_BACKDATE_DAYS), maxDate: addDays(today, LEAVE_NOTICE_DAYS) };
}

/** The dates that two `{ startDate, endDate }` ranges share. */
export function listSharedDates(left, right) {
  const startDate = left.startDate > right.startDate ? left.startDate : right.startDate;
  const endDate = left.endDate < right.endDate ? left.endDate : right.endDate;
  return startDate <= endDate ? listDates(startDate, endDate) : [];
}

/** `otherLeaves` are the user's pending and approved leaves. */
export function assertLeaveAllowed({ leave, otherLeaves, today }) {
  const { minDate, maxDate } = getLeaveStartBounds(today);
  if (leave.startDate < minDate || leave.startDate > maxDate) {
    throw new DomainError('LEAVE_OUT_OF_RANGE', `startDate ${leave.startDate} is outside ${minDate} to ${maxDate}`, {
      field: 'startDate',
      minDate,
      maxDate,
    });
  }
  const [date] = otherLeaves.flatMap((otherLeave) => listSharedDates(leave, otherLeave));
  if (date) throw new DomainError('LEAVE_OVERLAP', `date ${date} already has leave`, { field: 'startDate', date });
}

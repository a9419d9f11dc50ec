import { countDays } from '../../domain/time.js';

export function formatShiftTimes({ t, formatTime }, { status, clockIn, clockOut }, timezone) {
  return t(`attendance.shiftTimes.${status}`, {
    start: clockIn && formatTime(clockIn.at, timezone),
    end: clockOut && formatTime(clockOut.at, timezone),
  });
}

export function formatLeaveDates({ formatDate }, { startDate, endDate }) {
  return [...new Set([startDate, endDate])].map((date) => formatDate(date, 'medium')).join(' – ');
}

export function formatLeaveLength({ t }, { startDate, endDate }) {
  return t('attendance.dayCount', { count: countDays(startDate, endDate) });
}

export function formatLeaveKind({ t }, { isPaid }) {
  return t(isPaid ? 'attendance.paidLeave' : 'attendance.unpaidLeave');
}

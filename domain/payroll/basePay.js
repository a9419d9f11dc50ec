import { listSharedDates } from '../attendance/requestRules.js';
import { sumShiftMinutes } from '../attendance/shifts.js';
import { scaleAmount } from '../money.js';
import { addDays, countDays, getMonthRange } from '../time.js';

export const PAID_LEAVE_MINUTES_PER_DAY = 8 * 60;

/** Splits `month` into the date ranges of one pay rate each. `payRates` are in order of `effectiveDate`. */
export function listPaySegments({ month, payRates, lastPaidDate }) {
  const monthRange = getMonthRange(month);
  return payRates
    .map(({ effectiveDate, basis, amount }, index) => {
      const nextRate = payRates[index + 1];
      const endDates = [monthRange.endDate, lastPaidDate, nextRate && addDays(nextRate.effectiveDate, -1)];
      return {
        basis,
        rate: amount,
        startDate: effectiveDate > monthRange.startDate ? effectiveDate : monthRange.startDate,
        endDate: endDates.filter(Boolean).sort()[0],
      };
    })
    .filter(({ startDate, endDate }) => startDate <= endDate);
}

function countLeaveDays(segment, leaves, isPaid) {
  return leaves.filter((leave) => leave.isPaid === isPaid).flatMap((leave) => listSharedDates(segment, leave)).length;
}

function prorateMonthlyPay(kind, segment, dayCount, month) {
  const { startDate, endDate } = getMonthRange(month);
  const monthDayCount = countDays(startDate, endDate);
  return { ...segment, kind, dayCount, monthDayCount, amount: scaleAmount(segment.rate, dayCount, monthDayCount) };
}

function listHourlyItems(segment, { shifts, leaves }) {
  const minutes = sumShiftMinutes(shifts.filter(({ date }) => date >= segment.startDate && date <= segment.endDate));
  const dayCount = countLeaveDays(segment, leaves, true);
  const workedItem = { ...segment, kind: 'hourly', minutes, amount: scaleAmount(segment.rate, minutes, 60) };
  if (dayCount === 0) return [workedItem];
  const leaveAmount = scaleAmount(segment.rate, dayCount * PAID_LEAVE_MINUTES_PER_DAY, 60);
  return [workedItem, { ...segment, kind: 'paid_leave', dayCount, amount: leaveAmount }];
}

export function listBaseItems({ month, segments, shifts, leaves }) {
  return segments.flatMap((segment) =>
    segment.basis === 'monthly'
      ? [prorateMonthlyPay('monthly', segment, countDays(segment.startDate, segment.endDate), month)]
      : listHourlyItems(segment, { shifts, leaves }),
  );
}

/** Unpaid leave is deducted from monthly pay only: hourly pay never counted those days. */
export function listUnpaidLeaveItems({ month, segments, leaves }) {
  return segments
    .filter((segment) => segment.basis === 'monthly')
    .map((segment) => prorateMonthlyPay('unpaid_leave', segment, countLeaveDays(segment, leaves, false), month))
    .filter((item) => item.dayCount > 0);
}

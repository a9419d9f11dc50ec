import { listSharedDates } from '../attendance/requestRules.js';
import { sumShiftMinutes } from '../attendance/shifts.js';
import { scaleAmount } from '../money.js';
import { addDays, countDays, getMonthRange } from '../time.js';

const PAID_LEAVE_MINUTES_PER_DAY = 8 * 60;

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

/** The part of `segment` from its first to its last day of leave, with the `dayCount` of leave; null if it has none. */
function narrowToLeave(segment, leaves, isPaid) {
  const dates = leaves
    .filter((leave) => leave.isPaid === isPaid)
    .flatMap((leave) => listSharedDates(segment, leave))
    .sort();
  return dates.length > 0 ? { ...segment, startDate: dates[0], endDate: dates.at(-1), dayCount: dates.length } : null;
}

function prorateMonthlyPay(item, month) {
  const { startDate, endDate } = getMonthRange(month);
  const monthDayCount = countDays(startDate, endDate);
  return { ...item, monthDayCount, amount: scaleAmount(item.rate, item.dayCount, monthDayCount) };
}

function listHourlyItems(segment, { shifts, leaves }) {
  const minutes = sumShiftMinutes(shifts.filter(({ date }) => date >= segment.startDate && date <= segment.endDate));
  const items = [{ ...segment, kind: 'hourly', minutes }];
  const leave = narrowToLeave(segment, leaves, true);
  if (leave) items.push({ ...leave, kind: 'paid_leave', minutes: leave.dayCount * PAID_LEAVE_MINUTES_PER_DAY });
  return items.map((item) => ({ ...item, amount: scaleAmount(item.rate, item.minutes, 60) }));
}

export function listBaseItems({ month, segments, shifts, leaves }) {
  return segments.flatMap((segment) => {
    if (segment.basis === 'hourly') return listHourlyItems(segment, { shifts, leaves });
    const dayCount = countDays(segment.startDate, segment.endDate);
    return [prorateMonthlyPay({ ...segment, kind: 'monthly', dayCount }, month)];
  });
}

/** Unpaid leave is deducted from monthly pay only: hourly pay never counted those days. */
export function listUnpaidLeaveItems({ month, segments, leaves }) {
  return segments
    .filter((segment) => segment.basis === 'monthly')
    .map((segment) => narrowToLeave(segment, leaves, false))
    .filter(Boolean)
    .map((leave) => prorateMonthlyPay({ ...leave, kind: 'unpaid_leave' }, month));
}

import { sumCounters } from '../ledger/counters.js';
import { addMonths, getMonth, getMonthRange, listDates } from '../time.js';

export function listMonths({ startDate, endDate }) {
  const months = [];
  for (let month = getMonth(startDate); month <= getMonth(endDate); month = addMonths(month, 1)) months.push(month);
  return months;
}

/** Splits a range into the whole `months` that it covers and the remaining `dates`. */
export function splitRange(range) {
  const months = [];
  const dates = [];
  for (const month of listMonths(range)) {
    const monthRange = getMonthRange(month);
    const startDate = range.startDate > monthRange.startDate ? range.startDate : monthRange.startDate;
    const endDate = range.endDate < monthRange.endDate ? range.endDate : monthRange.endDate;
    if (startDate === monthRange.startDate && endDate === monthRange.endDate) months.push(month);
    else dates.push(...listDates(startDate, endDate));
  }
  return { months, dates };
}

/** Sums summary documents, of which any may be null. Every group is present in the result. */
export function sumSummaries({ monthlySummaries, dailySummaries }) {
  const counterSets = [
    ...monthlySummaries.filter(Boolean).map(({ id, ...counters }) => counters),
    ...dailySummaries
      .filter(Boolean)
      .map(({ id, ...counters }) => ({ ...counters, byDay: { [id]: counters.totals ?? {} } })),
  ];
  const { byHour = {}, ...counters } = sumCounters(counterSets);
  return {
    totals: {},
    byDay: {},
    byStaff: {},
    byMethod: {},
    byCategory: {},
    byCoach: {},
    ...counters,
    // Monthly summaries hold no hours.
    byHour: monthlySummaries.length === 0 ? byHour : {},
  };
}

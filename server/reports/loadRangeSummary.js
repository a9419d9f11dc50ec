import { getDailySummaryPath, getMonthlySummaryPath } from '../../domain/paths.js';
import { splitRange, sumSummaries } from '../../domain/reports/rangeSummary.js';

/**
 * The summed counters of one store over a range, read by id: `{ totals, byDay, byHour, byStaff, byMethod, byCategory,
 * byCoach }`. A counter that was never incremented is absent. `byHour` is empty if the range covers a whole month.
 */
export async function loadRangeSummary(documents, { storeId, startDate, endDate }) {
  const { months, dates } = splitRange({ startDate, endDate });
  const summaries = await documents.getAll([
    ...months.map((month) => getMonthlySummaryPath(storeId, month)),
    ...dates.map((date) => getDailySummaryPath(storeId, date)),
  ]);
  return sumSummaries({
    monthlySummaries: summaries.slice(0, months.length),
    dailySummaries: summaries.slice(months.length),
  });
}

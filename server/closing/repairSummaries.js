import { buildMonthlySummary, listCounterDifferences } from '../../domain/closing/summaryRepair.js';
import { getDailySummaryPath, getMonthlySummaryPath } from '../../domain/paths.js';
import { getMonth, getMonthRange, listDates } from '../../domain/time.js';

function toCounters(summaryDocument) {
  const { id, ...counters } = summaryDocument ?? {};
  return counters;
}

async function rebuildMonthlySummary(documents, { storeId, date, summary }) {
  const { startDate, endDate } = getMonthRange(getMonth(date));
  const dates = listDates(startDate, endDate);
  const dailySummaries = await documents.getAll(dates.map((monthDate) => getDailySummaryPath(storeId, monthDate)));
  const summariesByDate = Object.fromEntries(
    dates.map((monthDate, index) => [monthDate, toCounters(dailySummaries[index])]),
  );
  documents.set(
    getMonthlySummaryPath(storeId, getMonth(date)),
    buildMonthlySummary({ ...summariesByDate, [date]: summary }),
  );
}

/** Makes the stored summaries of `date` agree with the recomputed `summary`. Returns the counters that differed. */
export async function repairSummaries(documents, { storeId, date, summary }) {
  const [daily, monthly] = await documents.getAll([
    getDailySummaryPath(storeId, date),
    getMonthlySummaryPath(storeId, getMonth(date)),
  ]);
  const differences = listCounterDifferences(
    { daily: toCounters(daily), monthly: monthly?.byDay?.[date] ?? {} },
    { daily: summary, monthly: summary.totals ?? {} },
  );
  if (differences.length > 0) {
    documents.set(getDailySummaryPath(storeId, date), summary);
    await rebuildMonthlySummary(documents, { storeId, date, summary });
  }
  return differences;
}

import { LIVE_MONTH_COUNT } from '../../domain/archive/archiveCutoff.js';
import { assertDateClosable } from '../../domain/closing/closableDates.js';
import { getClosedDatesPath, getDailyClosePath } from '../../domain/closing/paths.js';
import { dailyCloseSchema } from '../../domain/closing/schemas.js';
import { getCloseMarkerPath, getMonthlySummaryPath } from '../../domain/paths.js';
import { queryDayReopenings } from '../../domain/queries/closing.js';
import { addMonths, getMonth, getStoreDate } from '../../domain/time.js';
import { storeIdSchema } from '../../domain/schemas.js';
import { findOpenCashShift } from './cashShifts.js';
import { computeDay } from './computeDay.js';

/** `unclosedDates` are the finished dates, oldest first, that took money or hold the open cash shift. */
async function handleGetClosingStatus({ documents, store, now }) {
  const today = getStoreDate(store, now);
  const months = Array.from({ length: LIVE_MONTH_COUNT + 1 }, (_, index) => addMonths(getMonth(today), -index));
  const [summaries, closedMonths, openShift] = await Promise.all([
    documents.getAll(months.map((month) => getMonthlySummaryPath(store.id, month))),
    documents.getAll(months.map((month) => getClosedDatesPath(store.id, month))),
    findOpenCashShift(documents, store.id),
  ]);
  const closedDates = closedMonths
    .flatMap((closedMonth) => Object.entries(closedMonth ?? {}))
    .filter(([, closeCount]) => closeCount === 1)
    .map(([date]) => date)
    .sort();
  const activeDates = new Set(summaries.flatMap((summary) => Object.keys(summary?.byDay ?? {})));
  if (openShift) activeDates.add(openShift.businessDate);
  const unclosedDates = [...activeDates].filter((date) => date < today && !closedDates.includes(date)).sort();
  return { today, closedDates, unclosedDates };
}

/** `status` is 'closed', 'open', or 'closing' after an interrupted close. Until closed, `report` is recomputed. */
async function handleGetDailyClose(context, { storeId, date }) {
  const { documents, store, now } = context;
  const [[marker, dailyClose], reopeningDocuments, openShift] = await Promise.all([
    documents.getAll([getCloseMarkerPath(storeId, date), getDailyClosePath(storeId, date)]),
    documents.list(queryDayReopenings({ storeId, date })),
    findOpenCashShift(documents, storeId),
  ]);
  const reopenings = reopeningDocuments
    .map(({ id, at, reason, byUserName }) => ({ id, at, reason, byUserName }))
    .sort((left, right) => left.at - right.at);
  if (dailyClose) return { date, status: 'closed', report: dailyClose, reopenings, uncountedShift: null };
  assertDateClosable(date, getStoreDate(store, now));
  return {
    date,
    status: marker ? 'closing' : 'open',
    report: (await computeDay(context, date)).report,
    reopenings,
    uncountedShift: openShift && openShift.businessDate <= date ? openShift : null,
  };
}

export const getClosingStatus = { access: 'day.close', schema: storeIdSchema, handler: handleGetClosingStatus };
export const getDailyClose = { access: 'day.close', schema: dailyCloseSchema, handler: handleGetDailyClose };

import { getDailyClosePath } from '../../domain/closing/paths.js';
import {
  buildCashFigures,
  buildDayFigures,
  groupExceptionsByStaff,
  listCarriedBills,
} from '../../domain/closing/dayReport.js';
import { sumCounters } from '../../domain/ledger/counters.js';
import { getSummaryChanges } from '../../domain/ledger/summaryChanges.js';
import { queryCashShiftsCountedSince } from '../../domain/queries/closing.js';
import { queryExceptions, queryLedgerEntries, queryUnsettledSessions } from '../../domain/queries/core.js';
import { addDays, getStoreDateStart } from '../../domain/time.js';
import { collectDocuments } from '../core/collectDocuments.js';
import { findOpenCashShift } from './cashShifts.js';

/** Includes what happened after an early close of the date before, as the money of those hours does. */
async function loadExceptions(documents, storeId, date) {
  const previousDate = addDays(date, -1);
  const [exceptions, previousClose] = await Promise.all([
    collectDocuments(documents, queryExceptions({ storeId, startDate: previousDate, endDate: date })),
    documents.get(getDailyClosePath(storeId, previousDate)),
  ]);
  return exceptions.filter(({ businessDate, at }) => businessDate === date || at > (previousClose?.closedAt ?? at));
}

/** The shifts that may hold cash of `date`. After an early close, that cash is taken from the date before. */
async function loadCashShifts(documents, store, { date, lastEntryAt }) {
  const startAt = getStoreDateStart(store, addDays(date, -1));
  const shifts = [];
  for await (const shift of documents.scan(queryCashShiftsCountedSince({ storeId: store.id, startAt }))) {
    if (shift.businessDate > date && shift.openedAt > lastEntryAt) return shifts;
    shifts.push(shift);
  }
  const openShift = await findOpenCashShift(documents, store.id);
  return openShift ? [...shifts, openShift] : shifts;
}

async function loadCategoryNames(documents, { byCategory = {} }) {
  const categories = await documents.getAll(Object.keys(byCategory).map((id) => `categories/${id}`));
  return Object.fromEntries(categories.filter(Boolean).map(({ id, name }) => [id, name]));
}

/** Recomputes `date` from the ledger: its daily `summary` counters and the `report` that a DailyClose stores. */
export async function computeDay({ documents, store, now }, date) {
  const storeId = store.id;
  const [entries, exceptions, sessions] = await Promise.all([
    collectDocuments(documents, queryLedgerEntries({ storeId, startDate: date, endDate: date })),
    loadExceptions(documents, storeId, date),
    documents.list(queryUnsettledSessions({ storeId })),
  ]);
  const summary = sumCounters(entries.map((entry) => getSummaryChanges(entry).daily));
  const [categoryNamesById, shifts] = await Promise.all([
    loadCategoryNames(documents, summary),
    loadCashShifts(documents, store, { date, lastEntryAt: entries[0]?.at ?? 0 }),
  ]);
  const report = {
    ...buildDayFigures(summary, categoryNamesById),
    ...buildCashFigures({ date, entries, shifts }),
    exceptionsByStaff: groupExceptionsByStaff(exceptions),
    carriedBills: listCarriedBills({ sessions, date, dayEndAt: getStoreDateStart(store, addDays(date, 1)), now }),
  };
  return { summary, report };
}

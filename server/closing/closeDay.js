import { assertDateClosable } from '../../domain/closing/closableDates.js';
import { getClosedDatesPath, getDailyClosePath, getPendingClosePath } from '../../domain/closing/paths.js';
import { closeDaySchema } from '../../domain/closing/schemas.js';
import { DomainError } from '../../domain/errors.js';
import { getCloseMarkerPath } from '../../domain/paths.js';
import { getMonth, getStoreDate, getStoreDateStart } from '../../domain/time.js';
import { runChainTransaction } from '../core/chainDocuments.js';
import { sendMissedAlerts } from '../stock/lowStockAlerts.js';
import { findOpenCashShift } from './cashShifts.js';
import { computeDay } from './computeDay.js';
import { repairSummaries } from './repairSummaries.js';

const MAX_STORED_DIFFERENCES = 100;

/** Commits the marker that every money transaction reads, so that the ledger of `date` can no longer grow. */
async function handleCloseDay({ documents, requestId, store, user, now, afterCommit }, { storeId, date, ...details }) {
  assertDateClosable(date, getStoreDate(store, now));
  const [marker, dailyClose] = await documents.getAll([
    getCloseMarkerPath(storeId, date),
    getDailyClosePath(storeId, date),
  ]);
  if (dailyClose) throw new DomainError('DAY_CLOSED', `date ${date} is closed (storeId=${storeId})`, { date });
  // An interrupted close: `completeClose` resumes it.
  if (marker) return;

  const openShift = await findOpenCashShift(documents, storeId);
  if (openShift && openShift.businessDate <= date) {
    throw new DomainError('CASH_SHIFT_UNCOUNTED', `cash shift ${openShift.id} is open (date=${date})`, {
      name: openShift.openedByName,
    });
  }
  documents.create(getCloseMarkerPath(storeId, date), { closedAt: now });
  documents.create(getPendingClosePath(storeId, date), {
    ...details,
    requestId,
    closedAt: now,
    closedBy: user.id,
    closedByName: user.name,
  });
  afterCommit((context) => sendMissedAlerts(context, { store, startAt: getStoreDateStart(store, date) }));
}

/** Recomputes the day from the ledger and writes its DailyClose. It does nothing once that exists. */
async function completeClose({ documents, services, chainId }, { storeId, date }) {
  const pendingPath = getPendingClosePath(storeId, date);
  const [store, pendingClose] = await documents.getAll([`stores/${storeId}`, pendingPath]);
  if (!pendingClose) return;
  const { id, requestId, ...details } = pendingClose;
  const { summary, report } = await computeDay({ documents, store, now: details.closedAt }, date);

  const differences = await runChainTransaction(services.firestore, chainId, async (transactionDocuments) => {
    // Another attempt finished first, or the owner reopened the date while it was recomputed.
    if ((await transactionDocuments.get(pendingPath))?.requestId !== requestId) return [];
    const summaryDifferences = await repairSummaries(transactionDocuments, { storeId, date, summary });
    transactionDocuments.create(getDailyClosePath(storeId, date), {
      storeId,
      date,
      ...report,
      ...details,
      summaryDifferences: summaryDifferences.slice(0, MAX_STORED_DIFFERENCES),
    });
    transactionDocuments.increment(getClosedDatesPath(storeId, getMonth(date)), { [date]: 1 });
    transactionDocuments.delete(pendingPath);
    return summaryDifferences;
  });
  if (differences.length > 0) {
    services.logger.warn(`summary differed from the ledger (chainId=${chainId}, storeId=${storeId}, date=${date})`, {
      differences,
    });
  }
}

export const closeDay = {
  access: 'day.close',
  schema: closeDaySchema,
  handler: handleCloseDay,
  complete: completeClose,
};

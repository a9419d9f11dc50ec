import { DomainError } from '../../domain/errors.js';
import { buildLedgerEntry } from '../../domain/ledger/ledgerEntry.js';
import { getReportFlags } from '../../domain/ledger/reportFlags.js';
import { getSummaryChanges } from '../../domain/ledger/summaryChanges.js';
import {
  getCloseMarkerPath,
  getDailySummaryPath,
  getMonthlySummaryPath,
  getStoreBalancesPath,
} from '../../domain/paths.js';
import { addDays, getMonth, getStoreDate } from '../../domain/time.js';
import { buildSearchTerms } from '../core/searchTerms.js';

/** The business date to which new money posts: today, or the first later date that is not closed. */
export async function getPostingDate({ documents, store, now }) {
  let date = getStoreDate(store, now);
  while (await documents.get(getCloseMarkerPath(store.id, date))) date = addDays(date, 1);
  return date;
}

export async function assertDateOpen({ documents, store }, date) {
  if (await documents.get(getCloseMarkerPath(store.id, date))) {
    throw new DomainError('DAY_CLOSED', `businessDate ${date} is closed (storeId=${store.id})`, { date });
  }
}

function buildLedgerSearchTerms(entry) {
  const voucherCodes = entry.kind === 'payout' ? [] : entry.payments.map((payment) => payment.voucherCode);
  const coachNames = entry.lines.filter((line) => line.kind === 'coach').map((line) => line.name);
  return buildSearchTerms([
    entry.receiptNumber,
    entry.tableLabel,
    entry.memberName,
    entry.staffName,
    ...coachNames,
    ...voucherCodes,
  ]);
}

/** The entry with the derived fields by which reports filter and search. */
function toLedgerDocument(entry) {
  return { ...entry, ...getReportFlags(entry), searchTerms: buildLedgerSearchTerms(entry) };
}

/**
 * Writes one immutable ledger entry and increments its summaries. `fields.businessDate` comes from `getPostingDate`
 * or has passed `assertDateOpen` in the same transaction. Returns the entry with its id.
 */
export function postLedgerEntry({ documents, services, store, user, now }, fields) {
  const entry = buildLedgerEntry({ store, user, at: now, ...fields });
  const id = services.generateId();
  const { daily, monthly, balances } = getSummaryChanges(entry);
  documents.create(`ledgerEntries/${id}`, toLedgerDocument(entry));
  documents.increment(getDailySummaryPath(store.id, entry.businessDate), daily);
  documents.increment(getMonthlySummaryPath(store.id, getMonth(entry.businessDate)), monthly);
  documents.increment(getStoreBalancesPath(store.id), balances);
  return { ...entry, id };
}

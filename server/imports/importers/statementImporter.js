import { buildOutcome } from '../../../domain/imports/entries.js';
import { IMPORT_BATCH_SIZE, MAX_ROW_COUNT } from '../../../domain/imports/importKinds.js';
import { compareAmounts, isPositiveAmount } from '../../../domain/money.js';
import { queryReceivableVouchers } from '../../../domain/queries/vouchers.js';
import { splitIntoChunks } from '../../../domain/splitIntoChunks.js';
import { isReceivable } from '../../../domain/vouchers/voucher.js';
import { getPostingDate } from '../../ledger/postLedgerEntry.js';
import { postPayout } from '../../vouchers/postPayout.js';

function loadVouchers(documents, entries) {
  return documents.getAll(entries.map(({ fields }) => `vouchers/${fields.code}`));
}

/** Why the net `amount` of a statement does not fit `voucher`, which may be null; or null if it does. */
function findMismatchReason(voucher, amount, { storeId, platform }) {
  if (voucher && voucher.storeId !== storeId) return 'VOUCHER_AT_OTHER_STORE';
  if (voucher && voucher.platform !== platform) return 'STATEMENT_OTHER_PLATFORM';
  if (voucher?.status === 'redeemed') return isPositiveAmount(amount) ? null : 'STATEMENT_REVERSED';
  // A code that was reversed on the platform and is not redeemed here leaves nothing to settle.
  if (compareAmounts(amount, 0) === 0) return null;
  return voucher ? 'STATEMENT_NOT_REDEEMED' : 'STATEMENT_UNKNOWN_CODE';
}

function planStatementEntry(entry, voucher, scope) {
  const { amount } = entry.fields;
  const reason = findMismatchReason(voucher, amount, scope);
  if (reason) return { outcome: buildOutcome(entry, 'refused', { amount, issue: { reason } }) };
  if (!voucher || !isReceivable(voucher)) return { outcome: buildOutcome(entry, 'unchanged', { amount }) };

  const change = { voucher, amount };
  if (compareAmounts(amount, voucher.settleValue) === 0)
    return { outcome: buildOutcome(entry, 'paid', { amount }), change };
  const issue = { reason: 'STATEMENT_AMOUNT_DIFFERS', values: { amount, expectedAmount: voucher.settleValue } };
  return { outcome: buildOutcome(entry, 'differs', { amount, issue }), change };
}

async function planEntries({ documents, store }, entries, { platform }) {
  const vouchers = await loadVouchers(documents, entries);
  return entries.map((entry, index) => planStatementEntry(entry, vouchers[index], { storeId: store.id, platform }));
}

async function applyChanges(context, payouts) {
  postPayout(context, { payouts, businessDate: await getPostingDate(context) });
}

/** The latest date on which one of the statement's vouchers was redeemed here; undefined if none was. */
async function findLastCoveredDate({ documents, store }, entries, platform) {
  const dates = new Set();
  for (const batch of splitIntoChunks(entries, IMPORT_BATCH_SIZE)) {
    for (const voucher of await loadVouchers(documents, batch)) {
      const isCovered = voucher?.status === 'redeemed' && voucher.storeId === store.id && voucher.platform === platform;
      if (isCovered) dates.add(voucher.businessDate);
    }
  }
  return [...dates].sort().at(-1);
}

/** Outcomes for the receivable vouchers that the statement should have had: those up to the last date that it covers. */
async function listMissingOutcomes(context, entries, { platform }) {
  const endDate = await findLastCoveredDate(
    context,
    entries.filter(({ fields }) => fields),
    platform,
  );
  const listedCodes = new Set(entries.map(({ label }) => label));
  const outcomes = [];
  for await (const voucher of context.documents.scan(
    queryReceivableVouchers({ storeId: context.store.id, platform, endDate }),
  )) {
    if (outcomes.length === MAX_ROW_COUNT) break;
    if (listedCodes.has(voucher.id)) continue;
    const issue = { reason: 'STATEMENT_LACKS_VOUCHER', values: { redeemedAt: voucher.redeemedAt } };
    outcomes.push(
      buildOutcome({ rowNumber: null, label: voucher.id }, 'missing', { amount: voucher.settleValue, issue }),
    );
  }
  return outcomes;
}

export const statementImporter = { planEntries, applyChanges, listMissingOutcomes };

import { buildSettledSession, getSettleEntryFields } from '../../../domain/checkout/settlement.js';
import { buildOppositeFields } from '../../../domain/ledger/ledgerEntry.js';
import { sumGoodsLines } from '../../../domain/stock/stockLevels.js';
import { getMonth } from '../../../domain/time.js';
import { recordBillException, recordReductionExceptions } from '../../../server/checkout/recordBillException.js';
import { buildBillSearchTerms } from '../../../server/checkout/saveClosedSession.js';
import { postLedgerEntry } from '../../../server/ledger/postLedgerEntry.js';

const RECEIPT_NUMBER_COUNT = 10 ** 8;
// Coprime with RECEIPT_NUMBER_COUNT, so successive multiples never repeat.
const RECEIPT_NUMBER_STEP = 48_213_907;
let receiptCount = 0;

function settleAndPost(context, endedSession, settlement) {
  receiptCount += 1;
  const digits = String((receiptCount * RECEIPT_NUMBER_STEP) % RECEIPT_NUMBER_COUNT).padStart(8, '0');
  const session = buildSettledSession(endedSession, {
    receiptNumber: `${digits.slice(0, 4)}-${digits.slice(4)}`,
    settledAt: context.now,
    cashier: context.user,
    ...settlement,
  });
  return { session, entry: postLedgerEntry(context, getSettleEntryFields(session)) };
}

/** Writes a settled session and its ledger entry, and returns the session. Stock levels stay as they are. */
export function writeBill(context, endedSession, settlement) {
  const { documents, store } = context;
  const { session: settledSession, entry } = settleAndPost(context, endedSession, settlement);
  const session = { ...settledSession, receipt: { ...settledSession.receipt, ledgerEntryId: entry.id } };
  const { id, ...fields } = session;
  documents.create(`sessions/${id}`, { ...fields, searchTerms: buildBillSearchTerms(session) });
  documents.increment(
    `stores/${store.id}/goodsSales/${getMonth(session.businessDate)}`,
    Object.fromEntries(sumGoodsLines(session.lines).map(({ goodsId, qty }) => [goodsId, qty])),
  );
  recordReductionExceptions(context, session);
  return session;
}

/** Posts a settlement and its reversal by `supervisor`. `writeBill` then settles the corrected bill. */
export function postReversedSettlement(context, endedSession, { supervisor, reason, ...settlement }) {
  const { session, entry } = settleAndPost(context, endedSession, settlement);
  const reversalContext = { ...context, user: supervisor, now: context.now + 1000 };
  postLedgerEntry(reversalContext, { ...buildOppositeFields(entry), kind: 'reversal', reason });
  recordBillException(reversalContext, session, { kind: 'reversal', amount: entry.amount, reason });
}

import { compareAmounts, isPositiveAmount, subtractAmount, sumAmounts } from '../../../domain/money.js';
import { calculateSessionTotals } from '../../../domain/sessions/sessionTotals.js';
import { DAY_MS, MINUTE_MS } from '../../../domain/time.js';
import { buildStatusFields, buildVoucher } from '../../../domain/vouchers/voucher.js';
import { writeSettlementRecords } from '../../../server/checkout/settlementRecords.js';
import { applyMemberSettlement } from '../../../server/members/memberSettlement.js';
import { addDiscount, buildVisitSession } from './buildVisitSession.js';
import { postReversedSettlement, writeBill } from './writeBill.js';

// Cards keep this much, so that every member with a balance can still pay by card in the demo.
const MIN_CARD_BALANCE = '300.00';
// The orderLines and payments subcollections triple the writes, and only a bill that can still be corrected needs them.
const SETTLEMENT_RECORD_AGE_MS = 4 * DAY_MS;

function redeemVoucher({ deals, random, unpaidVouchers }, { documents, store, now }, { sessionId, amountDue }) {
  const deal = random.pick(deals.filter(({ faceValue }) => compareAmounts(faceValue, amountDue) <= 0));
  if (!deal) return [];
  const code = `${random.integer(100_000, 999_999)}${random.integer(100_000, 999_999)}`;
  const voucher = {
    ...buildVoucher({ ...deal, deal, code, store, at: now - DAY_MS }),
    ...buildStatusFields({ status: 'redeemed', store, at: now }),
    redeemedAt: now,
    sessionId,
  };
  documents.create(`vouchers/${code}`, voucher);
  unpaidVouchers.add({ ...voucher, id: code });
  const { faceValue, platform, settleValue } = deal;
  return [{ method: 'voucher', amount: faceValue, voucherCode: code, platform, settleValue }];
}

/** A card is charged only after its last seeded top-up, so that its changes stay in order of time. */
function canPayByCard({ lastCardChangeTimes }, { member, amountDue, now }) {
  const isAfterLastChange = now > (lastCardChangeTimes.get(member.id) ?? Infinity);
  return isAfterLastChange && compareAmounts(member.balance, sumAmounts([amountDue, MIN_CARD_BALANCE])) >= 0;
}

function drawPayments(history, context, { sessionId, amountDue, member }) {
  const { random } = history;
  const isRecent = history.now - context.now < 30 * DAY_MS;
  if (member && random.chance(isRecent ? 0.35 : 0.04) && canPayByCard(history, { member, amountDue, ...context })) {
    return [{ method: 'member_card', amount: amountDue }];
  }
  const vouchers = !member && random.chance(0.14) ? redeemVoucher(history, context, { sessionId, amountDue }) : [];
  const amount = subtractAmount(amountDue, vouchers[0]?.amount ?? 0);
  const method = random.chance(0.22) ? 'cash' : 'mobile';
  return isPositiveAmount(amount) ? [...vouchers, { method, amount }] : vouchers;
}

/** Builds the session of `visit` and settles it into `history.documents`. */
export async function settleVisit(history, visit) {
  const { documents, services, chain, random } = history;
  const { store, cashier, supervisor, member, businessDate, endedAt } = visit;
  const context = { documents, services, chain, store, user: cashier, now: endedAt + MINUTE_MS };
  let session = buildVisitSession(history, visit);

  if (!session.discount && random.chance(0.005)) {
    const reason = 'Forgot the discount';
    const payments = [{ method: 'cash', amount: calculateSessionTotals(session, endedAt).amountDue }];
    postReversedSettlement({ ...context, now: endedAt }, session, { businessDate, payments, supervisor, reason });
    session = addDiscount(session, { id: supervisor.id, name: supervisor.name }, 'Faulty table light');
  }

  const { amountDue } = calculateSessionTotals(session, endedAt);
  const payments = drawPayments(history, context, { sessionId: session.id, amountDue, member });
  const memberSettlement = await applyMemberSettlement(context, { member, session, amountDue, payments, businessDate });
  const settledSession = writeBill(context, session, { businessDate, payments, memberSettlement });
  if (history.now - endedAt < SETTLEMENT_RECORD_AGE_MS) {
    writeSettlementRecords(context, settledSession, { ledgerEntryId: settledSession.receipt.ledgerEntryId });
  }
}

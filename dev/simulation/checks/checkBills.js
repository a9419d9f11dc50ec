import { parseCents, sumBy, sumPaymentCents } from '../cents.js';
import { addToTotal, mapStandingSettlements } from './journalFacts.js';

const MINUTE_MS = 60_000;

function priceTime({ startedAt, endedAt }, pauses, rateCentsPerHour) {
  const pausedMs = sumBy(pauses, (pause) =>
    Math.max(0, Math.min(pause.endedAt, endedAt) - Math.max(pause.startedAt, startedAt)),
  );
  return Math.round((Math.ceil((endedAt - startedAt - pausedMs) / MINUTE_MS) * rateCentsPerHour) / 60);
}

function priceLine(line, { member, pauses }) {
  if (line.kind === 'coach') return priceTime(line, pauses, line.rateCentsPerHour);
  return line.giftReason ? 0 : line.qty * parseCents((member && line.memberPrice) ?? line.unitPrice);
}

function takePercentage(cents, percentage) {
  return Math.round((cents * parseCents(percentage)) / 10_000);
}

/** The amount due of a settled session, in cents. Every table of `store` has the same rate. */
function priceSession(session, store) {
  const { hasTableTime, pauses, member, coupon, discount, lines } = session;
  const tableCents = hasTableTime ? priceTime(session, pauses, parseCents(store.rate)) : 0;
  const subtotalCents =
    tableCents -
    takePercentage(tableCents, member?.discountPct ?? 0) +
    sumBy(lines, (line) => priceLine(line, session));
  const couponCents =
    coupon?.type === 'percent' ? takePercentage(subtotalCents, coupon.value) : parseCents(coupon?.value ?? 0);
  return Math.max(0, subtotalCents - couponCents - parseCents(discount?.amount ?? 0));
}

function checkPaymentsEqualBills({ journal, state, expectEqual }) {
  const settlements = mapStandingSettlements(journal);
  const recordedCents = new Map();
  const ledgerCents = new Map();
  for (const { sessionId, amount } of state.payments) addToTotal(recordedCents, sessionId, parseCents(amount));
  for (const { sessionId, payments } of state.ledgerEntries)
    addToTotal(ledgerCents, sessionId, sumPaymentCents(payments));

  for (const session of state.sessions) {
    const { id, storeId, receipt } = session;
    const paidCents = sumPaymentCents(settlements.get(id)?.input.payments ?? []);
    expectEqual(`payment records of session ${id}`, recordedCents.get(id) ?? 0, paidCents);
    expectEqual(`ledger payments of session ${id}`, ledgerCents.get(id) ?? 0, paidCents);
    if (session.status !== 'settled') continue;
    expectEqual(`receipt of session ${id}`, parseCents(receipt.amountDue), paidCents);
    expectEqual(
      `amount paid for session ${id}`,
      paidCents,
      priceSession(
        session,
        state.stores.find((store) => store.id === storeId),
      ),
    );
  }
}

function checkVouchers({ journal, state, expectEqual }) {
  const payments = [...mapStandingSettlements(journal).values()].flatMap(({ input }) => input.payments);
  expectEqual('count of vouchers', state.vouchers.length, journal.listAcknowledged('addVoucher').length);
  for (const { id, status } of state.vouchers) {
    const paymentCount = payments.filter(({ voucherCode }) => voucherCode === id).length;
    expectEqual(`bills paid by ${status} voucher ${id}`, paymentCount, status === 'redeemed' ? 1 : 0);
  }
}

function checkCoupons({ journal, state, expectEqual }) {
  expectEqual('count of coupons', state.coupons.length, journal.listAcknowledged('issueCoupons').length);
  for (const { id, used } of state.coupons) {
    const sessionCount = state.sessions.filter(
      ({ status, coupon }) => status === 'settled' && coupon?.id === id,
    ).length;
    expectEqual(`bills reduced by coupon ${id} (used=${used})`, sessionCount, used ? 1 : 0);
  }
}

/** Payments equal bills, and no voucher or coupon is spent twice. */
export const billChecks = [checkPaymentsEqualBills, checkVouchers, checkCoupons];

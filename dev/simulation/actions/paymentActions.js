import { calculateSessionTotals } from '../../../domain/sessions/sessionTotals.js';
import { formatCents, parseCents } from '../cents.js';
import { defineAction, listMembers, listRecent, listSessions } from './defineAction.js';
import { listLines } from './sessionActions.js';

const OVERDRAFT_CENTS = 300;

/** Splits the amount over a voucher that may be spent, the member's card, which it may overdraw, mobile and cash. */
function choosePayments(view, member, dueCents) {
  const { random } = view;
  const payments = [];
  let remainingCents = dueCents;
  function addPayment(fields, maxCents) {
    const cents = Math.min(maxCents, remainingCents);
    if (cents > 0) payments.push({ ...fields, amount: formatCents(cents) });
    remainingCents -= cents;
  }

  const voucher = random.chance(0.2) && random.pick(listRecent(view, 'addVoucher'))?.input;
  if (voucher) addPayment({ method: 'voucher', voucherCode: voucher.code }, parseCents(voucher.faceValue));
  if (member) addPayment({ method: 'member_card' }, random.integer(0, parseCents(member.balance) + OVERDRAFT_CENTS));
  if (random.chance(0.5)) addPayment({ method: 'mobile' }, random.integer(1, 10_000));
  addPayment({ method: 'cash' }, remainingCents);
  return payments;
}

async function settleSession(view, session) {
  const member = session.memberId && (await view.environment.documents.get(`members/${session.memberId}`));
  const endedAt = view.getNow();
  const { amountDue } = calculateSessionTotals(session, endedAt);
  return view.submitMoney('settleSession', {
    storeId: session.storeId,
    sessionId: session.id,
    endedAt,
    expectedAmountDue: amountDue,
    payments: choosePayments(view, member, parseCents(amountDue)),
    pin: view.environment.members.find(({ id }) => id === session.memberId)?.pin,
  });
}

function topUpMember({ submitMoney, random, store, environment: { topupOffer } }, member) {
  const { offerId, amount } = random.chance(0.3) ? topupOffer : { amount: formatCents(random.integer(100, 15_000)) };
  return submitMoney('topUpMember', {
    storeId: store.id,
    memberId: member.id,
    amount,
    offerId,
    method: random.pick(['cash', 'mobile']),
  });
}

function applyCoupon(view, { storeId, id: sessionId }) {
  const couponId = view.random.pick(listRecent(view, 'issueCoupons'))?.result.couponIds[0];
  return couponId && view.submitForm('applyCoupon', { storeId, sessionId, couponId });
}

function removeCoupon({ submitForm }, { storeId, id: sessionId }) {
  return submitForm('removeCoupon', { storeId, sessionId });
}

function applyDiscount({ submitForm, random }, { storeId, id: sessionId }) {
  return submitForm('applyDiscount', {
    storeId,
    sessionId,
    amount: formatCents(random.integer(1, 900)),
    reason: 'Regular',
  });
}

function giftGoods({ submitForm }, { session, line }) {
  return submitForm('giftGoods', {
    storeId: session.storeId,
    sessionId: session.id,
    lineId: line.id,
    qty: 1,
    reason: 'Birthday',
  });
}

export const paymentActions = [
  defineAction(
    24,
    ({ sessions }) => sessions.filter(({ hasTableTime, lines }) => hasTableTime || lines.length > 0),
    settleSession,
  ),
  defineAction(6, listMembers, topUpMember),
  defineAction(3, listSessions, applyCoupon),
  defineAction(3, ({ sessions }) => sessions.filter(({ coupon }) => coupon), removeCoupon),
  defineAction(1.5, listSessions, applyDiscount),
  defineAction(1, (view) => listLines(view, 'goods'), giftGoods),
];

import { parseCents, sumBy, sumPaymentCents } from '../cents.js';
import { addToTotal, mapStandingSettlements } from './journalFacts.js';

/** The acknowledged settlements that stand, each as `{ memberId, payments }`. */
function listMemberSettlements({ journal, state }) {
  const settlements = mapStandingSettlements(journal);
  return state.sessions
    .filter(({ id, memberId }) => memberId && settlements.has(id))
    .map(({ id, memberId }) => ({ memberId, payments: settlements.get(id).input.payments }));
}

function mapExpectedBalances({ journal, state, topupOffer }) {
  const balances = new Map();
  const refundedIds = new Set(journal.listAcknowledged('refundTopup').map(({ input }) => input.cardChangeId));
  for (const { input, result } of journal.listAcknowledged('topUpMember')) {
    const bonusCents = input.offerId ? parseCents(topupOffer.bonusAmount) : 0;
    if (!refundedIds.has(result.cardChangeId))
      addToTotal(balances, input.memberId, parseCents(input.amount) + bonusCents);
  }
  for (const { input } of journal.listAcknowledged('adjustBalance')) {
    addToTotal(balances, input.memberId, parseCents(input.amount) * (input.direction === 'add' ? 1 : -1));
  }
  for (const { input, result } of journal.listAcknowledged('exchangeBalance')) {
    addToTotal(balances, input.memberId, -parseCents(input.amount) - parseCents(result.forfeitedBonus));
  }
  for (const { memberId, payments } of listMemberSettlements({ journal, state })) {
    addToTotal(balances, memberId, -sumPaymentCents(payments, 'member_card'));
  }
  return balances;
}

function checkBalances(context) {
  const expectedBalances = mapExpectedBalances(context);
  for (const { id, balance } of context.state.members) {
    context.expectEqual(`balance of member ${id}`, parseCents(balance), expectedBalances.get(id) ?? 0);
  }
}

function checkCardChanges({ state, expectEqual }) {
  for (const member of state.members) {
    const changes = state.cardChanges
      .filter(({ memberId }) => memberId === member.id)
      .sort((left, right) => left.sequence - right.sequence);
    let balanceCents = 0;
    for (const { id, amount, balanceAfter } of changes) {
      balanceCents += parseCents(amount);
      expectEqual(`balanceAfter of cardChange ${id}`, parseCents(balanceAfter), Math.max(balanceCents, 0));
    }
    expectEqual(`sum of cardChanges of member ${member.id}`, balanceCents, parseCents(member.balance));
    const bonusCents = sumBy(changes, (change) => parseCents(change.bonusAmount));
    expectEqual(`sum of bonus changes of member ${member.id}`, bonusCents, parseCents(member.bonusBalance));
  }
}

function checkLoyalty(context) {
  const settlements = listMemberSettlements(context);
  for (const { id, points, lifetimeSpend } of context.state.members) {
    const paymentLists = settlements.filter(({ memberId }) => memberId === id).map(({ payments }) => payments);
    const expectedPoints = sumBy(paymentLists, (payments) =>
      Math.floor((sumPaymentCents(payments) - sumPaymentCents(payments, 'voucher')) / 100),
    );
    context.expectEqual(`points of member ${id}`, points, expectedPoints);
    context.expectEqual(
      `lifetimeSpend of member ${id}`,
      parseCents(lifetimeSpend),
      sumPaymentCents(paymentLists.flat()),
    );
  }
}

/** Balances equal both the acknowledged commands and the CardChanges. */
export const memberChecks = [checkBalances, checkCardChanges, checkLoyalty];

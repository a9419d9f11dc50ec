import { calculateBonusSpent } from '../../../domain/members/cardBalance.js';
import { calculatePointsEarned, findTier } from '../../../domain/members/loyalty.js';
import { isPositiveAmount, negateAmount, subtractAmount, sumAmounts } from '../../../domain/money.js';
import { sumPayments } from '../../../domain/sessions/payments.js';
import { postCardChange } from '../../../server/members/postCardChange.js';

/** Has the effect and result of `applyMemberSettlement`, which would read the tiers again for each of the bills. */
export function creditMemberVisit(context, { member, tiers, session, amountDue, payments, businessDate }) {
  const cardAmount = sumPayments(payments, 'member_card');
  const bonusSpent = calculateBonusSpent(member, cardAmount);
  const pointsEarned = calculatePointsEarned({ amountDue, payments });
  const lifetimeSpend = sumAmounts([member.lifetimeSpend, amountDue]);
  if (isPositiveAmount(cardAmount)) {
    const amounts = { amount: negateAmount(cardAmount), bonusAmount: negateAmount(bonusSpent) };
    const sessionFields = { sessionId: session.id, tableLabel: session.tableLabel };
    postCardChange(context, { member, type: 'spend', businessDate, ...amounts, ...sessionFields });
  }
  context.documents.update(`members/${member.id}`, {
    lifetimeSpend,
    tierId: findTier(tiers, lifetimeSpend)?.id ?? null,
    points: member.points + pointsEarned,
    visitCount: member.visitCount + 1,
    lastVisitAt: context.now,
  });
  return {
    memberId: member.id,
    cardAmount,
    bonusSpent,
    pointsEarned,
    spendAmount: amountDue,
    balanceAfter: subtractAmount(member.balance, cardAmount),
    visitAt: context.now,
    previousVisitAt: member.lastVisitAt,
  };
}

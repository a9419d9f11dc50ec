import { calculateBonusSpent } from '../../domain/members/cardBalance.js';
import { calculatePointsEarned, findTier } from '../../domain/members/loyalty.js';
import { isPositiveAmount, negateAmount, subtractAmount, sumAmounts } from '../../domain/money.js';
import { sumPayments } from '../../domain/sessions/payments.js';
import { assertMemberPin } from './memberPin.js';
import { postCardChange } from './postCardChange.js';

function getSpendFields({ tierThresholds = [] }, lifetimeSpend) {
  return { lifetimeSpend, tierId: findTier(tierThresholds, lifetimeSpend)?.id ?? null };
}

function getSessionFields(session) {
  return { sessionId: session.id, tableLabel: session.tableLabel };
}

/**
 * Charges the card and credits points, tier spend and the visit. `member` is the member document, read in this
 * transaction, or null. Returns what `reverseMemberSettlement` needs to undo it, or null without a member.
 */
export async function applyMemberSettlement(context, { member, session, amountDue, payments, pin, businessDate }) {
  if (!member) return null;
  const cardAmount = sumPayments(payments, 'member_card');
  const bonusSpent = calculateBonusSpent(member, cardAmount);
  if (isPositiveAmount(cardAmount)) {
    await assertMemberPin(context, member, pin);
    postCardChange(context, {
      member,
      type: 'spend',
      amount: negateAmount(cardAmount),
      bonusAmount: negateAmount(bonusSpent),
      businessDate,
      ...getSessionFields(session),
    });
  }
  const pointsEarned = calculatePointsEarned({ amountDue, payments });
  context.documents.update(`members/${member.id}`, {
    ...getSpendFields(context.chain, sumAmounts([member.lifetimeSpend, amountDue])),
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

/** Points that were already exchanged leave the member's points negative until later bills earn them back. */
export async function reverseMemberSettlement(context, { session, memberSettlement, businessDate }) {
  if (!memberSettlement) return;
  const { memberId, cardAmount, bonusSpent, pointsEarned, spendAmount, visitAt, previousVisitAt } = memberSettlement;
  const member = await context.documents.getRequired(`members/${memberId}`);
  if (isPositiveAmount(cardAmount)) {
    postCardChange(context, {
      member,
      type: 'refund',
      amount: cardAmount,
      bonusAmount: bonusSpent,
      businessDate,
      ...getSessionFields(session),
    });
  }
  context.documents.update(`members/${memberId}`, {
    ...getSpendFields(context.chain, subtractAmount(member.lifetimeSpend, spendAmount)),
    points: member.points - pointsEarned,
    visitCount: member.visitCount - 1,
    lastVisitAt: member.lastVisitAt === visitAt ? previousVisitAt : member.lastVisitAt,
  });
}

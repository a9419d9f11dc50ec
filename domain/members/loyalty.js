import { compareAmounts, subtractAmount, toCents } from '../money.js';
import { sumPayments } from '../sessions/payments.js';

export function sortTiers(tiers) {
  return [...tiers].sort((left, right) => compareAmounts(left.minSpend, right.minSpend));
}

/** The highest tier whose `minSpend` is reached, or null. */
export function findTier(tiers, lifetimeSpend) {
  return sortTiers(tiers).findLast((tier) => compareAmounts(tier.minSpend, lifetimeSpend) <= 0) ?? null;
}

/** `{ tier, nextTier, remainingAmount, fraction }`. At the top tier, `nextTier` and `remainingAmount` are null. */
export function getTierProgress(tiers, lifetimeSpend) {
  const tier = findTier(tiers, lifetimeSpend);
  const nextTier = sortTiers(tiers).find(({ minSpend }) => compareAmounts(minSpend, lifetimeSpend) > 0) ?? null;
  if (!nextTier) return { tier, nextTier, remainingAmount: null, fraction: 1 };
  return {
    tier,
    nextTier,
    remainingAmount: subtractAmount(nextTier.minSpend, lifetimeSpend),
    fraction: toCents(lifetimeSpend) / toCents(nextTier.minSpend),
  };
}

/** One point per whole currency unit that is not paid by voucher. */
export function calculatePointsEarned({ amountDue, payments }) {
  return Math.floor(toCents(subtractAmount(amountDue, sumPayments(payments, 'voucher'))) / 100);
}

/** The `member` field of a session. */
export function buildSessionMember(member, tiers) {
  const tier = findTier(tiers, member.lifetimeSpend);
  return { id: member.id, name: member.name, tierName: tier?.name ?? null, discountPct: tier?.discountPct ?? '0.00' };
}

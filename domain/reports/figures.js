// The figures of the dashboard and the reports, derived from summary counters. docs/reports.md defines them.

const STORED_FIGURES = [
  'revenueCents',
  'netRevenueCents',
  'transactionCount',
  'reversalCents',
  'writeOffCents',
  'couponCents',
  'discountCents',
  'bonusSpentCents',
  'giftLineCents',
  'memberRevenueCents',
  'memberTransactionCount',
  'topupCents',
  'bonusGrantedCents',
  'cardSpendCents',
  'cardRefundCents',
  'adjustmentCents',
  'exchangeCents',
  'exchangeCount',
  'forfeitedBonusCents',
  'coachRevenueCents',
  'coachMinutes',
  'coachServiceCount',
];

function divideCents(cents, count) {
  return count > 0 ? Math.round(cents / count) : 0;
}

/** Every figure for one set of counters. A name ends in its unit: `Cents`, `Minutes` or `Count`. */
export function getFigures(counters = {}) {
  const stored = Object.fromEntries(STORED_FIGURES.map((name) => [name, counters[name] ?? 0]));
  const creditCents = stored.topupCents + stored.bonusGrantedCents + stored.adjustmentCents;
  const debitCents = stored.cardSpendCents + stored.exchangeCents + stored.forfeitedBonusCents;
  return {
    ...stored,
    averageBillCents: divideCents(stored.revenueCents, stored.transactionCount),
    averageVisitCents: divideCents(stored.memberRevenueCents, stored.memberTransactionCount),
    giftRevenueCents: stored.bonusSpentCents + stored.giftLineCents,
    reductionCents: stored.couponCents + stored.discountCents,
    // cardSpendCents is net of refunds.
    cardChargeCents: stored.cardSpendCents + stored.cardRefundCents,
    balanceChangeCents: creditCents - debitCents,
  };
}

/** The lines between the opening and the closing balance, each `{ name, cents }` with its sign. */
export function listBalanceMovements(figures) {
  const signsByName = {
    topupCents: 1,
    bonusGrantedCents: 1,
    cardChargeCents: -1,
    cardRefundCents: 1,
    adjustmentCents: 1,
    exchangeCents: -1,
    forfeitedBonusCents: -1,
  };
  return Object.entries(signsByName).map(([name, sign]) => ({ name, cents: sign * figures[name] || 0 }));
}

/** The relative change as a percentage, or null when `previousCents` gives no base. */
export function calculateChangePct(cents, previousCents) {
  return previousCents > 0 ? ((cents - previousCents) / previousCents) * 100 : null;
}

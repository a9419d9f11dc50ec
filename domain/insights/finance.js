import {
  allocateAmount,
  compareAmounts,
  fromCents,
  isPositiveAmount,
  scaleAmount,
  subtractAmount,
  sumAmounts,
  ZERO_AMOUNT,
} from '../money.js';

/** The kinds that only `payroll.manage` may apply, because applying them records money. */
export const FINANCE_KINDS = ['revenue_split', 'tax_note'];

export function buildRevenueSplit({ month, totals, shares }) {
  const netRevenue = fromCents(totals.netRevenueCents ?? 0);
  const amounts = allocateAmount({ amount: netRevenue, weights: shares.map(({ percent }) => percent) });
  return { month, netRevenue, parts: shares.map((share, index) => ({ ...share, amount: amounts[index] })) };
}

/** With `thresholdRule` 'excess' only revenue above the threshold is taxed; with 'all', everything once it is passed. */
function estimateTax(revenue, { ratePct, threshold, thresholdRule }) {
  if (compareAmounts(revenue, threshold) <= 0) return ZERO_AMOUNT;
  return scaleAmount(thresholdRule === 'excess' ? subtractAmount(revenue, threshold) : revenue, ratePct, 100);
}

export function buildTaxNote({ month, isFinished, totals, purchaseAmount, tax }) {
  const getAmount = (counterName) => fromCents(totals[counterName] ?? 0);
  const netRevenue = getAmount('netRevenueCents');
  const platformFees = getAmount('platformFeeCents');
  const estimate = estimateTax(netRevenue, tax);
  const calculateSaving = (amount) => subtractAmount(estimate, estimateTax(subtractAmount(netRevenue, amount), tax));
  const paidInSpend = subtractAmount(getAmount('cardSpendCents'), getAmount('bonusSpentCents'));

  const deductions = [
    // Net revenue already leaves the fees out, so their saving is measured against declaring vouchers at face value.
    {
      name: 'platformFees',
      amount: platformFees,
      saving: subtractAmount(estimateTax(sumAmounts([netRevenue, platformFees]), tax), estimate),
    },
    { name: 'writeOffs', amount: getAmount('writeOffCents'), saving: calculateSaving(getAmount('writeOffCents')) },
    { name: 'purchases', amount: purchaseAmount, saving: calculateSaving(purchaseAmount) },
  ];
  return {
    month,
    isFinished,
    ...tax,
    netRevenue,
    estimate,
    thresholdDistance: subtractAmount(tax.threshold, netRevenue),
    platformFees,
    unspentTopups: subtractAmount(getAmount('topupCents'), sumAmounts([paidInSpend, getAmount('exchangeCents')])),
    deductions: deductions.filter(({ saving }) => isPositiveAmount(saving)),
  };
}

import { buildRevenueSplit, buildTaxNote } from '../../domain/insights/finance.js';
import { scaleAmount, sumAmounts, ZERO_AMOUNT } from '../../domain/money.js';
import { getMonthlySummaryPath } from '../../domain/paths.js';
import { queryPurchaseMoves } from '../../domain/queries/insights.js';
import { addMonths, getMonth, getMonthRange } from '../../domain/time.js';

const MAX_PROPOSED_MONTHS = 24;

export async function loadMonthTotals({ documents, store }, month) {
  return (await documents.get(getMonthlySummaryPath(store.id, month)))?.totals ?? {};
}

async function loadPurchaseAmount({ documents, store }, month) {
  const moves = await documents.list(queryPurchaseMoves({ storeId: store.id, ...getMonthRange(month) }));
  return sumAmounts(moves.map(({ unitCost, qty }) => scaleAmount(unitCost ?? ZERO_AMOUNT, qty)));
}

/** The finished months since `firstMonth`, latest first. */
function listFinishedMonths(today, firstMonth) {
  return Array.from({ length: MAX_PROPOSED_MONTHS }, (_, index) => addMonths(getMonth(today), -1 - index)).filter(
    (month) => month >= firstMonth,
  );
}

/** The ids name the store and month, so each month has one split and one tax note. */
export async function findFinanceInsights(context) {
  const { documents, store, today } = context;
  const settings = await documents.get(`financeSettings/${store.id}`);
  if (!settings) return [];
  const { shares, tax, firstMonth } = settings;

  async function findMonthInsights(month) {
    const totals = await loadMonthTotals(context, month);
    if (!(totals.netRevenueCents > 0)) return [];
    const isFinished = month < getMonth(today);
    const insights = [];
    if (shares && isFinished) {
      insights.push({
        id: `${store.id}_split_${month}`,
        kind: 'revenue_split',
        topic: 'revenueSplit',
        evidence: buildRevenueSplit({ month, totals, shares }),
      });
    }
    const taxNoteId = `${store.id}_tax_${month}`;
    // An applied note never changes, so its month's purchases are not read again.
    if (tax && !(await documents.get(`distributions/${taxNoteId}`))) {
      const evidence = buildTaxNote({
        month,
        isFinished,
        totals,
        tax,
        purchaseAmount: await loadPurchaseAmount(context, month),
      });
      insights.push({ id: taxNoteId, kind: 'tax_note', topic: 'taxNote', evidence });
    }
    return insights;
  }
  return (await Promise.all([getMonth(today), ...listFinishedMonths(today, firstMonth)].map(findMonthInsights))).flat();
}

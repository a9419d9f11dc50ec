import { scaleAmount, sumAmounts } from '../money.js';
import { purchaseLineSchema } from './schemas.js';

/** The cost of the valid lines of a purchase form. A line without `unitCost` takes the goods' last cost. */
export function calculatePurchaseTotal(typedLines, lastCostsByGoodsId) {
  const lines = typedLines.map((line) => purchaseLineSchema.safeParse(line).data).filter(Boolean);
  return sumAmounts(
    lines.map(({ goodsId, qty, unitCost }) => scaleAmount(unitCost ?? lastCostsByGoodsId[goodsId] ?? 0, qty)),
  );
}

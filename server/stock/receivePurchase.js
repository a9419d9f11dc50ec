import { receivePurchaseSchema } from '../../domain/stock/schemas.js';
import { loadCosts, loadStoreWarehouse, loadTrackedLines } from './loadStockDocuments.js';
import { postStockMoves } from './postStockMoves.js';
import { getGoodsCostPath } from './writeGoods.js';

async function handleReceivePurchase(context, { warehouseId, lines, note }) {
  const warehouse = await loadStoreWarehouse(context, warehouseId);
  const trackedLines = await loadTrackedLines(context, lines);
  const lastCosts = await loadCosts(
    context,
    lines.map((line) => line.goodsId),
  );
  postStockMoves(
    context,
    trackedLines.map((line, index) => ({
      kind: 'purchase',
      ...line,
      unitCost: line.unitCost ?? lastCosts[index],
      to: warehouse,
      note,
    })),
  );
  for (const { goodsId, unitCost } of lines.filter((line) => line.unitCost !== null)) {
    context.documents.set(getGoodsCostPath(goodsId), { cost: unitCost });
  }
}

export const receivePurchase = {
  access: 'stock.manage',
  schema: receivePurchaseSchema,
  handler: handleReceivePurchase,
};

import { receivePurchaseSchema } from '../../domain/stock/schemas.js';
import { loadStoreWarehouse, loadTrackedLines } from './loadStockDocuments.js';
import { postStockMoves } from './postStockMoves.js';
import { getGoodsCostPath } from './writeGoods.js';

async function handleReceivePurchase(context, { warehouseId, lines, note }) {
  const warehouse = await loadStoreWarehouse(context, warehouseId);
  const trackedLines = await loadTrackedLines(context, lines);
  postStockMoves(
    context,
    trackedLines.map((line) => ({ kind: 'purchase', ...line, to: warehouse, note })),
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

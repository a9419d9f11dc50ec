import { scaleAmount, sumAmounts } from '../../domain/money.js';
import { queryUnsettledSessions } from '../../domain/queries/core.js';
import { countStockSchema } from '../../domain/stock/schemas.js';
import { sumGoodsLines } from '../../domain/stock/stockLevels.js';
import { loadCosts, loadQuantities, loadStoreWarehouse, loadTrackedLines } from './loadStockDocuments.js';
import { postStockMoves } from './postStockMoves.js';

/** Goods on an unsettled session have left the sales warehouse, but its level drops only when the session settles. */
async function loadServedQuantities({ documents, store }, warehouse) {
  if (warehouse.id !== store.salesWarehouseId) return new Map();
  const sessions = await documents.list(queryUnsettledSessions({ storeId: store.id }));
  const trackedLines = sessions.flatMap((session) => session.lines).filter((line) => line.tracksStock);
  return new Map(sumGoodsLines(trackedLines).map(({ goodsId, qty }) => [goodsId, qty]));
}

async function compareCount(context, warehouse, lines) {
  const goodsIds = lines.map((line) => line.goodsId);
  const [trackedLines, quantities, costs, servedQuantities] = await Promise.all([
    loadTrackedLines(context, lines),
    loadQuantities(context, warehouse.id, goodsIds),
    loadCosts(context, goodsIds),
    loadServedQuantities(context, warehouse),
  ]);
  const comparedLines = trackedLines.map((line, index) => {
    const servedQty = servedQuantities.get(line.goodsId) ?? 0;
    const expectedQty = quantities[index] - servedQty;
    return { ...line, servedQty, expectedQty, varianceQty: line.countedQty - expectedQty, unitCost: costs[index] };
  });
  const varianceAmount = sumAmounts(comparedLines.map((line) => scaleAmount(line.unitCost ?? 0, line.varianceQty)));
  return { lines: comparedLines, varianceAmount };
}

async function handlePreviewStockCount(context, { warehouseId, lines }) {
  return compareCount(context, await loadStoreWarehouse(context, warehouseId), lines);
}

async function handleCountStock(context, { warehouseId, lines, note }) {
  const warehouse = await loadStoreWarehouse(context, warehouseId);
  const comparison = await compareCount(context, warehouse, lines);
  postStockMoves(
    context,
    comparison.lines.map(({ varianceQty, ...line }) => ({
      kind: 'adjust',
      ...line,
      qty: Math.abs(varianceQty),
      [varianceQty < 0 ? 'from' : 'to']: warehouse,
      note,
    })),
  );
  return comparison;
}

export const previewStockCount = { access: 'stock.manage', schema: countStockSchema, handler: handlePreviewStockCount };
export const countStock = { access: 'stock.manage', schema: countStockSchema, handler: handleCountStock };

import { saveGoodsSchema } from '../../domain/stock/schemas.js';
import { getSalesWarehouse, postStockMoves } from './postStockMoves.js';
import { assertBarcodeUnused, writeGoods } from './writeGoods.js';

async function handleSaveGoods(context, input) {
  const { documents, services } = context;
  const { goodsId = services.generateId(), categoryId, barcode } = input;
  const previous = input.goodsId ? await documents.getRequired(`goods/${goodsId}`) : null;
  if (categoryId) await documents.getRequired(`categories/${categoryId}`);
  await assertBarcodeUnused(context, { barcode, goodsId });
  writeGoods(context, { goodsId, previous, fields: input });
  if (!previous && input.tracksStock && input.openingQty) {
    const { name, openingQty: qty, cost: unitCost } = input;
    postStockMoves(context, [{ kind: 'adjust', goodsId, name, qty, unitCost, to: getSalesWarehouse(context.store) }]);
  }
  return { goodsId };
}

export const saveGoods = { access: 'stock.manage', schema: saveGoodsSchema, handler: handleSaveGoods };

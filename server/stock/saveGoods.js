import { saveGoodsSchema } from '../../domain/stock/schemas.js';
import { assertBarcodeUnused, writeGoods } from './writeGoods.js';

async function handleSaveGoods(context, input) {
  const { documents, services } = context;
  const { goodsId = services.generateId(), categoryId, barcode } = input;
  const previous = input.goodsId ? await documents.getRequired(`goods/${goodsId}`) : null;
  if (categoryId) await documents.getRequired(`categories/${categoryId}`);
  await assertBarcodeUnused(context, { barcode, goodsId });
  writeGoods(context, { goodsId, previous, fields: input });
  return { goodsId };
}

export const saveGoods = { access: 'stock.manage', schema: saveGoodsSchema, handler: handleSaveGoods };

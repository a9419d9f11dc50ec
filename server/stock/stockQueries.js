import { hasAccess } from '../../domain/permissions.js';
import { queryStockMoves } from '../../domain/queries/stock.js';
import { getGoodsCostsSchema, listStockMovesSchema } from '../../domain/stock/schemas.js';
import { loadCosts } from './loadStockDocuments.js';

async function handleListStockMoves({ documents, user }, { cursor, ...filters }) {
  const page = await documents.listPage(queryStockMoves(filters), { cursor });
  if (hasAccess(user, 'stock.manage')) return page;
  return { ...page, items: page.items.map((move) => ({ ...move, unitCost: null })) };
}

async function handleGetGoodsCosts(context, { goodsIds }) {
  const costs = await loadCosts(context, goodsIds);
  return { costsByGoodsId: Object.fromEntries(goodsIds.map((goodsId, index) => [goodsId, costs[index]])) };
}

export const listStockMoves = {
  access: ['stock.view', 'stock.manage'],
  schema: listStockMovesSchema,
  handler: handleListStockMoves,
};
export const getGoodsCosts = { access: 'stock.manage', schema: getGoodsCostsSchema, handler: handleGetGoodsCosts };

import { router } from 'expo-router';
import { MAX_LINE_COUNT } from '../../domain/stock/schemas.js';

/** The forms that change stock, each opened with optional `storeId` and `goodsId` parameters. */
export const STOCK_ACTIONS = [
  { name: 'receive', icon: 'download', tone: 'accent', pathname: '/purchases/new' },
  { name: 'transfer', icon: 'repeat', tone: 'info', pathname: '/transfers/new' },
  { name: 'count', icon: 'clipboard', tone: 'held', pathname: '/stock-counts/new' },
];

export function openGoodsEditor(goodsId) {
  router.push({ pathname: '/goods/edit', params: goodsId ? { goodsId } : {} });
}

/** The tracked goods named by a `goodsId` route parameter, which may hold several ids separated by commas. */
export function listLinkedGoodsIds(goods, goodsIdParameter = '') {
  const goodsIds = goodsIdParameter.split(',');
  return goods
    .filter((item) => item.tracksStock && goodsIds.includes(item.id))
    .slice(0, MAX_LINE_COUNT)
    .map((item) => item.id);
}

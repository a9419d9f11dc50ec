import { sumGoodsLines } from '../../domain/stock/stockLevels.js';
import { getMonth } from '../../domain/time.js';
import { getSalesWarehouse, postStockMoves } from './postStockMoves.js';

/**
 * Takes the goods among the session lines `lines` out of the sales warehouse, or with `isReversal` returns them.
 * Stock may go negative: goods that were served never block a settlement.
 */
export function postSaleMoves(context, { sessionId, lines, businessDate, isReversal = false }) {
  const { documents, store } = context;
  const direction = { [isReversal ? 'to' : 'from']: getSalesWarehouse(store) };
  const trackedTotals = sumGoodsLines(lines.filter((line) => line.tracksStock));
  postStockMoves(
    context,
    trackedTotals.map((total) => ({ kind: 'sale', ...total, ...direction, sessionId, businessDate })),
  );
  documents.increment(
    `stores/${store.id}/goodsSales/${getMonth(businessDate)}`,
    Object.fromEntries(sumGoodsLines(lines).map(({ goodsId, qty }) => [goodsId, isReversal ? -qty : qty])),
  );
}

import { getStockLevelPath } from '../../domain/stock/stockLevels.js';
import { getStoreDate } from '../../domain/time.js';
import { scheduleAlertUpdates } from './lowStockAlerts.js';

// A move is `{ kind, goodsId, name, qty, from, to }`, plus any field to store with it. `qty` is not negative.
// `from` and `to` are warehouses as `{ id, storeId }`; either is omitted when goods enter or leave the chain.

export function getSalesWarehouse(store) {
  return { id: store.salesWarehouseId, storeId: store.id };
}

/** Writes the StockMove document, without changing a level. Returns its id. */
export function writeStockMove({ documents, services, store, user, now }, { from, to, name, ...fields }) {
  const moveId = services.generateId();
  documents.create(`stockMoves/${moveId}`, {
    goodsName: name,
    fromWh: from?.id ?? null,
    toWh: to?.id ?? null,
    status: 'approved',
    storeId: store.id,
    storeIds: [...new Set([from?.storeId, to?.storeId].filter(Boolean))],
    businessDate: getStoreDate(store, now),
    at: now,
    byUserId: user.id,
    byUserName: user.name,
    unitCost: null,
    sessionId: null,
    note: '',
    ...fields,
  });
  return moveId;
}

/** Increments the levels without reading them, so that concurrent sales of the same goods do not conflict. */
export function applyStockMoves(context, moves) {
  const { documents, now } = context;
  const changes = moves
    .flatMap(({ goodsId, qty, from, to }) => [
      { goodsId, warehouse: from, qtyChange: -qty },
      { goodsId, warehouse: to, qtyChange: qty },
    ])
    .filter(({ warehouse, qtyChange }) => warehouse && qtyChange !== 0);
  for (const { goodsId, warehouse, qtyChange } of changes) {
    documents.increment(
      getStockLevelPath(warehouse.id, goodsId),
      { qty: qtyChange },
      { storeId: warehouse.storeId, warehouseId: warehouse.id, goodsId, ...(qtyChange < 0 && { decreasedAt: now }) },
    );
  }
  scheduleAlertUpdates(context, changes, { isSale: moves.every(({ kind }) => kind === 'sale') });
}

/** Records approved `moves` at `context.store` and applies them. Reads nothing in the transaction. */
export function postStockMoves(context, moves) {
  for (const move of moves) writeStockMove(context, move);
  applyStockMoves(context, moves);
}

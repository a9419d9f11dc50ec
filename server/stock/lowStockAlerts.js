// An alert document has the id of its stock level, and exists from the alert until the level is above `warnLevel`.
// Each function here runs after a commit, so that a sale neither waits for an alert nor fails with it.
import { GrpcStatus } from 'firebase-admin/firestore';
import { queryDecreasedStockLevels, queryStockAlerts } from '../../domain/queries/stock.js';
import { getStockLevelPath, isLowStock } from '../../domain/stock/stockLevels.js';
import { createChainReader, getChainReference } from '../core/chainDocuments.js';
import { notifyPermissionHolders } from '../notifications/notify.js';

function getAlertReference({ services, chainId }, level) {
  return getChainReference(services.firestore, chainId, `stockAlerts/${level.id}`);
}

function loadGoods(documents, items) {
  return documents.getAll(items.map(({ goodsId }) => `goods/${goodsId}`));
}

/** Resolves to the new alert, or to null if `level` already has one. */
async function createAlert(context, level) {
  const alert = { storeId: level.storeId, goodsId: level.goodsId, messageId: context.services.generateId() };
  try {
    await getAlertReference(context, level).create(alert);
    return alert;
  } catch (error) {
    if (error.code === GrpcStatus.ALREADY_EXISTS) return null;
    throw error;
  }
}

function sendAlert(context, { store, goods, level }, { messageId }) {
  return notifyPermissionHolders(
    context,
    { permission: 'stock.manage', storeId: store.id },
    {
      messageId,
      messageKey: level.qty > 0 ? 'lowStock' : 'outOfStock',
      params: { name: goods.name, qty: level.qty, store: store.name },
      route: `/goods/${goods.id}?storeId=${store.id}`,
    },
  );
}

async function raiseAlert(context, stock) {
  const alert = await createAlert(context, stock.level);
  if (!alert) return;
  try {
    await sendAlert(context, stock, alert);
  } catch (error) {
    // The next decrease raises it again.
    await getAlertReference(context, stock.level).delete();
    throw error;
  }
}

async function updateAlert(context, stock, qtyChange) {
  const { store, goods, level } = stock;
  const isLow = isLowStock(goods, level.qty);
  if (qtyChange > 0 && !isLow) await getAlertReference(context, level).delete();
  if (qtyChange < 0 && isLow && level.warehouseId === store.salesWarehouseId) await raiseAlert(context, stock);
}

/**
 * Raises or clears the alert of each level in `changes`, whose decreases are all at `context.store`. A sale (`isSale`)
 * writes no goods, so their warning levels load while it commits.
 */
export function scheduleAlertUpdates({ services, chainId, store, afterCommit }, changes, { isSale }) {
  const earlyGoods = isSale ? loadGoods(createChainReader(services.firestore, chainId), changes) : null;
  // Its failure is reported by the follow-up, which does not run if the transaction is refused.
  Promise.allSettled([earlyGoods]);
  afterCommit(async (context) => {
    const [goodsList, levels] = await Promise.all([
      earlyGoods ?? loadGoods(context.documents, changes),
      context.documents.getAll(changes.map(({ warehouse, goodsId }) => getStockLevelPath(warehouse.id, goodsId))),
    ]);
    await Promise.all(
      changes.map(({ qtyChange }, index) =>
        updateAlert(context, { store, goods: goodsList[index], level: levels[index] }, qtyChange),
      ),
    );
  });
}

/** Clears the alerts of `goods` in each store where its level no longer counts as low. */
export async function clearOutdatedAlerts(context, goods) {
  const alerts = await context.documents.list(queryStockAlerts({ goodsId: goods.id }));
  const levels = await context.documents.getAll(alerts.map(({ id }) => `stockLevels/${id}`));
  await Promise.all(
    levels.filter(({ qty }) => !isLowStock(goods, qty)).map((level) => getAlertReference(context, level).delete()),
  );
}

/**
 * Sends the alert of each low level of `store` that decreased since `startAt`, in case its follow-up failed. Whoever
 * has already received an alert's `messageId` gets nothing.
 */
export async function sendMissedAlerts(context, { store, startAt }) {
  const { documents } = context;
  const levels = await documents.list(queryDecreasedStockLevels({ warehouseId: store.salesWarehouseId, startAt }));
  const goodsList = await loadGoods(documents, levels);
  const lowStock = levels
    .map((level, index) => ({ store, goods: goodsList[index], level }))
    .filter(({ goods, level }) => isLowStock(goods, level.qty));
  await Promise.all(
    lowStock.map(async (stock) => {
      const alert = await documents.get(`stockAlerts/${stock.level.id}`);
      return alert ? sendAlert(context, stock, alert) : raiseAlert(context, stock);
    }),
  );
}

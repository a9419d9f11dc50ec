import { GrpcStatus } from 'firebase-admin/firestore';
import { getStockLevelId, getStockLevelPath, isLowStock } from '../../domain/stock/stockLevels.js';
import { createChainReader, getChainReference } from '../core/chainDocuments.js';
import { notifyPermissionHolders } from '../notifications/notify.js';

/** Exists from an alert until the goods are restocked above their warning level. */
function getAlertPath(warehouseId, goodsId) {
  return `stockAlerts/${getStockLevelId(warehouseId, goodsId)}`;
}

/** Resolves to false if the alert already exists. */
async function createAlert(alertReference, fields) {
  try {
    await alertReference.create(fields);
    return true;
  } catch (error) {
    if (error.code === GrpcStatus.ALREADY_EXISTS) return false;
    throw error;
  }
}

async function updateAlert(context, { warehouse, goodsId, qtyChange }, documentsByPath) {
  const store = documentsByPath.get(`stores/${warehouse.storeId}`);
  if (warehouse.id !== store.salesWarehouseId) return;
  const goods = documentsByPath.get(`goods/${goodsId}`);
  const { qty } = documentsByPath.get(getStockLevelPath(warehouse.id, goodsId));
  const alertPath = getAlertPath(warehouse.id, goodsId);
  const alertReference = getChainReference(context.services.firestore, context.chainId, alertPath);

  const isLow = isLowStock(goods, qty);
  if (qtyChange > 0 && !isLow) await alertReference.delete();
  if (qtyChange > 0 || !isLow) return;
  if (!(await createAlert(alertReference, { storeId: store.id, goodsId, at: context.now }))) return;
  await notifyPermissionHolders(
    context,
    { permission: 'stock.manage', storeId: store.id },
    {
      messageKey: 'lowStock',
      params: { name: goods.name, qty, store: store.name },
      route: `/goods/${goodsId}?storeId=${store.id}`,
    },
  );
}

async function loadByPath(documents, paths) {
  const uniquePaths = [...new Set(paths)];
  return (await documents.getAll(uniquePaths)).map((document, index) => [uniquePaths[index], document]);
}

function loadAlertSettings({ services, chainId }, changes) {
  const paths = changes.flatMap(({ warehouse, goodsId }) => [`stores/${warehouse.storeId}`, `goods/${goodsId}`]);
  return loadByPath(createChainReader(services.firestore, chainId), paths);
}

/**
 * After the commit, raises or clears the alert of each sales-warehouse level in `changes`. A sale (`isSale`) writes no
 * goods, so their warning levels load while it commits.
 */
export function scheduleLowStockAlerts(context, changes, { isSale }) {
  const earlySettings = isSale ? loadAlertSettings(context, changes) : null;
  // Its failure is reported by the follow-up, which does not run if the transaction is refused.
  Promise.allSettled([earlySettings]);
  context.afterCommit(async (committedContext) => {
    const levelPaths = changes.map(({ warehouse, goodsId }) => getStockLevelPath(warehouse.id, goodsId));
    const entryLists = await Promise.all([
      earlySettings ?? loadAlertSettings(context, changes),
      loadByPath(committedContext.documents, levelPaths),
    ]);
    const documentsByPath = new Map(entryLists.flat());
    await Promise.all(changes.map((change) => updateAlert(committedContext, change, documentsByPath)));
  });
}

import { GrpcStatus } from 'firebase-admin/firestore';
import { getStockLevelId, getStockLevelPath, isLowStock } from '../../domain/stock/stockLevels.js';
import { getChainReference } from '../core/chainDocuments.js';
import { notifyPermissionHolders } from '../notifications/notify.js';

/** Exists from an alert until the goods are restocked above their warning level. */
function getAlertPath(warehouseId, goodsId) {
  return `stockAlerts/${getStockLevelId(warehouseId, goodsId)}`;
}

/** Resolves to false if a concurrent command created the alert first. */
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
  const hasAlert = documentsByPath.get(alertPath) !== null;
  const alertReference = getChainReference(context.services.firestore, context.chainId, alertPath);

  if (!isLowStock(goods, qty)) {
    if (hasAlert) await alertReference.delete();
    return;
  }
  if (hasAlert || qtyChange > 0) return;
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

/** After the commit: raises or clears the alert of each sales-warehouse level in `changes`, with one batched read. */
export async function updateLowStockAlerts(context, changes) {
  const paths = new Set(
    changes.flatMap(({ warehouse, goodsId }) => [
      `stores/${warehouse.storeId}`,
      `goods/${goodsId}`,
      getStockLevelPath(warehouse.id, goodsId),
      getAlertPath(warehouse.id, goodsId),
    ]),
  );
  const loadedDocuments = await context.documents.getAll([...paths]);
  const documentsByPath = new Map([...paths].map((path, index) => [path, loadedDocuments[index]]));
  await Promise.all(changes.map((change) => updateAlert(context, change, documentsByPath)));
}

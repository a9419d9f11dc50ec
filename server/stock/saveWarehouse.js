import { DomainError } from '../../domain/errors.js';
import { queryStockLevels, queryWarehouses } from '../../domain/queries/stock.js';
import { saveWarehouseSchema } from '../../domain/stock/schemas.js';
import { assertNameUnused } from './assertNameUnused.js';

async function assertWarehouseEmpty(documents, { storeId, warehouseId }) {
  for await (const { goodsId, qty } of documents.scan(queryStockLevels({ storeId, warehouseId }))) {
    if (qty !== 0) {
      throw new DomainError('WAREHOUSE_NOT_EMPTY', `warehouse ${warehouseId} holds ${qty} of goods ${goodsId}`, {
        field: 'active',
      });
    }
  }
}

async function handleSaveWarehouse({ documents, services, store }, input) {
  const { storeId, warehouseId = services.generateId(), name, active } = input;
  if (warehouseId === store.salesWarehouseId) {
    throw new DomainError('SALES_WAREHOUSE_FIXED', `sales warehouse ${warehouseId} cannot be edited`);
  }
  if (input.warehouseId) await documents.getRequired(`warehouses/${warehouseId}`, { storeId });
  assertNameUnused(await documents.list(queryWarehouses({ storeId })), { id: warehouseId, name });
  if (!active) await assertWarehouseEmpty(documents, { storeId, warehouseId });
  documents.set(`warehouses/${warehouseId}`, { storeId, name, active });
  return { warehouseId };
}

export const saveWarehouse = { access: 'stock.manage', schema: saveWarehouseSchema, handler: handleSaveWarehouse };

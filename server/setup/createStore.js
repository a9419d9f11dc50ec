import { ACCESS } from '../../domain/permissions.js';
import { createStoreSchema } from '../../domain/setup/schemas.js';

// Store ids travel in the custom claims, which hold 1,000 bytes.
const STORE_ID_LENGTH = 6;

function handleCreateStore({ documents, services, now }, fields) {
  const storeId = services.generateId().slice(0, STORE_ID_LENGTH);
  const salesWarehouseId = `${storeId}-sales`;
  documents.create(`stores/${storeId}`, { ...fields, salesWarehouseId, active: true, createdAt: now });
  // A null name marks the sales warehouse, whose name comes from the locale files.
  documents.create(`warehouses/${salesWarehouseId}`, { storeId, name: null, active: true });
  return { storeId };
}

export const createStore = { access: ACCESS.owner, schema: createStoreSchema, handler: handleCreateStore };

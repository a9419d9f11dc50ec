import { DomainError } from '../../domain/errors.js';
import { ACCESS } from '../../domain/permissions.js';
import { queryStores, queryUnsettledSessions } from '../../domain/queries/core.js';
import { updateStoreSchema } from '../../domain/setup/schemas.js';

async function assertCanDeactivate(documents, storeId) {
  const [session] = await documents.list({ ...queryUnsettledSessions({ storeId }), limit: 1 });
  if (session) {
    throw new DomainError('STORE_HAS_BILLS', `store ${storeId} has unsettled session ${session.id}`, {
      field: 'active',
    });
  }
  const stores = await documents.list(queryStores());
  if (!stores.some(({ id, active }) => active && id !== storeId)) {
    throw new DomainError('LAST_STORE', `store ${storeId} is the only active store`, { field: 'active' });
  }
}

async function handleUpdateStore({ documents, store }, { storeId, ...fields }) {
  if (store.active && !fields.active) await assertCanDeactivate(documents, storeId);
  documents.update(`stores/${storeId}`, fields);
}

export const updateStore = { access: ACCESS.owner, schema: updateStoreSchema, handler: handleUpdateStore };

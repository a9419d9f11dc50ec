import { queryStoreTables } from '../../domain/queries/core.js';
import { queryInvitations, queryUsers } from '../../domain/queries/staff.js';
import { storeIdSchema } from '../../domain/schemas.js';

async function handleGetSetupProgress({ documents }, { storeId }) {
  const hasMatch = async (spec) => (await documents.list({ ...spec, limit: 1 })).length > 0;
  const [hasTables, hasGoods, hasStaff, hasInvitations] = await Promise.all(
    [queryStoreTables({ storeId }), { path: 'goods' }, queryUsers({ storeId }), queryInvitations({ storeId })].map(
      hasMatch,
    ),
  );
  return { store: true, tables: hasTables, goods: hasGoods, staff: hasStaff || hasInvitations };
}

function handleSkipSetup({ documents }, { storeId }) {
  documents.update(`stores/${storeId}`, { isSetupSkipped: true });
}

/** Which steps of the first-run checklist a store has finished. */
export const getSetupProgress = { access: 'store.manage', schema: storeIdSchema, handler: handleGetSetupProgress };
export const skipSetup = { access: 'store.manage', schema: storeIdSchema, handler: handleSkipSetup };

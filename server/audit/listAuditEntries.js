import { listAuditEntriesSchema } from '../../domain/audit/schemas.js';
import { ACCESS } from '../../domain/permissions.js';
import { queryAuditLog } from '../../domain/queries/core.js';

function handleListAuditEntries({ documents }, { storeId, userId, commandName, cursor }) {
  const spec = queryAuditLog({
    storeId: storeId ?? undefined,
    userId: userId ?? undefined,
    commandName: commandName ?? undefined,
  });
  return documents.listPage(spec, { cursor });
}

/** For the owner alone, because the entries hold everyone's pay. */
export const listAuditEntries = {
  access: ACCESS.owner,
  schema: listAuditEntriesSchema,
  handler: handleListAuditEntries,
};

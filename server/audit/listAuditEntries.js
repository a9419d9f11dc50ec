import { listAuditEntriesSchema } from '../../domain/audit/schemas.js';
import { ACCESS } from '../../domain/permissions.js';
import { queryAuditLog } from '../../domain/queries/core.js';

/** The accounts that an entry names by id alone. */
function listUnnamedUserIds({ userId, userName, input, details }) {
  const values = { ...input, ...details };
  return [!userName && userId, values.userId, values.coachId].filter(Boolean);
}

async function addStaffNames(documents, entries) {
  const userIds = [...new Set(entries.flatMap(listUnnamedUserIds))];
  const staffUsers = (await documents.getAll(userIds.map((userId) => `users/${userId}`))).filter(Boolean);
  return entries.map((entry) => {
    const namedUsers = staffUsers.filter(({ id }) => listUnnamedUserIds(entry).includes(id));
    return { ...entry, staffNames: Object.fromEntries(namedUsers.map(({ id, name }) => [id, name])) };
  });
}

async function handleListAuditEntries({ documents }, { storeId, userId, commandName, cursor }) {
  const spec = queryAuditLog({
    storeId: storeId ?? undefined,
    userId: userId ?? undefined,
    commandName: commandName ?? undefined,
  });
  const { items, nextCursor } = await documents.listPage(spec, { cursor });
  return { items: await addStaffNames(documents, items), nextCursor };
}

/** For the owner alone, because the entries hold everyone's pay. */
export const listAuditEntries = {
  access: ACCESS.owner,
  schema: listAuditEntriesSchema,
  handler: handleListAuditEntries,
};

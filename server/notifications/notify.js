import { hasAccess } from '../../domain/permissions.js';
import { queryActiveStoreUsers } from '../../domain/queries/attendance.js';
import { queryActiveAllStoreUsers } from '../../domain/queries/notifications.js';

/**
 * A notification is `{ messageKey, params, route, messageId }`. The reader's device translates
 * `notifications.<messageKey>.title` and `.body`. Sending the same `messageId` again notifies nobody twice.
 * Call these from `context.afterCommit`, with the context that it passes.
 */
export function notifyUsers(
  { services, chainId, now },
  userIds,
  { messageKey, params = {}, route = null, messageId = services.generateId() },
) {
  const title = { key: `notifications.${messageKey}.title`, params };
  const body = { key: `notifications.${messageKey}.body`, params };
  return services.pushService.send(userIds, title, body, { chainId, route, messageId, createdAt: now });
}

export async function notifyPermissionHolders(context, { permission, storeId, exceptUserId }, notification) {
  const userLists = await Promise.all(
    [queryActiveStoreUsers({ storeId }), queryActiveAllStoreUsers()].map((spec) => context.documents.list(spec)),
  );
  const holders = userLists.flat().filter((user) => hasAccess(user, permission) && user.id !== exceptUserId);
  await notifyUsers(context, [...new Set(holders.map((user) => user.id))], notification);
}

import { hasStore } from '../../domain/permissions.js';
import { queryUsersWithPermission } from '../../domain/queries/core.js';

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
  const holders = await context.documents.list(queryUsersWithPermission({ permission }));
  const userIds = holders.filter((user) => hasStore(user, storeId) && user.id !== exceptUserId).map((user) => user.id);
  await notifyUsers(context, userIds, notification);
}

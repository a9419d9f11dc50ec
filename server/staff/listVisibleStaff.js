import { OWNER_ROLE_ID } from '../../domain/permissions.js';
import { queryUsers } from '../../domain/queries/staff.js';

function listFilters(user, storeId) {
  if (!storeId && user.allStores) return [{}];
  const storeIds = storeId ? [storeId] : user.storeIds;
  return [{ roleId: OWNER_ROLE_ID }, ...storeIds.map((id) => ({ storeId: id }))];
}

/**
 * The user documents of everyone who works at `storeId`, or without it at any of the caller's stores, sorted by name.
 * It includes the owners (`allStores`) and deactivated users (`active: false`).
 */
export async function listVisibleStaff({ documents, user }, { storeId } = {}) {
  const userLists = await Promise.all(listFilters(user, storeId).map((filter) => documents.list(queryUsers(filter))));
  const usersById = new Map(userLists.flat().map((staffUser) => [staffUser.id, staffUser]));
  return [...usersById.values()].sort((left, right) => left.name.localeCompare(right.name, 'zh'));
}

import { getMemberSearchTerm } from '../../domain/members/memberSearch.js';
import { OWNER_ROLE_ID } from '../../domain/permissions.js';
import { queryStaffByName, queryUsers } from '../../domain/queries/staff.js';

/** The staff of `storeIds` and the owners, in the order of `queryStaffByName`. */
async function listStoreStaff(documents, storeIds) {
  const filters = [{ roleId: OWNER_ROLE_ID }, ...storeIds.map((storeId) => ({ storeId }))];
  const userLists = await Promise.all(filters.map((filter) => documents.list(queryUsers(filter))));
  const usersById = new Map(userLists.flat().map((staffUser) => [staffUser.id, staffUser]));
  return [...usersById.values()].sort(
    (left, right) => right.active - left.active || left.sortName.localeCompare(right.sortName),
  );
}

/**
 * `{ items, nextCursor }`: active staff and then deactivated staff, by name. The whole chain, which only an owner sees,
 * comes in pages. The staff of `storeId`, or of the caller's own stores, come as one page.
 */
export async function listStaffPage({ documents, user, chain }, { storeId, searchText, cursor }) {
  const searchTerm = getMemberSearchTerm(searchText, chain.country);
  if (user.allStores && !storeId) return documents.listPage(queryStaffByName({ searchTerm }), { cursor });
  const staffUsers = await listStoreStaff(documents, storeId ? [storeId] : user.storeIds);
  const items = staffUsers.filter(({ searchTerms }) => searchTerm === undefined || searchTerms.includes(searchTerm));
  return { items, nextCursor: null };
}

import { OWNER_ROLE_ID, hasStore } from '../permissions.js';
import { DAY_MS } from '../time.js';
import { buildUserAccess } from './staffUser.js';

export const INVITATION_LIFETIME_DAYS = 14;

function hasAllPermissions(user, permissions) {
  return permissions.every((permission) => user.permissions.includes(permission));
}

/** True if `user` holds everything in `access`, which has the fields of `buildUserAccess`, as a user document does. */
export function coversAccess(user, access) {
  if (access.allStores && !user.allStores) return false;
  return hasAllPermissions(user, access.permissions) && access.storeIds.every((storeId) => hasStore(user, storeId));
}

export function canGrantRole(user, role) {
  return coversAccess(user, buildUserAccess({ role, storeIds: [] }));
}

export function canEditRole(user, role) {
  return role.id !== OWNER_ROLE_ID && hasAllPermissions(user, role.permissions);
}

/** True if `user` may see a staff member or an invitation with these stores. */
export function sharesStore(user, { allStores, storeIds }) {
  return user.allStores || allStores || storeIds.some((storeId) => hasStore(user, storeId));
}

/** An invitation lapses with age, when its role is deleted, and when its sender could no longer send it. */
export function isInvitationValid({ invitation, inviter, role, now }) {
  return (
    now < invitation.sentAt + INVITATION_LIFETIME_DAYS * DAY_MS &&
    Boolean(role) &&
    inviter.active &&
    hasAllPermissions(inviter, ['staff.manage']) &&
    coversAccess(inviter, buildUserAccess({ role, storeIds: invitation.storeIds }))
  );
}

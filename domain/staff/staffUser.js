import { DomainError } from '../errors.js';
import { OWNER_ROLE_ID } from '../permissions.js';

const MAX_CLAIMS_BYTES = 1000;

/** The fields of a user document that follow from its role and stores. Write them with a new `claimsVersion`. */
export function buildUserAccess({ role, storeIds }) {
  const allStores = role.id === OWNER_ROLE_ID;
  return { roleId: role.id, permissions: role.permissions, allStores, storeIds: allStores ? [] : storeIds };
}

export function buildClaims(chainId, { roleId, storeIds, permissions, allStores, claimsVersion }) {
  const claims = { chainId, roleId, storeIds, permissions, allStores, claimsVersion };
  // Ids and permissions are ASCII, so the character count equals the byte count.
  const byteCount = JSON.stringify(claims).length;
  if (byteCount > MAX_CLAIMS_BYTES) {
    throw new DomainError('TOO_MANY_STORES', `claims size ${byteCount} exceeds ${MAX_CLAIMS_BYTES} bytes`, {
      field: 'storeIds',
    });
  }
  return claims;
}

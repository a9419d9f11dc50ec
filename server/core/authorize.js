import { DomainError } from '../../domain/errors.js';
import { ACCESS, hasAccess, hasStore } from '../../domain/permissions.js';
import { findStaffChainId } from './claims.js';

function isStaffAccess(access) {
  return access !== ACCESS.member && access !== ACCESS.account;
}

export function createPermissionError(cause) {
  return new DomainError('PERMISSION_DENIED', cause);
}

export function assertAccess(user, access) {
  if (!hasAccess(user, access)) throw createPermissionError(`user ${user.id} lacks access "${access}"`);
}

function assertStore(user, storeId) {
  if (!hasStore(user, storeId)) throw createPermissionError(`user ${user.id} is not assigned to store ${storeId}`);
}

/**
 * Staff act on the chain in their token; members and new accounts name it in the input. A deactivated user's token has
 * no claims, and the look-up still lets their retry find its stored result.
 */
export async function getChainId({ firestore }, { access }, auth, input) {
  if (!isStaffAccess(access)) return input.chainId;
  const chainId = auth.token.chainId ?? (await findStaffChainId(firestore, auth.uid));
  if (!chainId) throw createPermissionError(`account ${auth.uid} is not staff of any chain`);
  return chainId;
}

/** Paths of the documents that `authorizeRequest` takes, in its order. */
export function listAuthorizationPaths({ access }, auth, input) {
  const callerPath = isStaffAccess(access) ? `users/${auth.uid}` : `memberLinks/${auth.uid}`;
  return ['', callerPath, ...(input.storeId ? [`stores/${input.storeId}`] : [])];
}

function authorizeStaff(access, auth, input, user) {
  if (!user?.active) throw createPermissionError(`user ${auth.uid} is not active`);
  if (user.claimsVersion !== auth.token.claimsVersion) {
    throw new DomainError(
      'STALE_TOKEN',
      `token claimsVersion ${auth.token.claimsVersion} is not ${user.claimsVersion}`,
    );
  }
  assertAccess(user, access);
  for (const storeId of [input.storeId, ...(input.storeIds ?? [])].filter(Boolean)) assertStore(user, storeId);
}

/** Returns the caller's part of a handler's context: `{ chain, store, user, memberId }`. */
export function authorizeRequest({ access }, auth, input, [chain, caller, store = null]) {
  if (isStaffAccess(access)) authorizeStaff(access, auth, input, caller);
  if (access === ACCESS.member && !caller) throw createPermissionError(`account ${auth.uid} is not linked to a member`);
  if (input.storeId && !store) throw new DomainError('NOT_FOUND', `store ${input.storeId} does not exist`);
  return isStaffAccess(access)
    ? { chain, store, user: caller, memberId: null }
    : { chain, store, user: null, memberId: caller?.memberId ?? null };
}

import { DomainError } from '../../domain/errors.js';
import { splitIntoChunks } from '../../domain/splitIntoChunks.js';
import { coversAccess } from '../../domain/staff/staffRules.js';
import { buildClaims, buildUserAccess } from '../../domain/staff/staffUser.js';
import { createPermissionError } from '../core/authorize.js';
import { refreshClaims } from '../core/claims.js';

const CLAIMS_BATCH_SIZE = 10;

export function assertCoversAccess(user, access) {
  if (!coversAccess(user, access)) {
    throw createPermissionError(`user ${user.id} lacks a permission or store of role ${access.roleId}`);
  }
}

/** The access that `roleId` and `storeIds` give, once the caller is known to hold all of it. */
export async function loadGrantedAccess({ documents, chainId, user }, { roleId, storeIds }) {
  const role = await documents.getRequired(`roles/${roleId}`);
  if ((await documents.getAll(storeIds.map((storeId) => `stores/${storeId}`))).includes(null)) {
    throw new DomainError('NOT_FOUND', `one of the stores ${storeIds} does not exist`, { field: 'storeIds' });
  }
  const access = buildUserAccess({ role, storeIds });
  assertCoversAccess(user, access);
  assertClaimsFit(chainId, access);
  return access;
}

/** Throws TOO_MANY_STORES if `access` would overflow a token at any later `claimsVersion`. */
export function assertClaimsFit(chainId, access) {
  buildClaims(chainId, { ...access, claimsVersion: Number.MAX_SAFE_INTEGER });
}

/** Writes `changes` with a new `claimsVersion`, which at once invalidates the tokens that `staffUser` holds. */
export function writeAccessChange({ documents }, staffUser, changes) {
  documents.update(`users/${staffUser.id}`, { ...changes, claimsVersion: staffUser.claimsVersion + 1 });
}

/** The `complete` step of a command whose result lists the `userIds` whose access it changed. */
export async function refreshChangedClaims({ services }, _input, { userIds }) {
  for (const batch of splitIntoChunks(userIds, CLAIMS_BATCH_SIZE)) {
    await Promise.all(batch.map((userId) => refreshClaims(services, userId)));
  }
}

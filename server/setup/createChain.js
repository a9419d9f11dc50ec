import { DomainError } from '../../domain/errors.js';
import { ACCESS, DEFAULT_ROLE_PERMISSIONS, OWNER_ROLE_ID } from '../../domain/permissions.js';
import { createChainSchema } from '../../domain/setup/schemas.js';
import { getStaffAccountPath, syncClaims } from '../core/claims.js';
import { buildStaffUser } from '../staff/buildStaffUser.js';

const DEFAULT_DISCOUNT_LIMIT_PCT = 10;

async function handleCreateChain(
  { documents, services, auth, chain, now },
  { chainId, name, ownerName, country, currency },
) {
  const { email, email_verified: isEmailVerified } = auth.token;
  if (!isEmailVerified || !services.isAllowedOwner(email)) {
    throw new DomainError('OWNER_NOT_ALLOWED', `account ${auth.uid} has no verified e-mail on the owner list`);
  }
  if (chain || (await documents.get(getStaffAccountPath(auth.uid)))) {
    throw new DomainError('ALREADY_STAFF', `chain ${chainId} exists or account ${auth.uid} already belongs to a chain`);
  }

  documents.create('', { name, country, currency, discountLimitPct: DEFAULT_DISCOUNT_LIMIT_PCT, createdAt: now });
  // A null name marks a default role, whose name comes from the locale files.
  for (const [roleId, permissions] of Object.entries(DEFAULT_ROLE_PERMISSIONS)) {
    documents.create(`roles/${roleId}`, { name: null, permissions });
  }
  const role = { id: OWNER_ROLE_ID, permissions: DEFAULT_ROLE_PERMISSIONS[OWNER_ROLE_ID] };
  documents.create(`users/${auth.uid}`, buildStaffUser({ name: ownerName, email, role, storeIds: [], createdAt: now }));
  documents.create(getStaffAccountPath(auth.uid), { chainId });
  return { chainId };
}

export const createChain = {
  access: ACCESS.account,
  schema: createChainSchema,
  handler: handleCreateChain,
  complete: ({ services, chainId, auth }) => syncClaims(services, chainId, auth.uid),
};

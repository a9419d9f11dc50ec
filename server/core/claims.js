import { buildClaims } from '../../domain/staff/staffUser.js';
import { createChainReader } from './chainDocuments.js';

/** Rebuilds the custom claims of an account from its user document. Idempotent. */
export async function syncClaims({ auth, firestore }, chainId, userId) {
  const user = await createChainReader(firestore, chainId).get(`users/${userId}`);
  await auth.setCustomUserClaims(userId, user?.active ? buildClaims(chainId, user) : null);
}

/** The top-level look-up from an account to the chain where it is staff. */
export function getStaffAccountPath(userId) {
  return `/staffAccounts/${userId}`;
}

export async function findStaffChainId(firestore, userId) {
  return (await firestore.doc(getStaffAccountPath(userId)).get()).get('chainId') ?? null;
}

export async function refreshClaims(services, userId) {
  const chainId = await findStaffChainId(services.firestore, userId);
  if (chainId) await syncClaims(services, chainId, userId);
  return { chainId };
}

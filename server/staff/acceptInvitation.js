import { toContactFields } from '../../domain/accounts/identifier.js';
import { isInvitationValid } from '../../domain/staff/staffRules.js';
import { discardCredentials } from '../accounts/authAccounts.js';
import { hashKey } from '../accounts/hashKey.js';
import { createChainReader, runChainTransaction } from '../core/chainDocuments.js';
import { getStaffAccountPath } from '../core/claims.js';
import { buildStaffUser } from './buildStaffUser.js';
import { getInvitationLookupPath } from './invitationPaths.js';

/** An account works for one chain at a time, and one that this chain deactivated is reactivated rather than invited. */
async function isAvailable(documents, userId) {
  const [staffAccount, user] = await documents.getAll([getStaffAccountPath(userId), `users/${userId}`]);
  const currentUser = staffAccount && (await documents.get(`/chains/${staffAccount.chainId}/users/${userId}`));
  return !user && !currentUser?.active;
}

/** Makes `account` staff if `identifier`, which it has just proved by code, holds a valid invitation. */
export async function acceptInvitation({ firestore, auth, clock, generateId }, account, identifier) {
  const invitationId = hashKey(identifier);
  const lookup = await createChainReader(firestore, null).get(getInvitationLookupPath(invitationId));
  if (!lookup) return;
  const { chainId } = lookup;
  const now = await clock.getTime(chainId);

  await runChainTransaction(firestore, chainId, async (documents) => {
    const invitation = await documents.get(`invitations/${invitationId}`);
    if (!invitation) return;
    const { name, roleId, storeIds, invitedBy } = invitation;
    const [inviter, role] = await documents.getAll([`users/${invitedBy}`, `roles/${roleId}`]);
    if (!isInvitationValid({ invitation, inviter, role, now }) || !(await isAvailable(documents, account.uid))) return;

    // Before the commit, so that no earlier password or sign-in ever has staff access. Repeating it is harmless.
    await discardCredentials(auth, account);
    const user = buildStaffUser({ name, ...toContactFields(identifier), role, storeIds, createdAt: now });
    documents.create(`users/${account.uid}`, user);
    documents.set(getStaffAccountPath(account.uid), { chainId });
    documents.delete(`invitations/${invitationId}`);
    documents.delete(getInvitationLookupPath(invitationId));
    documents.create(`auditLog/${generateId()}`, {
      commandName: 'acceptInvitation',
      userId: account.uid,
      userName: name,
      storeId: null,
      sessionId: null,
      at: now,
      input: { identifier, roleId, storeIds },
      details: {},
    });
  });
}

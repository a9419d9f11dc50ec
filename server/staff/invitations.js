import { isEmail } from '../../domain/accounts/identifier.js';
import { DomainError } from '../../domain/errors.js';
import { queryInvitations, queryUsers } from '../../domain/queries/staff.js';
import { invitationIdSchema, inviteStaffSchema, storeFilterSchema } from '../../domain/staff/schemas.js';
import { coversAccess, INVITATION_LIFETIME_DAYS, isInvitationValid } from '../../domain/staff/staffRules.js';
import { DAY_MS } from '../../domain/time.js';
import { hashKey } from '../accounts/hashKey.js';
import { MESSAGE_TEXTS } from '../accounts/messageTexts.js';
import { consumeRateLimits } from '../accounts/rateLimits.js';
import { assertReachable, sendMessage } from '../accounts/sendMessage.js';
import { getChainReference } from '../core/chainDocuments.js';
import { getInvitationLookupPath } from './invitationPaths.js';
import { assertCoversAccess, loadGrantedAccess } from './staffAccess.js';

const MAX_LISTED_INVITATIONS = 200;

async function assertNotOnStaff({ documents }, identifier) {
  const [staffUser] = await documents.list(
    queryUsers(isEmail(identifier) ? { email: identifier } : { phone: identifier }),
  );
  if (staffUser) {
    throw new DomainError('ALREADY_ON_STAFF', `identifier belongs to user ${staffUser.id}`, { field: 'identifier' });
  }
}

async function sendInvitation({ services, chainId, chain, user }, { invitationId, identifier, language }) {
  const message = MESSAGE_TEXTS[language].buildInvitationMessage({
    inviterName: user.name,
    chainName: chain.name,
    identifier,
  });
  const isDelivered = await sendMessage(services, identifier, message);
  await getChainReference(services.firestore, chainId, `invitations/${invitationId}`).update({ isDelivered });
}

/** Inviting an identifier again replaces its invitation and sends the message again. */
async function handleInviteStaff(context, { identifier, name, roleId, storeIds, language }) {
  const { documents, services, chainId, user, now } = context;
  assertReachable(services, identifier);
  const access = await loadGrantedAccess(context, { roleId, storeIds });
  await assertNotOnStaff(context, identifier);
  const invitationId = hashKey(identifier);
  const earlierInvitation = await documents.get(`invitations/${invitationId}`);
  if (earlierInvitation) assertCoversAccess(user, earlierInvitation);
  await consumeRateLimits(documents, { invitationsBySender: user.id }, now);

  documents.set(`invitations/${invitationId}`, { identifier, name, ...access, invitedBy: user.id, sentAt: now });
  documents.set(getInvitationLookupPath(invitationId), {
    chainId,
    expiresAt: new Date(now + INVITATION_LIFETIME_DAYS * DAY_MS),
  });
  // A follow-up, so that replaying the requestId sends nothing.
  context.afterCommit(() => sendInvitation(context, { invitationId, identifier, language }));
  return { invitationId };
}

async function addDeliveryStatus({ documents }, _input, { invitationId }) {
  const invitation = await documents.get(`invitations/${invitationId}`);
  return { invitationId, isDelivered: invitation?.isDelivered ?? false };
}

async function handleCancelInvitation({ documents, user, auditDetails }, { invitationId }) {
  const invitation = await documents.getRequired(`invitations/${invitationId}`);
  assertCoversAccess(user, invitation);
  auditDetails.name = invitation.name;
  documents.delete(`invitations/${invitationId}`);
}

async function handleListInvitations({ documents, user, now }, { storeId }) {
  const invitations = (await documents.list({ ...queryInvitations({}), limit: MAX_LISTED_INVITATIONS })).filter(
    (invitation) =>
      coversAccess(user, invitation) && (!storeId || invitation.allStores || invitation.storeIds.includes(storeId)),
  );
  const [inviters, roles] = await Promise.all([
    documents.getAll(invitations.map(({ invitedBy }) => `users/${invitedBy}`)),
    documents.getAll(invitations.map(({ roleId }) => `roles/${roleId}`)),
  ]);
  return {
    items: invitations.map((invitation, index) => ({
      ...invitation,
      isValid: isInvitationValid({ invitation, inviter: inviters[index], role: roles[index], now }),
    })),
  };
}

export const inviteStaff = {
  access: 'staff.manage',
  schema: inviteStaffSchema,
  handler: handleInviteStaff,
  complete: addDeliveryStatus,
};
export const cancelInvitation = { access: 'staff.manage', schema: invitationIdSchema, handler: handleCancelInvitation };
export const listInvitations = { access: 'staff.manage', schema: storeFilterSchema, handler: handleListInvitations };

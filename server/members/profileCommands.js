import { DomainError } from '../../domain/errors.js';
import {
  createMemberSchema,
  removeMemberPinSchema,
  setMemberPinSchema,
  updateMemberSchema,
} from '../../domain/members/schemas.js';
import { normalizePhone } from '../../domain/phone.js';
import { assertAccess } from '../core/authorize.js';
import { loadTiers } from './loadTiers.js';
import { deleteMemberPin, writeMemberPin } from './memberPin.js';
import { buildMemberSearchIndex } from './memberSearchTerms.js';
import { getMemberPhonePath, writeNewMember } from './writeNewMember.js';

async function assertPhoneUnused({ documents }, phone) {
  const phoneEntry = await documents.get(getMemberPhonePath(phone));
  if (!phoneEntry) return;
  const { id, name } = await documents.getRequired(`members/${phoneEntry.memberId}`);
  throw new DomainError('MEMBER_PHONE_TAKEN', `phone belongs to member ${id}`, { field: 'phone', name });
}

async function handleCreateMember(context, input) {
  const phone = normalizePhone(input.phone, context.chain.country);
  const [tiers] = await Promise.all([loadTiers(context), assertPhoneUnused(context, phone)]);
  const member = writeNewMember(context, { name: input.name, phone, tiers });
  if (input.pin) await writeMemberPin(context, member.id, input.pin);
  return { memberId: member.id };
}

/** Also unlinks the account that proved the old number, which would otherwise keep its access to the card. */
async function changePhone(context, member, phone) {
  const { documents, user, auditDetails } = context;
  assertAccess(user, 'member.adjust');
  await assertPhoneUnused(context, phone);
  documents.delete(getMemberPhonePath(member.phone));
  documents.create(getMemberPhonePath(phone), { memberId: member.id });
  if (member.accountId) documents.delete(`memberLinks/${member.accountId}`);
  documents.update(`members/${member.id}`, { phone, accountId: null });
  auditDetails.previousPhone = member.phone;
}

async function handleUpdateMember(context, { memberId, name, ...input }) {
  const phone = normalizePhone(input.phone, context.chain.country);
  const member = await context.documents.getRequired(`members/${memberId}`);
  if (phone !== member.phone) await changePhone(context, member, phone);
  context.documents.update(`members/${memberId}`, {
    name,
    searchIndex: buildMemberSearchIndex({ ...member, name, phone }),
  });
}

async function handleSetMemberPin(context, { memberId, pin }) {
  const member = await context.documents.getRequired(`members/${memberId}`);
  // Whoever can replace a PIN can spend the card, so a cashier may only set the first one.
  if (member.hasPin) assertAccess(context.user, 'member.adjust');
  await writeMemberPin(context, memberId, pin);
}

async function handleRemoveMemberPin(context, { memberId }) {
  await context.documents.getRequired(`members/${memberId}`);
  deleteMemberPin(context, memberId);
}

export const createMember = { access: 'member.create', schema: createMemberSchema, handler: handleCreateMember };
export const updateMember = { access: 'member.create', schema: updateMemberSchema, handler: handleUpdateMember };
export const setMemberPin = { access: 'member.create', schema: setMemberPinSchema, handler: handleSetMemberPin };
export const removeMemberPin = {
  access: 'member.adjust',
  schema: removeMemberPinSchema,
  handler: handleRemoveMemberPin,
};

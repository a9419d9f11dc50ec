import { DomainError } from '../../domain/errors.js';
import { ACCESS } from '../../domain/permissions.js';
import { hallSchema, joinHallSchema, setOwnPinSchema } from '../../domain/portal/schemas.js';
import { queryStores } from '../../domain/queries/core.js';
import { loadTiers } from '../members/loadTiers.js';
import { deleteMemberPin, writeMemberPin } from '../members/memberPin.js';
import { getMemberPhonePath, writeNewMember } from '../members/writeNewMember.js';
import { assertStoreActive } from './assertStoreActive.js';

/** An account gets a phone number only by proving it with a one-time code. */
function getProvenPhone({ auth }) {
  return auth.token.phone_number ?? null;
}

async function findMemberByPhone({ documents }, phone) {
  const phoneEntry = phone && (await documents.get(getMemberPhonePath(phone)));
  return phoneEntry ? documents.getRequired(`members/${phoneEntry.memberId}`) : null;
}

/** A card has one account, so an earlier one loses its link. */
function linkAccount({ documents, auth }, member) {
  if (member.accountId && member.accountId !== auth.uid) documents.delete(`memberLinks/${member.accountId}`);
  documents.set(`memberLinks/${auth.uid}`, { memberId: member.id });
  documents.update(`members/${member.id}`, { accountId: auth.uid });
  return { memberId: member.id };
}

async function handleLinkOwnCard(context) {
  if (context.memberId) return { memberId: context.memberId };
  const member = await findMemberByPhone(context, getProvenPhone(context));
  if (!member) throw new DomainError('NOT_FOUND', `no member has the phone number of account ${context.auth.uid}`);
  return linkAccount(context, member);
}

async function handleJoinHall(context, { name, pin }) {
  if (context.memberId) return { memberId: context.memberId };
  const phone = getProvenPhone(context);
  if (!phone) throw new DomainError('PHONE_SIGN_IN_NEEDED', `account ${context.auth.uid} has no phone number`);
  assertStoreActive(context.store);
  const [existingMember, tiers] = await Promise.all([findMemberByPhone(context, phone), loadTiers(context)]);
  if (existingMember) return linkAccount(context, existingMember);
  const member = writeNewMember(context, { name, phone, tiers });
  if (pin) await writeMemberPin(context, member.id, pin);
  return linkAccount(context, member);
}

function toOwnCard({ id, name, phone, balance, bonusBalance, points, lifetimeSpend, hasPin, storeId, createdAt }) {
  return { id, name, phone, balance, bonusBalance, points, lifetimeSpend, hasPin, storeId, createdAt };
}

function toPublicStore({ id, name, timezone, openHour, active }) {
  return { id, name, timezone, openHour, active };
}

/** `member` is null until the account is linked; `hasUnlinkedCard` then says whether its phone number has a card. */
async function handleGetMembership(context) {
  const { chain, chainId, documents, memberId } = context;
  if (!chain) throw new DomainError('NOT_FOUND', `chain ${chainId} does not exist`);
  const [stores, tiers, member] = await Promise.all([
    documents.list(queryStores()),
    loadTiers(context),
    memberId ? documents.getRequired(`members/${memberId}`) : findMemberByPhone(context, getProvenPhone(context)),
  ]);
  return {
    hall: { name: chain.name, country: chain.country, currency: chain.currency },
    stores: stores.sort((left, right) => left.createdAt - right.createdAt).map(toPublicStore),
    tiers,
    member: memberId ? toOwnCard(member) : null,
    hasUnlinkedCard: !memberId && member !== null,
  };
}

export const getMembership = { access: ACCESS.account, schema: hallSchema, handler: handleGetMembership };
export const joinHall = { access: ACCESS.account, schema: joinHallSchema, handler: handleJoinHall };
export const linkOwnCard = { access: ACCESS.account, schema: hallSchema, handler: handleLinkOwnCard };

export const setOwnPin = {
  access: ACCESS.member,
  schema: setOwnPinSchema,
  handler: (context, { pin }) => writeMemberPin(context, context.memberId, pin),
};

export const removeOwnPin = {
  access: ACCESS.member,
  schema: hallSchema,
  handler: (context) => deleteMemberPin(context, context.memberId),
};

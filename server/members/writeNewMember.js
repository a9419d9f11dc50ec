import { findTier } from '../../domain/members/loyalty.js';
import { getNationalNumber } from '../../domain/members/memberSearch.js';
import { ZERO_AMOUNT } from '../../domain/money.js';
import { getStoreDate } from '../../domain/time.js';
import { buildSearchTerms } from '../core/searchTerms.js';

/** Holds `{ memberId }`, and makes an E.164 `phone` unique in the chain. */
export function getMemberPhonePath(phone) {
  return `memberPhones/${phone}`;
}

export function buildMemberSearchTerms({ name, phone }) {
  return [...new Set([...buildSearchTerms([name, getNationalNumber(phone)]), phone.slice(-4)])];
}

/**
 * Writes a member with an empty card and returns it with its id. It reads nothing: `phone` is in E.164 form, the caller
 * has checked that `getMemberPhonePath(phone)` does not exist, and `tiers` comes from `loadTiers`.
 */
export function writeNewMember(
  { documents, services, store, now },
  { name, phone, tiers = [], points = 0, lifetimeSpend = ZERO_AMOUNT },
) {
  const id = services.generateId();
  const fields = {
    name,
    phone,
    tierId: findTier(tiers, lifetimeSpend)?.id ?? null,
    balance: ZERO_AMOUNT,
    balanceCents: 0,
    bonusBalance: ZERO_AMOUNT,
    cardChangeCount: 0,
    points,
    lifetimeSpend,
    visitCount: 0,
    lastVisitAt: null,
    hasPin: false,
    accountId: null,
    storeId: store.id,
    joinDate: getStoreDate(store, now),
    createdAt: now,
    searchTerms: buildMemberSearchTerms({ name, phone }),
  };
  documents.create(`members/${id}`, fields);
  documents.create(getMemberPhonePath(phone), { memberId: id });
  return { ...fields, id };
}

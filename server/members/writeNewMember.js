import { findTier } from '../../domain/members/loyalty.js';
import { ZERO_AMOUNT } from '../../domain/money.js';
import { getMemberJoinsPath } from '../../domain/paths.js';
import { getMonth, getStoreDate } from '../../domain/time.js';
import { buildMemberSearchIndex } from './memberSearchTerms.js';

/** Holds `{ memberId }`, and makes an E.164 `phone` unique in the chain. */
export function getMemberPhonePath(phone) {
  return `memberPhones/${phone}`;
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
  const joinDate = getStoreDate(store, now);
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
    openingSpend: lifetimeSpend,
    visitCount: 0,
    lastVisitAt: null,
    hasPin: false,
    accountId: null,
    storeId: store.id,
    joinDate,
    createdAt: now,
    searchIndex: buildMemberSearchIndex({ name, phone, createdAt: now }),
  };
  documents.create(`members/${id}`, fields);
  documents.create(getMemberPhonePath(phone), { memberId: id });
  documents.increment(getMemberJoinsPath(store.id, getMonth(joinDate)), { byDay: { [joinDate]: 1 } });
  return { ...fields, id };
}

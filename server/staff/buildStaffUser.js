import { pinyin } from 'pinyin-pro';
import { getNationalNumber } from '../../domain/members/memberSearch.js';
import { normalizeSearchTerm } from '../../domain/searchTerm.js';
import { buildUserAccess } from '../../domain/staff/staffUser.js';
import { buildSearchTerms } from '../core/searchTerms.js';

/** The `name` of a user document, with the fields that sort and search the staff list. Write them together. */
export function buildNameFields({ name, email, phone }) {
  const phoneTexts = phone ? [getNationalNumber(phone), phone.slice(-4)] : [];
  return {
    name,
    // Firestore sorts by code point, which is no order for Chinese names.
    sortName: normalizeSearchTerm(pinyin(name, { toneType: 'none', surname: 'head', separator: '' })),
    searchTerms: buildSearchTerms([name, email, ...phoneTexts]),
  };
}

export function buildStaffUser({ name, email = null, phone = null, role, storeIds, createdAt }) {
  return {
    ...buildNameFields({ name, email, phone }),
    email,
    phone,
    ...buildUserAccess({ role, storeIds }),
    active: true,
    claimsVersion: 1,
    createdAt,
  };
}

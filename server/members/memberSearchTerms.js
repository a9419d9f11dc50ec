import { getNationalNumber } from '../../domain/members/memberSearch.js';
import { fromSearchKey, toSearchKey } from '../../domain/searchTerm.js';
import { buildSearchTerms } from '../core/searchTerms.js';

function buildMemberSearchTerms({ name, phone }) {
  return [...buildSearchTerms([name, getNationalNumber(phone)]), phone.slice(-4)];
}

/** The map that `queryMembers` sorts by. An array would serve Firestore as well, but its emulator scans one 20 times slower. */
export function buildMemberSearchIndex(member) {
  return Object.fromEntries(buildMemberSearchTerms(member).map((term) => [toSearchKey(term), member.createdAt]));
}

export function listIndexedTerms({ searchIndex }) {
  return Object.keys(searchIndex).map(fromSearchKey);
}

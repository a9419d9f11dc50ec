import { toSearchKey } from '../searchTerm.js';

export function queryTiers() {
  return { path: 'tiers' };
}

/** Newest first. Sorting by a key of `searchIndex` leaves out the members that lack the key. */
export function queryMembers({ searchTerm }) {
  const sortField = searchTerm === undefined ? 'createdAt' : `searchIndex.${toSearchKey(searchTerm)}`;
  return { path: 'members', orderBy: [[sortField, 'desc']] };
}

export function queryMembersByLastVisit() {
  return { path: 'members', orderBy: [['lastVisitAt', 'desc']] };
}

export function queryMemberCardChanges({ memberId }) {
  return { path: 'cardChanges', where: [['memberId', '==', memberId]], orderBy: [['sequence', 'desc']] };
}

export function queryMemberVisits({ memberId }) {
  return {
    path: 'ledgerEntries',
    where: [
      ['memberId', '==', memberId],
      ['kind', 'in', ['settle', 'reversal']],
    ],
    orderBy: [
      ['businessDate', 'desc'],
      ['at', 'desc'],
    ],
  };
}

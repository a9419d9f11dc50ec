export function queryTiers() {
  return { path: 'tiers' };
}

export function queryMembers({ searchTerm }) {
  return {
    path: 'members',
    where: [['searchTerms', 'array-contains', searchTerm]],
    orderBy: [['createdAt', 'desc']],
  };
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

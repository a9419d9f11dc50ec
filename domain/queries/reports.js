import { REPORT_FLAGS } from '../ledger/reportFlags.js';

function buildDatedSpec(path, { storeId, searchTerm, startDate, endDate }, flagFilters = []) {
  return {
    path,
    where: [
      ['storeId', '==', storeId],
      ...flagFilters,
      ['searchTerms', 'array-contains', searchTerm],
      ['businessDate', '>=', startDate],
      ['businessDate', '<=', endDate],
    ],
    orderBy: [
      ['businessDate', 'desc'],
      ['at', 'desc'],
    ],
  };
}

/** `filters` holds `storeId`, `startDate`, `endDate`, an optional `searchTerm`, and one of REPORT_FLAGS as true. */
export function queryReportEntries(filters) {
  const flagFilters = REPORT_FLAGS.map((flag) => [flag, '==', filters[flag]]);
  return buildDatedSpec('ledgerEntries', filters, flagFilters);
}

export function queryReportCardChanges(filters) {
  return buildDatedSpec('cardChanges', filters);
}

export function queryJoinedMembers({ storeId, startDate, endDate }) {
  return {
    path: 'members',
    where: [
      ['storeId', '==', storeId],
      ['joinDate', '>=', startDate],
      ['joinDate', '<=', endDate],
    ],
  };
}

export function queryChainMembers() {
  return { path: 'members' };
}

export function queryMonthlySummaries({ storeId }) {
  return { path: `stores/${storeId}/monthlySummaries` };
}

import { REPORT_FLAGS } from '../ledger/reportFlags.js';

// Firestore counts each filter once per value of an `in` filter, and allows 100 filters and sort orders in all.
export const MAX_STORES_PER_QUERY = 15;

function buildDatedSpec(path, { storeIds = [], searchTerm, startDate, endDate }, flagFilters = []) {
  return {
    path,
    where: [
      ['storeId', 'in', storeIds],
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

/** `filters` holds `storeIds`, `startDate`, `endDate`, an optional `searchTerm`, and one of REPORT_FLAGS as true. */
export function queryReportEntries(filters) {
  const flagFilters = REPORT_FLAGS.map((flag) => [flag, '==', filters[flag]]);
  return buildDatedSpec('ledgerEntries', filters, flagFilters);
}

export function queryReportCardChanges(filters) {
  return buildDatedSpec('cardChanges', filters);
}

export function queryChainMembers() {
  return { path: 'members' };
}

export function queryMonthlySummaries({ storeId }) {
  return { path: `stores/${storeId}/monthlySummaries` };
}

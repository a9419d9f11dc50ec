import { REPORT_FLAGS } from '../ledger/reportFlags.js';

export function queryArchivableSessions({ storeId, cutoffDate }) {
  return {
    path: 'sessions',
    where: [
      ['storeId', '==', storeId],
      ['status', 'in', ['settled', 'void']],
      ['businessDate', '<', cutoffDate],
    ],
    orderBy: [['businessDate', 'asc']],
  };
}

export function queryArchivableEntries({ storeId, cutoffDate }) {
  return {
    path: 'ledgerEntries',
    where: [
      ['storeId', '==', storeId],
      ['businessDate', '<', cutoffDate],
    ],
    orderBy: [['businessDate', 'asc']],
  };
}

export function querySessionRecords({ sessionId, collectionName }) {
  return { path: `sessions/${sessionId}/${collectionName}` };
}

export function querySessionChunks({ sessionId }) {
  return {
    path: 'archivedSessions',
    where: [
      ['isVerified', '==', true],
      ['sessionIds', 'array-contains', sessionId],
    ],
    limit: 1,
  };
}

/** Takes at most one of `searchTerm` and `memberId`, and any of REPORT_FLAGS. */
export function queryLedgerChunks(filters) {
  return {
    path: 'archivedLedgerEntries',
    where: [
      ['isVerified', '==', true],
      ['storeId', '==', filters.storeId],
      ...REPORT_FLAGS.map((flag) => [flag, '==', filters[flag]]),
      ['searchTerms', 'array-contains', filters.searchTerm],
      ['memberIds', 'array-contains', filters.memberId],
      ['businessDate', '>=', filters.startDate],
      ['businessDate', '<=', filters.endDate],
    ],
    orderBy: [['businessDate', 'desc']],
  };
}

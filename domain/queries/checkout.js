/** Settled, voided, written-off and reversed sessions: those that have a business date. */
export function queryClosedSessions({ storeId, startDate, endDate, searchTerm }) {
  return {
    path: 'sessions',
    where: [
      ['storeId', '==', storeId],
      ['searchTerms', 'array-contains', searchTerm],
      ['businessDate', '>=', startDate],
      ['businessDate', '<=', endDate],
    ],
    orderBy: [
      ['businessDate', 'desc'],
      ['closedAt', 'desc'],
    ],
  };
}

export function queryCashShifts({ storeId, status }) {
  return {
    path: 'cashShifts',
    where: [
      ['storeId', '==', storeId],
      ['status', '==', status],
    ],
    orderBy: [['openedAt', 'desc']],
  };
}

/** Counted shifts that ended at or after `startAt`, oldest first. */
export function queryCashShiftsCountedSince({ storeId, startAt }) {
  return {
    path: 'cashShifts',
    where: [
      ['storeId', '==', storeId],
      ['closedAt', '>=', startAt],
    ],
    orderBy: [['closedAt', 'asc']],
  };
}

export function queryEntriesPostedSince({ storeId, startAt }) {
  return {
    path: 'ledgerEntries',
    where: [
      ['storeId', '==', storeId],
      ['at', '>=', startAt],
    ],
    orderBy: [['at', 'asc']],
  };
}

export function queryDayReopenings({ storeId, date }) {
  return {
    path: 'dayReopenings',
    where: [
      ['storeId', '==', storeId],
      ['date', '==', date],
    ],
  };
}

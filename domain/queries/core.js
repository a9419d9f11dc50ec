export function queryStores() {
  return { path: 'stores' };
}

export function queryStoreTables({ storeId }) {
  return { path: 'tables', where: [['storeId', '==', storeId]], orderBy: [['position', 'asc']] };
}

export function queryTableTypes({ storeId }) {
  return { path: 'tableTypes', where: [['storeId', '==', storeId]] };
}

export function queryUnsettledSessions({ storeId }) {
  return {
    path: 'sessions',
    where: [
      ['storeId', '==', storeId],
      ['status', 'in', ['open', 'held']],
    ],
  };
}

export function queryLedgerEntries({ storeId, startDate, endDate, kind }) {
  return {
    path: 'ledgerEntries',
    where: [
      ['storeId', '==', storeId],
      ['kind', '==', kind],
      ['businessDate', '>=', startDate],
      ['businessDate', '<=', endDate],
    ],
    orderBy: [
      ['businessDate', 'desc'],
      ['at', 'desc'],
    ],
  };
}

export function queryExceptions({ storeId, startDate, endDate }) {
  return {
    path: 'exceptions',
    where: [
      ['storeId', '==', storeId],
      ['businessDate', '>=', startDate],
      ['businessDate', '<=', endDate],
    ],
    orderBy: [
      ['businessDate', 'desc'],
      ['at', 'desc'],
    ],
  };
}

export function queryAuditLog({ storeId, userId, commandName, sessionId }) {
  return {
    path: 'auditLog',
    where: [
      ['storeId', '==', storeId],
      ['userId', '==', userId],
      ['commandName', '==', commandName],
      ['sessionId', '==', sessionId],
    ],
    orderBy: [['at', 'desc']],
  };
}

export function queryRequests({ storeIds, userId, statuses, kind }) {
  return {
    path: 'requests',
    where: [
      ['storeId', 'in', storeIds],
      ['userId', '==', userId],
      ['status', 'in', statuses],
      ['kind', '==', kind],
    ],
    orderBy: [['createdAt', 'desc']],
  };
}

export function queryInbox({ userId, readAt }) {
  return { path: `users/${userId}/inbox`, where: [['readAt', '==', readAt]], orderBy: [['createdAt', 'desc']] };
}

export function queryInsights({ storeId, kind, applied, dismissed }) {
  return {
    path: 'insights',
    where: [
      ['storeId', '==', storeId],
      ['kind', '==', kind],
      ['applied', '==', applied],
      ['dismissed', '==', dismissed],
    ],
    orderBy: [['createdAt', 'desc']],
  };
}

export function queryDistributions({ storeId }) {
  return { path: 'distributions', where: [['storeId', '==', storeId]], orderBy: [['month', 'desc']] };
}

export function queryAbsentRegulars({ storeId, earliestAt, latestAt, minVisitCount }) {
  return {
    path: 'members',
    where: [
      ['storeId', '==', storeId],
      ['lastVisitAt', '>=', earliestAt],
      ['lastVisitAt', '<=', latestAt],
      ['visitCount', '>=', minVisitCount],
    ],
    orderBy: [['lastVisitAt', 'desc']],
  };
}

export function queryPurchaseMoves({ storeId, startDate, endDate }) {
  return {
    path: 'stockMoves',
    where: [
      ['storeId', '==', storeId],
      ['kind', '==', 'purchase'],
      ['businessDate', '>=', startDate],
      ['businessDate', '<=', endDate],
    ],
    orderBy: [['businessDate', 'desc']],
  };
}

export function queryFinanceSettings() {
  return { path: 'financeSettings' };
}

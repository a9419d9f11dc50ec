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

export function queryMembersLastSeenBetween({ storeId, earliestAt, latestAt }) {
  return {
    path: 'members',
    where: [
      ['storeId', '==', storeId],
      ['lastVisitAt', '>=', earliestAt],
      ['lastVisitAt', '<=', latestAt],
    ],
    orderBy: [['lastVisitAt', 'desc']],
  };
}

export function queryVouchersAwaitingPayout({ storeId }) {
  return {
    path: 'vouchers',
    where: [
      ['storeId', '==', storeId],
      ['status', '==', 'redeemed'],
      ['settledAt', '==', null],
    ],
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

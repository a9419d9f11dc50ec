export function queryPackages() {
  return { path: 'packages', orderBy: [['minutes', 'asc']] };
}

export function queryDeals() {
  return { path: 'deals', orderBy: [['name', 'asc']] };
}

export function queryVouchers({ storeId, platform, status, settledAt, searchTerm, startDate, endDate }) {
  return {
    path: 'vouchers',
    where: [
      ['storeId', '==', storeId],
      ['platform', '==', platform],
      ['status', '==', status],
      ['settledAt', '==', settledAt],
      ['searchTerms', 'array-contains', searchTerm],
      ['businessDate', '>=', startDate],
      ['businessDate', '<=', endDate],
    ],
    orderBy: [
      ['businessDate', 'desc'],
      ['statusAt', 'desc'],
    ],
  };
}

/** Redeemed vouchers that no payout covers, oldest first. */
export function queryReceivableVouchers({ storeId, platform, startDate, endDate }) {
  return {
    path: 'vouchers',
    where: [
      ['storeId', '==', storeId],
      ['platform', '==', platform],
      ['status', '==', 'redeemed'],
      ['settledAt', '==', null],
      ['businessDate', '>=', startDate],
      ['businessDate', '<=', endDate],
    ],
    orderBy: [['businessDate', 'asc']],
  };
}

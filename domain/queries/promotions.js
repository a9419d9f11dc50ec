export function queryTopupOffers() {
  return { path: 'topupOffers' };
}

export function queryPointRewards() {
  return { path: 'pointRewards', orderBy: [['points', 'asc']] };
}

export function queryCoupons({ memberId, used }) {
  return {
    path: 'coupons',
    where: [
      ['memberId', '==', memberId],
      ['used', '==', used],
    ],
    orderBy: [['createdAt', 'desc']],
  };
}

/** Coupons that can be used on `date` or later. A `memberId` of null selects those that anyone may use. */
export function queryOpenCoupons({ memberId, date }) {
  return {
    path: 'coupons',
    where: [
      ['memberId', '==', memberId],
      ['used', '==', false],
      ['active', '==', true],
      ['validTo', '>=', date],
    ],
    orderBy: [['validTo', 'asc']],
  };
}

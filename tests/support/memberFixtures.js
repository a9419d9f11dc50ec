export const MEMBER_PHONE = '+8613800138000';

/** Creates a member, with `balance` topped up in cash when it is given, and returns the id. */
export async function createMember(chain, { name = 'Chen Yu', phone = MEMBER_PHONE, balance, pin } = {}) {
  const { memberId } = await chain.cashier.execute('createMember', { storeId: chain.storeId, name, phone, pin });
  if (balance) await topUpMember(chain, memberId, { amount: balance });
  return memberId;
}

/** Tops up through a new offer when `bonusAmount` is given. Returns the command's result. */
export async function topUpMember(chain, memberId, { amount, bonusAmount, method = 'cash' }) {
  const { offerId } = bonusAmount ? await chain.owner.execute('saveTopupOffer', { amount, bonusAmount }) : {};
  return chain.cashier.execute('topUpMember', { storeId: chain.storeId, memberId, amount, method, offerId });
}

/** Issues a coupon that is valid from 2020 to 2099, for `memberId` or for anyone, and returns its id. */
export async function issueCoupon(chain, { memberId, ...terms } = {}) {
  const { couponIds } = await chain.manager.execute('issueCoupons', {
    storeId: chain.storeId,
    name: 'Welcome back',
    type: 'amount',
    value: '30',
    validFrom: '2020-01-01',
    validTo: '2099-12-31',
    memberIds: memberId ? [memberId] : [],
    ...terms,
  });
  return couponIds[0];
}

import { settleWith } from './checkoutFixtures.js';
import { addGoods, openRetailSession } from './sessionFixtures.js';

export const VOUCHER_TERMS = { platform: 'meituan', faceValue: '59.90', settleValue: '55.71' };

export function addVoucher(chain, code, fields) {
  return chain.owner.execute('addVoucher', { storeId: chain.storeId, code, ...VOUCHER_TERMS, ...fields });
}

export async function saveDeal(chain, fields) {
  return (await chain.manager.execute('saveDeal', { name: 'Pool night', ...VOUCHER_TERMS, ...fields })).dealId;
}

/** Pays a counter sale of `amount` with the voucher `code`, and returns the session id. */
export async function payWithVoucher(chain, code, amount = '10.00') {
  const sessionId = await openRetailSession(chain);
  await addGoods(chain, sessionId, { price: amount });
  await settleWith(chain, sessionId, [{ method: 'voucher', amount, voucherCode: code }]);
  return sessionId;
}

export async function addRedeemedVoucher(chain, code, fields) {
  await addVoucher(chain, code, fields);
  return payWithVoucher(chain, code);
}

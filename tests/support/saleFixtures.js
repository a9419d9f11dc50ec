import { settleWith } from './checkoutFixtures.js';
import { addGoods, changeSession, openRetailSession } from './sessionFixtures.js';

/** An unsettled counter sale of `amount`. Returns `{ sessionId, goodsId, lineId }`. */
export async function openSale(chain, amount) {
  const sessionId = await openRetailSession(chain);
  return { sessionId, ...(await addGoods(chain, sessionId, { name: `Goods ${sessionId}`, price: amount })) };
}

export async function settleSale(chain, amount, method = 'cash') {
  const sale = await openSale(chain, amount);
  return { ...sale, ...(await settleWith(chain, sale.sessionId, [{ method, amount }])) };
}

export async function holdSale(chain, amount) {
  const sale = await openSale(chain, amount);
  await changeSession(chain, sale.sessionId, 'holdSession');
  return sale;
}

export function reverseBill(chain, sessionId) {
  return chain.manager.execute('reverseSettlement', { storeId: chain.storeId, sessionId, reason: 'Wrong table' });
}

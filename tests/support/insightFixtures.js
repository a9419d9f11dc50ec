import { settleInCash } from './checkoutFixtures.js';
import { addGoods, openRetailSession } from './sessionFixtures.js';

const DECEMBER_EVENING = Date.parse('2026-12-20T20:00:00+08:00');
const JANUARY_AFTERNOON = Date.parse('2027-01-08T14:00:00+08:00');
export const SHARES = [
  { name: 'Partners', percent: '70' },
  { name: 'Reserve', percent: '30' },
];

export async function sellAtCounter(chain, goodsOptions) {
  const sessionId = await openRetailSession(chain);
  const { goodsId } = await addGoods(chain, sessionId, goodsOptions);
  await settleInCash(chain, sessionId);
  return { sessionId, goodsId };
}

/** Leaves the chain in January, with one bill of 1,000.01 in December and the shares set. */
export async function arrangeFinishedMonth(chain) {
  await chain.clock.setTime(DECEMBER_EVENING);
  const { sessionId } = await sellAtCounter(chain, { name: 'Cue', price: '1000.01' });
  await chain.clock.setTime(JANUARY_AFTERNOON);
  await chain.owner.execute('saveRevenueShares', { storeId: chain.storeId, shares: SHARES });
  return { sessionId };
}

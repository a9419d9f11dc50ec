import { createRandom } from '../../dev/simulation/createRandom.js';
import { subtractAmount, sumAmounts } from '../../domain/money.js';
import { getTimestamp, MINUTE_MS } from '../../domain/time.js';
import { quoteSession } from './checkoutFixtures.js';
import { createTestChain, TEST_DATE } from './createTestChain.js';
import { createMember } from './memberFixtures.js';
import { addGoods, createFixtureId, openTable } from './sessionFixtures.js';

/** Dates on both sides of month ends and of the archive cutoff, 2025-12-01, up to TEST_DATE. */
const HISTORY_DATES = ['2025-10-20', '2025-11-30', '2025-12-01', '2026-06-15', '2026-12-31', '2027-01-01', TEST_DATE];
const BILLS_PER_DATE = 4;

export const HISTORY_PERIOD = { preset: 'custom', startDate: HISTORY_DATES[0], endDate: TEST_DATE };

async function createCatalog(chain) {
  const { owner, otherStoreId } = chain;
  const { categoryId } = await owner.execute('saveCategory', { name: 'Drinks' });
  const goods = [
    await owner.execute('saveGoods', { name: 'Cola', price: '5.35', memberPrice: '4.99', categoryId }),
    await owner.execute('saveGoods', { name: 'Chalk', price: '12.10' }),
  ];
  const { tableIds } = await owner.execute('createTables', {
    storeId: otherStoreId,
    prefix: 'S',
    firstNumber: 1,
    tableCount: 1,
    rate: '88',
  });
  await owner.execute('saveCoach', { userId: chain.coach.id, rate: '100' });
  return {
    goods,
    offer: { amount: '500', ...(await owner.execute('saveTopupOffer', { amount: '500', bonusAmount: '77' })) },
    memberIds: [await createMember(chain), await createMember(chain, { name: 'Emma Clarke', phone: '+8613800138001' })],
    counters: [
      { storeId: chain.storeId, tableId: chain.tableIds[0], actor: chain.manager, coachId: chain.coach.id },
      { storeId: chain.storeId, tableId: chain.tableIds[1], actor: owner, coachId: chain.coach.id },
      { storeId: otherStoreId, tableId: tableIds[0], actor: chain.otherManager, coachId: null },
    ],
  };
}

async function settleAtRandom({ chain, random }, { storeId, actor }, sessionId, memberId) {
  const quote = await quoteSession(chain, sessionId);
  const payments = [];
  if (memberId && random.chance(0.7)) payments.push({ method: 'member_card', amount: '21.17' });
  if (random.chance(0.3)) {
    const code = createFixtureId('MT');
    await actor.execute('addVoucher', { storeId, code, platform: 'meituan', faceValue: '10', settleValue: '8.45' });
    payments.push({ method: 'voucher', amount: '10.00', voucherCode: code });
  }
  const amount = subtractAmount(quote.expectedAmountDue, sumAmounts(payments.map((payment) => payment.amount)));
  await actor.execute('settleSession', { ...quote, payments: [{ method: 'cash', amount }, ...payments] });
}

async function playBill(history, counter) {
  const { chain, random, goods, memberIds } = history;
  const { storeId, tableId, actor } = counter;
  const memberId = random.chance(0.6) ? random.pick(memberIds) : null;
  const coachId = random.chance(0.4) ? counter.coachId : null;
  const sessionId = await openTable(chain, { actor, storeId, tableId, memberId, coachId });
  const key = { storeId, sessionId, reason: 'Test' };
  const { lineId } = await addGoods(chain, sessionId, { actor, storeId, ...random.pick(goods), qty: 3 });
  if (random.chance(0.3)) await actor.execute('giftGoods', { ...key, lineId, qty: 1 });
  chain.clock.advance(random.integer(50, 130) * MINUTE_MS);
  if (random.chance(0.3)) await actor.execute('applyDiscount', { ...key, amount: '3.33' });
  if (random.chance(0.08)) return actor.execute('writeOffSession', key);

  await settleAtRandom(history, counter, sessionId, memberId);
  chain.clock.advance(MINUTE_MS);
  if (random.chance(0.2)) await actor.execute('correctPaymentMethod', { ...key, paymentIndex: 0, method: 'mobile' });
  if (!random.chance(0.3)) return null;
  await chain.owner.execute('reverseSettlement', key);
  chain.clock.advance(MINUTE_MS);
  return random.chance(0.5) ? settleAtRandom(history, counter, sessionId, memberId) : null;
}

async function changeCard({ random, offer, counters }, memberId) {
  const { storeId, actor } = random.pick(counters);
  const target = { storeId, memberId };
  await actor.execute('topUpMember', { ...target, ...offer, method: random.pick(['cash', 'mobile']) });
  if (random.chance(0.4)) await actor.execute('exchangeBalance', { ...target, amount: '33.33' });
  if (random.chance(0.3)) {
    await actor.execute('adjustBalance', {
      ...target,
      direction: 'deduct',
      part: 'bonus',
      amount: '1.5',
      reason: 'Test',
    });
  }
}

/** A chain whose two stores traded at random, through the real commands, on HISTORY_DATES. */
export async function createRandomHistory(seed) {
  const getDayStart = (date) => getTimestamp({ date, time: '16:00', timezone: 'Asia/Shanghai' });
  const chain = await createTestChain({ startTime: getDayStart(HISTORY_DATES[0]) });
  const history = { chain, random: createRandom(seed), ...(await createCatalog(chain)) };
  for (const date of HISTORY_DATES) {
    chain.clock.setTime(getDayStart(date));
    for (const memberId of history.memberIds) await changeCard(history, memberId);
    for (let index = 0; index < BILLS_PER_DATE; index += 1)
      await playBill(history, history.random.pick(history.counters));
  }
  return { ...chain, memberIds: history.memberIds, storeIds: [chain.storeId, chain.otherStoreId] };
}

import { roundAmount, subtractAmount } from '../../../domain/money.js';
import { calculateSessionTotals } from '../../../domain/sessions/sessionTotals.js';
import { addDays, getStoreDate, getStoreDateStart, HOUR_MS, MINUTE_MS } from '../../../domain/time.js';
import { createFakeClock } from '../../fakes/createFakeClock.js';
import { createActor } from '../../server/createActor.js';

// `tableLabels` are tables that seedOpenTables leaves free, so that no bill overlaps one that is in play.
const COUNTERS = [
  { storeKey: 'riverside', cashierKey: 'cashier', managerKey: 'manager', tableLabels: ['T7', 'S2'] },
  { storeKey: 'oldTown', cashierKey: 'secondCashier', managerKey: 'areaManager', tableLabels: ['T2', 'T7', 'S1'] },
  { storeKey: 'westLake', cashierKey: 'areaManager', managerKey: 'areaManager', tableLabels: ['T3', 'T7', 'S2'] },
];
const YESTERDAY_BILLS = [
  { goods: { Cola: 2 }, method: 'mobile' },
  { goods: { 'Craft lager': 4, 'Beef jerky': 1 }, method: 'member_card', isReversed: true },
  { goods: { Water: 2 }, isWrittenOff: true },
];
const TODAY_BILLS = [
  { goods: { 'Iced tea': 2, 'Potato crisps': 1 }, method: 'cash' },
  { goods: { 'Craft lager': 3, 'Fruit platter': 1 }, method: 'member_card' },
  { goods: { Cola: 2, 'Cue chalk': 1 }, method: 'mobile', giftName: 'Cola' },
  { goods: { 'Pot of Longjing tea': 1, 'Dried mango': 2 }, method: 'mobile', voucherSerial: '08' },
  { goods: { 'Lemon soda': 2 }, method: 'cash', isReversed: true },
  { goods: { 'Energy drink': 1 }, isWrittenOff: true },
];

/** Runs commands on one bill of `store`, each at a given instant. */
function createBillRunner({ services }, store) {
  const sessionId = services.generateId();
  function executeAt(actor, at, commandName, input) {
    const timedActor = createActor({ ...services, clock: createFakeClock(at) }, actor.auth);
    return timedActor.execute(commandName, { storeId: store.id, sessionId, ...input });
  }
  return { sessionId, executeAt };
}

function buildPayments({ method, voucherCode }, amountDue) {
  if (!voucherCode) return [{ method, amount: amountDue }];
  const voucherPayment = { method: 'voucher', amount: '50.00', voucherCode };
  return [voucherPayment, { method, amount: subtractAmount(amountDue, voucherPayment.amount) }];
}

async function settleBill(demo, { runner, cashier }, plan, endedAt) {
  const { amountDue } = calculateSessionTotals(await demo.documents.get(`sessions/${runner.sessionId}`), endedAt);
  await runner.executeAt(cashier, endedAt, 'settleSession', {
    endedAt,
    expectedAmountDue: amountDue,
    payments: buildPayments(plan, amountDue),
    cashTendered: plan.method === 'cash' ? roundAmount(Math.ceil(Number(amountDue) / 50) * 50) : null,
  });
}

async function seedBill(demo, counter, plan) {
  const { cashier, manager, goodsIdsByName } = counter;
  const { tableId, memberId, startedAt, endedAt } = plan;
  const runner = createBillRunner(demo, counter.store);
  await runner.executeAt(cashier, startedAt, 'openSession', { tableId, memberId });
  const orderedAt = Math.round((startedAt + endedAt) / 2);
  for (const [name, qty] of Object.entries(plan.goods)) {
    const goodsId = goodsIdsByName[name];
    await runner.executeAt(cashier, orderedAt, 'addGoodsLine', { lineId: goodsId, goodsId, qty });
  }
  if (plan.giftName) {
    const gift = { lineId: goodsIdsByName[plan.giftName], qty: 1, reason: 'Birthday' };
    await runner.executeAt(manager, orderedAt + 1, 'giftGoods', gift);
  }
  if (plan.isWrittenOff) {
    await runner.executeAt(manager, endedAt, 'writeOffSession', { reason: 'Left without paying' });
    return;
  }
  if (plan.isReversed) {
    await settleBill(demo, { runner, cashier }, { method: 'mobile' }, endedAt - 2);
    await runner.executeAt(manager, endedAt - 1, 'reverseSettlement', { reason: 'Charged to the wrong guest' });
  }
  await settleBill(demo, { runner, cashier }, plan, endedAt);
}

/** Spreads `plans` over `tables` between `startAt` and `endAt`, so that no two bills of a table overlap. */
function schedulePlans(plans, { tables, startAt, endAt }) {
  const slotMs = Math.floor((endAt - startAt) / Math.ceil(plans.length / tables.length));
  return plans.map((plan, index) => {
    const slotStart = startAt + Math.floor(index / tables.length) * slotMs;
    const endedAt = slotStart + Math.round(slotMs * (0.7 + 0.1 * (index % tables.length)));
    const playedMs = Math.min((52 + index * 17) * MINUTE_MS, endedAt - slotStart);
    return { ...plan, tableId: tables[index % tables.length].id, startedAt: endedAt - playedMs, endedAt };
  });
}

async function seedStoreBills(demo, counter, { memberId, voucherPrefix }) {
  const { store, tables } = counter;
  const today = getStoreDate(store, demo.now);
  const yesterdayStart = getStoreDateStart(store, addDays(today, -1));
  const todayStart = getStoreDateStart(store, today);
  // In the first minutes of a business date there has been no time for these bills, so they end just before it.
  const startAt = Math.max(Math.min(todayStart, demo.now - 10 * MINUTE_MS), demo.now - 12 * HOUR_MS);
  const plans = [
    ...schedulePlans(YESTERDAY_BILLS, { tables, startAt: yesterdayStart, endAt: yesterdayStart + 12 * HOUR_MS }),
    ...schedulePlans(TODAY_BILLS, { tables, startAt, endAt: demo.now }),
  ];
  for (const { voucherSerial, ...plan } of plans) {
    await seedBill(demo, counter, {
      ...plan,
      memberId: plan.method === 'member_card' ? memberId : undefined,
      voucherCode: voucherSerial && `${voucherPrefix}${voucherSerial}`,
    });
  }
}

/** A bill held at the counter, whose discount waits for approval. */
async function seedDiscountRequest(demo, { store, cashier, goodsIdsByName }) {
  const runner = createBillRunner(demo, store);
  const at = demo.now - 6 * MINUTE_MS;
  const goodsId = goodsIdsByName['Maple pool cue'];
  await runner.executeAt(cashier, at, 'createRetailSession');
  await runner.executeAt(cashier, at + 1, 'addGoodsLine', { lineId: goodsId, goodsId, qty: 1 });
  await runner.executeAt(cashier, at + 2, 'applyDiscount', { amount: '80', reason: 'Display cue with a scratch' });
  await runner.executeAt(cashier, at + 3, 'holdSession');
}

/** Some of yesterday's and today's bills in each store, through the real handlers. */
export async function seedBills(demo) {
  const { documents, staff, stores } = demo;
  const [tables, goods, members] = await Promise.all(
    ['tables', 'goods', 'members'].map((path) => documents.list({ path })),
  );
  const goodsIdsByName = Object.fromEntries(goods.map(({ id, name }) => [name, id]));
  const cardHolders = members.filter(({ hasPin }) => !hasPin).sort((left, right) => right.balance - left.balance);
  const counters = COUNTERS.map(({ storeKey, cashierKey, managerKey, tableLabels }) => ({
    tables: tables.filter(({ storeId, label }) => storeId === stores[storeKey].id && tableLabels.includes(label)),
    store: stores[storeKey],
    cashier: staff[cashierKey],
    manager: staff[managerKey],
    goodsIdsByName,
  }));
  await Promise.all(
    counters.map((counter, index) =>
      seedStoreBills(demo, counter, {
        memberId: cardHolders[index].id,
        voucherPrefix: `MT${index + 1}`,
      }),
    ),
  );
  await seedDiscountRequest(demo, counters[0]);
}

import { queryStoreTables } from '../../../domain/queries/core.js';
import { MINUTE_MS } from '../../../domain/time.js';
import { runChainTransaction } from '../../../server/core/chainDocuments.js';
import { createFakeClock } from '../../fakes/createFakeClock.js';
import { createActor } from '../../server/createActor.js';

// Times are minutes before now. `goods` maps a name to a quantity.
const BILLS_BY_STORE = {
  riverside: [
    { label: 'T3', openedAgo: 260, goods: { 青岛啤酒: 4 }, heldAgo: 170, note: 'Mr Huang will pay on Friday' },
    { label: 'T1', openedAgo: 84, member: 'Chen Yu', coach: 'coach', goods: { 'Iced tea': 2, 'Craft lager': 2 } },
    { label: 'T2', openedAgo: 37 },
    { label: 'T4', openedAgo: 58, pausedAgo: 6, goods: { Cola: 1, 'Sparkling water': 1 } },
    { label: 'T5', openedAgo: 200, heldAgo: 87, goods: { 'Beef jerky': 1, Cola: 2 } },
    { label: 'T6', openedAgo: 111, packageName: '2 hours' },
    { label: 'S1', openedAgo: 125, member: 'Zhao Min', goods: { Water: 2, 'Cue chalk': 1 } },
    { label: 'R1', openedAgo: 190, goods: { 'Sunflower seeds': 2, 'Pot of Longjing tea': 1 } },
  ],
  oldTown: [
    { label: 'T1', openedAgo: 52, goods: { Cola: 2 } },
    { label: 'T3', openedAgo: 18, member: '王建国' },
    { label: 'T4', openedAgo: 140, heldAgo: 35, goods: { 青岛啤酒: 6 } },
    { label: 'T6', openedAgo: 25, packageName: '1 hour' },
    { label: 'S2', openedAgo: 96, member: 'Liu Yang', goods: { 'Café latte': 2 } },
  ],
  westLake: [
    { label: 'T2', openedAgo: 71, member: '李思远', goods: { 'Energy drink': 2 } },
    { label: 'T5', openedAgo: 44, pausedAgo: 3 },
    { label: 'S1', openedAgo: 133, goods: { 'Fruit platter': 1, 王老吉凉茶: 3 } },
    { label: 'R1', openedAgo: 62, packageName: 'Afternoon, 4 hours' },
  ],
};
const STAFF_KEY_BY_STORE = { riverside: 'cashier', oldTown: 'secondCashier', westLake: 'areaManager' };

async function loadIdsByName({ documents }, path) {
  return Object.fromEntries((await documents.list({ path })).map(({ id, name }) => [name, id]));
}

async function seedBill(demo, { storeKey, tableIds, ids }, bill) {
  const { services, staff, stores, now } = demo;
  const sessionId = services.generateId();
  function executeAgo(minutesAgo, commandName, input) {
    const clock = createFakeClock(now - minutesAgo * MINUTE_MS);
    const actor = createActor({ ...services, clock }, staff[STAFF_KEY_BY_STORE[storeKey]].auth);
    return actor.execute(commandName, { storeId: stores[storeKey].id, sessionId, ...input });
  }

  await executeAgo(bill.openedAgo, 'openSession', {
    tableId: tableIds[bill.label],
    memberId: ids.members[bill.member],
    packageId: ids.packages[bill.packageName],
  });
  for (const [index, [name, qty]] of Object.entries(bill.goods ?? {}).entries()) {
    const goodsId = ids.goods[name];
    await executeAgo(bill.openedAgo - 4 * (index + 1), 'addGoodsLine', { lineId: goodsId, goodsId, qty });
  }
  if (bill.coach) {
    await executeAgo(bill.openedAgo / 2, 'startCoach', {
      lineId: services.generateId(),
      coachId: staff[bill.coach].id,
    });
  }
  if (bill.pausedAgo) await executeAgo(bill.pausedAgo, 'pauseSession');
  if (bill.heldAgo) await executeAgo(bill.heldAgo, 'holdSession');
  if (bill.note) await executeAgo(bill.heldAgo - 1, 'detachSessionFromTable', { note: bill.note });
}

async function seedStore(demo, storeKey, ids) {
  const tables = await demo.documents.list(queryStoreTables({ storeId: demo.stores[storeKey].id }));
  // The settled demo bills may have freed a table after its bill here begins, which openSession would refuse.
  await runChainTransaction(demo.services.firestore, demo.chainId, async (documents) => {
    for (const { id } of tables) documents.update(`tables/${id}`, { freedAt: null });
  });
  const tableIds = Object.fromEntries(tables.map(({ id, label }) => [label, id]));
  for (const bill of BILLS_BY_STORE[storeKey]) await seedBill(demo, { storeKey, tableIds, ids }, bill);
}

export async function seedOpenTables(demo) {
  const ids = {
    members: await loadIdsByName(demo, 'members'),
    goods: await loadIdsByName(demo, 'goods'),
    packages: await loadIdsByName(demo, 'packages'),
  };
  await Promise.all(Object.keys(BILLS_BY_STORE).map((storeKey) => seedStore(demo, storeKey, ids)));
}

import { randomUUID } from 'node:crypto';
import { createChainReader } from '../../server/core/chainDocuments.js';
import { createFakeClock } from '../fakes/createFakeClock.js';
import { createOwnerActor, createStaffActor } from '../server/createActor.js';

// A few hours before a business date and a month end in Shanghai.
const START_TIME = Date.parse('2027-02-01T04:00:00+08:00');
const STORES = [
  { name: 'Riverside', timezone: 'Asia/Shanghai', openHour: 10, rate: '60' },
  { name: 'Lakeview', timezone: 'America/Chicago', openHour: 0, rate: '47.50' },
  { name: 'Old Town', timezone: 'Europe/London', openHour: 6, rate: '88.88' },
];
const TABLE_COUNT = 5;
const MEMBER_COUNT = 8;
const MEMBER_PIN = '2468';
const GOODS = [
  { name: 'Cola', price: '5' },
  { name: 'Iced tea', price: '8', memberPrice: '6.50' },
  { name: 'Craft lager', price: '15', memberPrice: '12.49' },
  { name: 'Peanuts', price: '7.77', warnLevel: 5 },
  { name: 'Café latte', price: '22', tracksStock: false },
];
const TOPUP_OFFER = { amount: '300.00', bonusAmount: '50.00' };

async function createStore({ services, chainId, owner }, { rate, ...settings }) {
  const { storeId } = await owner.execute('createStore', settings);
  const tableInput = { storeId, prefix: 'T', firstNumber: 1, tableCount: TABLE_COUNT, rate };
  const { tableIds } = await owner.execute('createTables', tableInput);
  const staff = [];
  for (const roleId of ['manager', 'cashier', 'cashier', 'coach']) {
    const profile = { name: `${settings.name} ${roleId} ${staff.length}`, roleId, storeIds: [storeId] };
    const { id } = await createStaffActor(services, { chainId, email: `${randomUUID()}@baize.test`, ...profile });
    staff.push({ id, ...profile });
  }
  const coachId = staff.at(-1).id;
  await owner.execute('saveCoach', { userId: coachId, rate: '125' });
  return {
    ...settings,
    rate,
    id: storeId,
    salesWarehouseId: `${storeId}-sales`,
    tableIds,
    coachId,
    staff: staff.slice(0, -1),
  };
}

/** Every third member has a card PIN. */
async function createMember(owner, storeId, index) {
  const member = { name: `Member ${index}`, pin: index % 3 === 0 ? MEMBER_PIN : undefined };
  const { memberId } = await owner.execute('createMember', { storeId, phone: `+861380013800${index}`, ...member });
  return { id: memberId, ...member };
}

/** A new chain with three stores, their staff, goods and members. It holds no money and no stock. */
export async function createEnvironment(emulatorServices, random) {
  const clock = createFakeClock(START_TIME);
  const services = { ...emulatorServices, clock, generateId: random.generateId };
  const chainId = randomUUID();
  const owner = await createOwnerActor(services, {
    chainId,
    email: `${randomUUID()}@baize.test`,
    name: 'Simulated chain',
    ownerName: 'Owner',
    country: 'CN',
    currency: 'CNY',
  });
  await owner.execute('saveTier', { name: 'Gold', discountPct: '12.50', minSpend: '300' });
  const { offerId } = await owner.execute('saveTopupOffer', TOPUP_OFFER);

  const stores = [];
  const members = [];
  const goodsIds = [];
  for (const settings of STORES) stores.push(await createStore({ services, chainId, owner }, settings));
  while (members.length < MEMBER_COUNT) members.push(await createMember(owner, stores[0].id, members.length));
  for (const goods of GOODS) goodsIds.push((await owner.execute('saveGoods', goods)).goodsId);
  return {
    chainId,
    services,
    clock,
    documents: createChainReader(services.firestore, chainId),
    owner: { id: owner.id, name: owner.name, roleId: 'owner' },
    stores,
    members,
    goodsIds,
    topupOffer: { offerId, ...TOPUP_OFFER },
  };
}

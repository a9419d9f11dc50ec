import { DAY_MS } from '../../domain/time.js';
import { createFakeClock } from '../fakes/createFakeClock.js';
import { createOwnerActor, createStaffActor } from '../server/createActor.js';
import { DEMO_CHAIN_ID } from '../settings.js';
import { DEMO_STAFF, DEMO_STORE_NAMES } from './demoStaff.js';

const CHAIN_AGE_MS = 470 * DAY_MS;
const TABLE_ROWS = [
  {
    typeName: 'Pool',
    prefix: 'T',
    tableCount: 7,
    rate: '60',
    rateWindows: [{ weekdays: [5, 6], startTime: '19:00', endTime: '02:00', rate: '78' }],
  },
  {
    typeName: 'Snooker',
    prefix: 'S',
    tableCount: 2,
    rate: '90',
    rateWindows: [{ weekdays: [1, 2, 3, 4, 5], startTime: '10:00', endTime: '17:00', rate: '68' }],
  },
  { typeName: 'Card room', prefix: 'R', tableCount: 1, rate: '48', rateWindows: [] },
];

async function seedTables(owner, storeId) {
  for (const { typeName, rateWindows, ...row } of TABLE_ROWS) {
    const { tableTypeId } = await owner.execute('saveTableType', { storeId, name: typeName, rateWindows });
    await owner.execute('createTables', { storeId, tableTypeId, firstNumber: 1, ...row });
  }
}

/** The chain, its stores, tables and staff. */
export async function seedHalls(emulatorServices, now) {
  const services = { ...emulatorServices, clock: createFakeClock(now - CHAIN_AGE_MS) };
  const { owner: ownerProfile, ...staffProfiles } = DEMO_STAFF;
  const owner = await createOwnerActor(services, {
    chainId: DEMO_CHAIN_ID,
    email: ownerProfile.email,
    phone: ownerProfile.phone,
    ownerName: ownerProfile.name,
    name: 'Corner Pocket',
    country: 'CN',
    currency: 'CNY',
  });
  const storeIdsByKey = {};
  for (const [key, name] of Object.entries(DEMO_STORE_NAMES)) {
    const { storeId } = await owner.execute('createStore', { name, openHour: 10, timezone: 'Asia/Shanghai' });
    await seedTables(owner, storeId);
    storeIdsByKey[key] = storeId;
  }
  for (const { storeKeys, ...profile } of Object.values(staffProfiles)) {
    await createStaffActor(services, {
      chainId: DEMO_CHAIN_ID,
      storeIds: storeKeys.map((key) => storeIdsByKey[key]),
      ...profile,
    });
  }
}

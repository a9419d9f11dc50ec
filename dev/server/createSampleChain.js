import { createOwnerActor, createStaffActor } from './createActor.js';

const STORE_SETTINGS = { openHour: 10, timezone: 'Asia/Shanghai' };
const STAFF = {
  manager: { name: 'Wang Jing', roleId: 'manager' },
  cashier: { name: 'Li Na', roleId: 'cashier' },
  coach: { name: 'Lin Feng', roleId: 'coach' },
};

/**
 * A small chain in China for one test: the stores Riverside (`storeId`) and Old Town (`otherStoreId`), tables T1 to
 * T<tableCount> at 60.00 an hour and one user per role at Riverside, and `otherManager` at Old Town.
 */
export async function createSampleChain(services, { tableCount = 4, store = {} } = {}) {
  const chainId = services.generateId();
  const owner = await createOwnerActor(services, {
    chainId,
    email: `owner-${chainId}@baize.test`,
    name: 'Corner Pocket',
    ownerName: 'Zhou Wei',
    country: 'CN',
    currency: 'CNY',
  });
  const { storeId } = await owner.execute('createStore', { name: 'Riverside', ...STORE_SETTINGS, ...store });
  const { storeId: otherStoreId } = await owner.execute('createStore', { name: 'Old Town', ...STORE_SETTINGS });
  const { tableIds } =
    tableCount > 0
      ? await owner.execute('createTables', { storeId, prefix: 'T', firstNumber: 1, tableCount, rate: '60' })
      : { tableIds: [] };

  const profiles = { ...STAFF, otherManager: { name: 'Xu Lei', roleId: 'manager', storeIds: [otherStoreId] } };
  const staffEntries = await Promise.all(
    Object.entries(profiles).map(async ([key, profile]) => {
      const email = `${key.toLowerCase()}-${chainId}@baize.test`;
      return [key, await createStaffActor(services, { chainId, email, storeIds: [storeId], ...profile })];
    }),
  );
  const accounts = Object.fromEntries(
    [['owner', owner], ...staffEntries].map(([key, { id, name, email }]) => [key, { id, name, email }]),
  );
  return { chainId, storeId, otherStoreId, tableIds, accounts };
}

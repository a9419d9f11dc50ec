import { loadTiers } from '../../../server/members/loadTiers.js';
import { createBatchWriter } from './createBatchWriter.js';
import { createRandom } from '../../simulation/createRandom.js';

const RANDOM_SEED = 2027;
const INACTIVE_MEMBER_COUNT = 12;
// The first members are the ones that the demo's other data and the README use.
const FEATURED_MEMBER_COUNT = 2;

function listStoreProfiles({ staff, stores }) {
  const asCashier = ({ id, name }, discountProbability = 0.01) => ({ id, name, discountProbability });
  const [cashier, manager, areaManager] = [staff.cashier, staff.manager, staff.areaManager].map((actor) =>
    asCashier(actor),
  );
  const generousCashier = asCashier(staff.secondCashier, 0.1);
  return [
    {
      store: stores.riverside,
      earlyDemand: 0.35,
      demand: 1,
      cashiers: [cashier, cashier, generousCashier, manager],
      supervisor: manager,
    },
    {
      store: stores.oldTown,
      earlyDemand: 0.08,
      demand: 0.66,
      cashiers: [generousCashier, areaManager],
      supervisor: areaManager,
    },
    { store: stores.westLake, earlyDemand: 0.04, demand: 0.48, cashiers: [areaManager], supervisor: areaManager },
  ];
}

/** What the earlier seed steps made, and the writer and random source with which the history is built. */
export async function loadHistoryState(demo) {
  const { services, chainId, now, documents: reader } = demo;
  const [tiers, tables, goods, coaches, deals, members, cardChanges] = await Promise.all([
    loadTiers(demo),
    ...['tables', 'goods', 'coaches', 'deals'].map((path) => reader.list({ path })),
    reader.list({ path: 'members', orderBy: [['createdAt', 'asc']] }),
    reader.list({ path: 'cardChanges', orderBy: [['at', 'asc']] }),
  ]);
  const riversideMembers = members.filter((member) => member.storeId === demo.stores.riverside.id);
  const inactiveMembers = riversideMembers.slice(FEATURED_MEMBER_COUNT, FEATURED_MEMBER_COUNT + INACTIVE_MEMBER_COUNT);
  return {
    services,
    chain: await reader.get(''),
    now,
    documents: createBatchWriter(services.firestore, chainId),
    random: createRandom(RANDOM_SEED),
    storeProfiles: listStoreProfiles(demo).map((profile) => ({
      ...profile,
      tables: tables.filter(({ storeId }) => storeId === profile.store.id),
      coaches: coaches.filter(({ storeIds }) => storeIds.includes(profile.store.id)),
    })),
    tiers,
    goods: goods.toSorted((left, right) => left.name.localeCompare(right.name)),
    deals: deals.filter((deal) => !deal.packageId),
    activeMembers: members.filter((member) => !inactiveMembers.includes(member)),
    inactiveMembers,
    lastCardChangeTimes: new Map(cardChanges.map(({ memberId, at }) => [memberId, at])),
    coachFreeTimes: new Map(),
    unpaidVouchers: new Set(),
  };
}

import { addDays, DAY_MS, getStoreDate, getStoreDateStart, HOUR_MS } from '../../../domain/time.js';
import { createFakeClock } from '../../fakes/createFakeClock.js';
import { createActor } from '../../server/createActor.js';
import { DEMO_MEMBERS } from '../demoMembers.js';

const TIERS = [
  { name: 'Classic', discountPct: '0', minSpend: '0' },
  { name: 'Silver', discountPct: '5', minSpend: '1000' },
  { name: 'Gold', discountPct: '10', minSpend: '3000' },
  { name: 'Platinum', discountPct: '15', minSpend: '8000' },
];
const OFFERS = [
  { amount: '200', bonusAmount: '20' },
  { amount: '500', bonusAmount: '100' },
  { amount: '1000', bonusAmount: '250' },
  { amount: '2000', bonusAmount: '600' },
];
const REWARDS = [
  { name: 'A drink on us', points: 300, type: 'amount', value: '10', validDayCount: 30 },
  { name: 'A free hour', points: 1500, type: 'amount', value: '60', validDayCount: 60 },
  { name: 'Half-price night', points: 3000, type: 'percent', value: '50', validDayCount: 60 },
];
const COUNTERS = [
  { storeKey: 'riverside', staffKey: 'cashier' },
  { storeKey: 'riverside', staffKey: 'secondCashier' },
  { storeKey: 'oldTown', staffKey: 'secondCashier' },
  { storeKey: 'westLake', staffKey: 'areaManager' },
];
const HISTORY_DAY_COUNT = 450;
const TOPUP_INTERVAL_DAY_COUNT = 170;
const CONCURRENT_MEMBER_COUNT = 10;

/** Runs a command as `actor` during opening hours, `dayCount` business dates ago. */
function executeInPast({ services, now }, { actor, store, dayCount }, commandName, input) {
  const dayStart = getStoreDateStart(store, getStoreDate(store, now - dayCount * DAY_MS));
  const clock = createFakeClock(dayStart + Math.round((3 + (dayCount % 17) / 2.3) * HOUR_MS));
  return createActor({ ...services, clock }, actor.auth).execute(commandName, { storeId: store.id, ...input });
}

async function seedMember(demo, offers, profile) {
  const index = DEMO_MEMBERS.indexOf(profile);
  const { storeKey, staffKey } = COUNTERS[index % COUNTERS.length];
  const counter = { actor: demo.staff[staffKey], store: demo.stores[storeKey] };
  const joinDayCount = Math.ceil(HISTORY_DAY_COUNT * (1 - index / DEMO_MEMBERS.length) ** 1.5);
  const { memberId } = await executeInPast(demo, { ...counter, dayCount: joinDayCount }, 'createMember', profile);
  const keepsBalance = index % 7 !== 6;
  for (let dayCount = joinDayCount; keepsBalance && dayCount > 0; dayCount -= TOPUP_INTERVAL_DAY_COUNT) {
    const { offerId, amount } = offers[[1, 0, 1, 2, 0][(index + dayCount) % 5]];
    const method = dayCount % 4 === 0 ? 'cash' : 'mobile';
    await executeInPast(demo, { ...counter, dayCount }, 'topUpMember', { memberId, amount, offerId, method });
  }
  return memberId;
}

async function seedExchanges(demo, memberIds) {
  const counter = { actor: demo.staff.manager, store: demo.stores.riverside };
  await executeInPast(demo, { ...counter, dayCount: 4 }, 'exchangeBalance', { memberId: memberIds[8], amount: '100' });
  await executeInPast(demo, { ...counter, dayCount: 1 }, 'exchangeBalance', { memberId: memberIds[12], amount: '200' });
}

async function seedCoupons({ staff, stores, now }, memberIds) {
  const today = getStoreDate(stores.riverside, now);
  const coupons = [
    { name: 'Welcome back', type: 'amount', value: '30', memberIds: memberIds.slice(0, 4), dayCount: 21 },
    { name: 'Birthday treat', type: 'percent', value: '20', memberIds: memberIds.slice(0, 1), dayCount: 30 },
    { name: 'Flyer offer', type: 'amount', value: '15', dayCount: 45 },
  ];
  for (const { dayCount, ...coupon } of coupons) {
    const validity = { validFrom: addDays(today, -3), validTo: addDays(today, dayCount) };
    await staff.manager.execute('issueCoupons', { storeId: stores.riverside.id, ...validity, ...coupon });
  }
}

export async function seedMembers(demo) {
  const { owner } = demo.staff;
  for (const tier of TIERS) await owner.execute('saveTier', tier);
  for (const reward of REWARDS) await owner.execute('savePointReward', reward);
  const offers = [];
  for (const offer of OFFERS) offers.push({ ...offer, ...(await owner.execute('saveTopupOffer', offer)) });

  const memberIds = [];
  for (let start = 0; start < DEMO_MEMBERS.length; start += CONCURRENT_MEMBER_COUNT) {
    const profiles = DEMO_MEMBERS.slice(start, start + CONCURRENT_MEMBER_COUNT);
    memberIds.push(...(await Promise.all(profiles.map((profile) => seedMember(demo, offers, profile)))));
  }
  await seedExchanges(demo, memberIds);
  await seedCoupons(demo, memberIds);
}

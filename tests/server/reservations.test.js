import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/billFixtures.js';
import { createReservation } from '../support/bookingFixtures.js';
import { createTestChain } from '../support/createTestChain.js';
import { createMember, MEMBER_PHONE } from '../support/memberFixtures.js';
import { openTable } from '../support/sessionFixtures.js';

async function createReservedChain(options) {
  const chain = await createTestChain(options);
  const { reservationId } = await createReservation(chain);
  return { chain, key: { storeId: chain.storeId, reservationId } };
}

const OVERLAPPING_PERIODS = {
  'ends inside': { time: '19:00', minutes: 61 },
  'starts inside': { time: '21:59', minutes: 60 },
  'lies inside': { time: '20:30', minutes: 30 },
  surrounds: { time: '19:00', minutes: 240 },
};
for (const [relation, period] of Object.entries(OVERLAPPING_PERIODS)) {
  test(`a reservation that ${relation} another is refused`, async () => {
    const { chain } = await createReservedChain();
    await assertRefused(createReservation(chain, period), 'RESERVATION_OVERLAP');
  });
}

test('a reservation may start when another ends', async () => {
  const { chain } = await createReservedChain();
  assert.equal((await createReservation(chain, { time: '22:00' })).tableLabel, 'T1');
});

test('an overlap across midnight is refused', async () => {
  const chain = await createTestChain();
  await createReservation(chain, { time: '23:30' });
  await assertRefused(createReservation(chain, { date: '2027-01-09', time: '01:00' }), 'RESERVATION_OVERLAP');
});

test('of two requests at once for one period, one succeeds', async () => {
  const chain = await createTestChain();
  const outcomes = await Promise.allSettled([createReservation(chain), createReservation(chain)]);
  assert.deepEqual(outcomes.map(({ reason }) => reason?.reason ?? 'reserved').sort(), [
    'RESERVATION_OVERLAP',
    'reserved',
  ]);
});

test('a cancelled reservation frees its period', async () => {
  const { chain, key } = await createReservedChain();
  await chain.cashier.execute('cancelReservation', key);
  assert.equal((await createReservation(chain)).tableLabel, 'T1');
});

test('a guest who has arrived keeps the period', async () => {
  const { chain, key } = await createReservedChain();
  await chain.cashier.execute('markReservationAttended', key);
  await assertRefused(createReservation(chain), 'RESERVATION_OVERLAP');
});

test('without a table, the first unreserved one is taken until none is left', async () => {
  const { chain } = await createReservedChain({ tableCount: 2 });
  assert.equal((await createReservation(chain, { tableId: null })).tableLabel, 'T2');
  await assertRefused(createReservation(chain, { tableId: null }), 'NO_TABLE_AVAILABLE');
});

test('without a table, one that is free now is taken before one in use', async () => {
  const chain = await createTestChain({ tableCount: 2 });
  await openTable(chain);
  assert.equal((await createReservation(chain, { tableId: null })).tableLabel, 'T2');
});

test('without a table, one in use is taken when no other is left', async () => {
  const chain = await createTestChain({ tableCount: 1 });
  await openTable(chain);
  assert.equal((await createReservation(chain, { tableId: null })).tableLabel, 'T1');
});

test("a member's reservation takes their name and phone number", async () => {
  const chain = await createTestChain();
  const { reservationId } = await createReservation(chain, { memberId: await createMember(chain), guestName: '' });
  const { guestName, phone } = await chain.documents.get(`reservations/${reservationId}`);
  assert.deepEqual([guestName, phone], ['Chen Yu', MEMBER_PHONE]);
});

const REFUSED_RESERVATIONS = [
  ['in the past', { time: '13:00' }, 'RESERVATION_IN_PAST'],
  ['a year ahead', { date: '2028-01-08' }, 'RESERVATION_TOO_FAR_AHEAD'],
  ['without a guest', { guestName: ' ' }, 'INVALID_INPUT'],
  ['of no length', { minutes: 0 }, 'INVALID_INPUT'],
  ['with a wrong phone number', { phone: '123' }, 'INVALID_PHONE'],
];
for (const [description, fields, reason] of REFUSED_RESERVATIONS) {
  test(`a reservation ${description} is refused`, async () => {
    await assertRefused(createReservation(await createTestChain(), fields), reason);
  });
}

test("another store's table cannot be reserved", async () => {
  const chain = await createTestChain();
  const input = { storeId: chain.otherStoreId, tableId: chain.tableIds[0], date: '2027-01-08', time: '20:00' };
  await assertRefused(
    chain.otherManager.execute('createReservation', { ...input, minutes: 60, guestName: 'Qian' }),
    'NOT_FOUND',
  );
});

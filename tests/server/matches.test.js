import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/billFixtures.js';
import { createMatch, createMembers, MATCH_SLOT } from '../support/bookingFixtures.js';
import { createTestChain } from '../support/createTestChain.js';

/** A slot of two places with one taken, and a second member. */
async function createBookedMatch() {
  const chain = await createTestChain();
  const slotKey = await createMatch(chain);
  const [memberId, otherMemberId] = await createMembers(chain, 2);
  const { bookingId } = await chain.cashier.execute('bookMatch', { ...slotKey, memberId });
  return { chain, slotKey, memberId, otherMemberId, bookingKey: { storeId: chain.storeId, bookingId } };
}

async function getBookedCount(chain, { matchId }) {
  return (await chain.documents.get(`matches/${matchId}`)).slots[0].bookedCount;
}

function getBooking(chain, { bookingId }) {
  return chain.documents.get(`bookings/${bookingId}`);
}

function editMatch(chain, { storeId, matchId }, slots) {
  return chain.manager.execute('saveMatch', { storeId, matchId, name: 'Eight-ball open', slots });
}

test('raced 20 ways, one last place is taken once', async () => {
  const chain = await createTestChain();
  const slotKey = await createMatch(chain, { capacity: 1 });
  const memberIds = await createMembers(chain, 20);
  const outcomes = await Promise.allSettled(
    memberIds.map((memberId) => chain.cashier.execute('bookMatch', { ...slotKey, memberId })),
  );
  const reasons = outcomes.filter(({ status }) => status === 'rejected').map(({ reason }) => reason.reason);
  assert.deepEqual(reasons, Array(19).fill('SLOT_FULL'));
  assert.equal((await chain.documents.list({ path: 'bookings' })).length, 1);
});

test('a member cannot take two places in one slot', async () => {
  const { chain, slotKey, memberId } = await createBookedMatch();
  await assertRefused(chain.cashier.execute('bookMatch', { ...slotKey, memberId }), 'ALREADY_BOOKED');
});

test('cancelling frees the place, once', async () => {
  const { chain, slotKey, bookingKey } = await createBookedMatch();
  await chain.cashier.execute('cancelBooking', bookingKey);
  await assertRefused(chain.cashier.execute('cancelBooking', bookingKey), 'BOOKING_NOT_ACTIVE');
  assert.equal(await getBookedCount(chain, slotKey), 0);
});

test('a member who cancelled can book again', async () => {
  const { chain, slotKey, memberId, bookingKey } = await createBookedMatch();
  await chain.cashier.execute('cancelBooking', bookingKey);
  await chain.cashier.execute('bookMatch', { ...slotKey, memberId });
  assert.equal((await getBooking(chain, bookingKey)).status, 'booked');
});

test('attending keeps the place', async () => {
  const { chain, slotKey, bookingKey } = await createBookedMatch();
  await chain.cashier.execute('setBookingAttendance', { ...bookingKey, hasAttended: true });
  assert.deepEqual(
    [(await getBooking(chain, bookingKey)).status, await getBookedCount(chain, slotKey)],
    ['attended', 1],
  );
});

test('a cancelled booking cannot come back as attended', async () => {
  const { chain, bookingKey } = await createBookedMatch();
  await chain.cashier.execute('cancelBooking', bookingKey);
  await assertRefused(
    chain.cashier.execute('setBookingAttendance', { ...bookingKey, hasAttended: true }),
    'BOOKING_NOT_ACTIVE',
  );
});

test('renaming a match and moving its slot updates the bookings', async () => {
  const { chain, slotKey, bookingKey } = await createBookedMatch();
  await editMatch(chain, slotKey, [{ ...MATCH_SLOT, slotId: slotKey.slotId, time: '20:30' }]);
  const { eventName, slot } = await getBooking(chain, bookingKey);
  assert.deepEqual([eventName, slot], ['Eight-ball open', Date.parse('2027-01-09T20:30:00+08:00')]);
});

test('a capacity below the places taken is refused', async () => {
  const { chain, slotKey, otherMemberId } = await createBookedMatch();
  await chain.cashier.execute('bookMatch', { ...slotKey, memberId: otherMemberId });
  await assertRefused(
    editMatch(chain, slotKey, [{ ...MATCH_SLOT, slotId: slotKey.slotId, capacity: 1 }]),
    'CAPACITY_BELOW_BOOKED',
  );
});

test('a slot with bookings cannot be removed', async () => {
  const { chain, slotKey } = await createBookedMatch();
  await assertRefused(editMatch(chain, slotKey, [{ ...MATCH_SLOT, time: '21:00' }]), 'SLOT_HAS_BOOKINGS');
});

test('a slot in the past is refused', async () => {
  await assertRefused(createMatch(await createTestChain(), { date: '2027-01-07' }), 'SLOT_IN_PAST');
});

test('two slots at one time are invalid input', async () => {
  const { chain, slotKey } = await createBookedMatch();
  await assertRefused(editMatch(chain, slotKey, [MATCH_SLOT, MATCH_SLOT]), 'INVALID_INPUT');
});

test('cancelling a match cancels its bookings and takes no more', async () => {
  const { chain, slotKey, otherMemberId, bookingKey } = await createBookedMatch();
  await chain.manager.execute('cancelMatch', slotKey);
  assert.equal((await getBooking(chain, bookingKey)).status, 'cancelled');
  await assertRefused(chain.cashier.execute('bookMatch', { ...slotKey, memberId: otherMemberId }), 'MATCH_CANCELLED');
});

test('a cashier cannot cancel a match', async () => {
  const { chain, slotKey } = await createBookedMatch();
  await assertRefused(chain.cashier.execute('cancelMatch', slotKey), 'PERMISSION_DENIED');
});

test("another store's manager cannot cancel a booking", async () => {
  const { chain, bookingKey } = await createBookedMatch();
  await assertRefused(
    chain.otherManager.execute('cancelBooking', { ...bookingKey, storeId: chain.otherStoreId }),
    'NOT_FOUND',
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createActor } from '../../dev/server/createActor.js';
import { DAY_MS } from '../../domain/time.js';
import { assertRefused } from '../support/billFixtures.js';
import { createMatch, createReservation } from '../support/bookingFixtures.js';
import { createTestChain } from '../support/createTestChain.js';
import { createMember, MEMBER_PHONE } from '../support/memberFixtures.js';

/** A chain, and `executeAsMember(commandName, input)` for an account that is linked to its one member. */
async function createPortalChain() {
  const chain = await createTestChain();
  const { services, chainId, storeId } = chain;
  const memberId = await createMember(chain);
  const actor = createActor(services, { uid: services.generateId(), token: { phone_number: MEMBER_PHONE } });
  await actor.execute('linkOwnCard', { chainId });
  return {
    chain,
    memberId,
    actor,
    executeAsMember: (name, input) => actor.execute(name, { chainId, storeId, ...input }),
  };
}

test('a member cannot book a slot that has started, but staff can', async () => {
  const { chain, memberId, executeAsMember } = await createPortalChain();
  const slotKey = await createMatch(chain);
  chain.clock.advance(2 * DAY_MS);
  await assertRefused(executeAsMember('bookOwnMatch', slotKey), 'SLOT_STARTED');
  assert.ok((await chain.cashier.execute('bookMatch', { ...slotKey, memberId })).bookingId);
});

test('a member cannot cancel once the slot has started', async () => {
  const { chain, executeAsMember } = await createPortalChain();
  const { bookingId } = await executeAsMember('bookOwnMatch', await createMatch(chain));
  chain.clock.advance(2 * DAY_MS);
  await assertRefused(executeAsMember('cancelOwnBooking', { bookingId }), 'SLOT_STARTED');
});

test('a member with three upcoming reservations cannot make a fourth', async () => {
  const { chain, memberId, executeAsMember } = await createPortalChain();
  for (const date of ['2027-01-09', '2027-01-10', '2027-01-11']) await createReservation(chain, { date, memberId });
  const period = { date: '2027-01-12', time: '20:00', minutes: 60 };
  await assertRefused(executeAsMember('reserveOwnTable', period), 'TOO_MANY_RESERVATIONS');
});

async function createMatchInDeactivatedStore() {
  const portal = await createPortalChain();
  const { owner, storeId } = portal.chain;
  const slotKey = await createMatch(portal.chain);
  await owner.execute('updateStore', {
    storeId,
    name: 'Riverside',
    openHour: 10,
    timezone: 'Asia/Shanghai',
    active: false,
  });
  return { ...portal, slotKey };
}

test('a member does not see the matches of a deactivated store', async () => {
  const { chain, actor } = await createMatchInDeactivatedStore();
  assert.deepEqual((await actor.query('getOwnBookings', { chainId: chain.chainId })).matches, []);
});

test('a member cannot book a match of a deactivated store', async () => {
  const { chain, executeAsMember, slotKey } = await createMatchInDeactivatedStore();
  await assertRefused(executeAsMember('bookOwnMatch', { ...slotKey, storeId: chain.otherStoreId }), 'NOT_FOUND');
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { z } from 'zod';
import { createActor } from '../../dev/server/createActor.js';
import { ACCESS } from '../../domain/permissions.js';
import { dispatchCommand } from '../../server/core/dispatchCommand.js';
import { dispatchQuery } from '../../server/core/dispatchQuery.js';
import { commands, queries } from '../../server/operations.js';
import { createPortalFunctions } from '../../server/portal/createPortalFunctions.js';
import { assertRefused } from '../support/billFixtures.js';
import { createTestChain } from '../support/createTestChain.js';
import { createMemberChain, sellToMember } from '../support/memberChain.js';
import { createMember, issueCoupon, MEMBER_PHONE, topUpMember } from '../support/memberFixtures.js';
import { openTable } from '../support/sessionFixtures.js';

const OTHER_PHONE = '+8613912345678';
const PERIOD = { date: '2027-01-09', time: '19:00', minutes: 120 };

/** An account that has proved `phone`. Its commands and queries name the chain. */
function createGuest({ services, chainId }, phone, auth = { uid: services.generateId(), token: {} }) {
  const actor = createActor(services, { ...auth, token: { ...auth.token, phone_number: phone } });
  return {
    auth: actor.auth,
    execute: (name, input) => actor.execute(name, { chainId, ...input }),
    query: (name, input) => actor.query(name, { chainId, ...input }),
  };
}

async function joinAsGuest(chain, phone, auth) {
  const guest = createGuest(chain, phone, auth);
  return { ...guest, ...(await guest.execute('joinHall', { storeId: chain.storeId, name: 'Zhao Min' })) };
}

async function createLinkedChain(memberOptions) {
  const setup = await createMemberChain(memberOptions);
  const guest = createGuest(setup.chain, MEMBER_PHONE);
  await guest.execute('linkOwnCard');
  return { ...setup, guest };
}

async function saveMatch({ manager, storeId }) {
  const slots = [{ date: PERIOD.date, time: PERIOD.time, capacity: 8 }];
  const { matchId, slotIds } = await manager.execute('saveMatch', { storeId, name: 'Nine-ball open', slots });
  return { matchId, slotId: slotIds[0] };
}

function getHall({ services }, chainId) {
  const rawRequest = { headers: {}, ip: services.generateId() };
  return createPortalFunctions(services).getHall.run({ data: { chainId }, rawRequest });
}

/** The definitions whose access passes `isSelected`, accepting any input so that authorization alone decides. */
function selectDefinitions(definitions, isSelected) {
  return Object.entries(definitions)
    .filter(([, { access }]) => isSelected(access))
    .map(([name, definition]) => [name, { [name]: { ...definition, schema: z.looseObject({}) } }]);
}

async function assertAllRefused({ services, chainId, storeId }, auth, isSelected) {
  const input = { chainId, storeId };
  const selectedCommands = selectDefinitions(commands, isSelected);
  const selectedQueries = selectDefinitions(queries, isSelected);
  assert.ok(selectedCommands.length > 0 && selectedQueries.length > 0);
  for (const [commandName, table] of selectedCommands) {
    const data = { commandName, requestId: services.generateId(), input };
    const promise = dispatchCommand({ services, commands: table }, { auth, data });
    await assert.rejects(promise, { reason: 'PERMISSION_DENIED' }, commandName);
  }
  for (const [queryName, table] of selectedQueries) {
    const promise = dispatchQuery({ services, queries: table }, { auth, data: { queryName, input } });
    await assert.rejects(promise, { reason: 'PERMISSION_DENIED' }, queryName);
  }
}

test("a hall's link reveals only its name and country before sign-in", async () => {
  const chain = await createTestChain();
  assert.deepEqual((await getHall(chain, chain.chainId)).result, { name: 'Corner Pocket', country: 'CN' });
});

test('the link of an unknown hall is not found', async () => {
  await assert.rejects(getHall(await createTestChain(), 'unknown'), { code: 'not-found' });
});

test('a member is refused every staff command and query', async () => {
  const { chain, guest } = await createLinkedChain();
  await assertAllRefused(chain, guest.auth, (access) => access !== ACCESS.member && access !== ACCESS.account);
});

test('an account without a card is refused every member command and query', async () => {
  const { chain } = await createMemberChain();
  await assertAllRefused(chain, createGuest(chain, OTHER_PHONE).auth, (access) => access === ACCESS.member);
});

test("a member is refused another hall's member commands and queries", async () => {
  const [{ guest }, otherChain] = await Promise.all([createLinkedChain(), createTestChain()]);
  await assertAllRefused(otherChain, guest.auth, (access) => access === ACCESS.member);
});

test('joining creates a card for the proven phone number', async () => {
  const guest = await joinAsGuest(await createTestChain(), OTHER_PHONE);
  const { name, phone, balance } = (await guest.query('getMembership')).member;
  assert.deepEqual([name, phone, balance], ['Zhao Min', OTHER_PHONE, '0.00']);
});

test('joining with the number of an existing card opens that card', async () => {
  const { chain, memberId } = await createMemberChain();
  assert.equal((await joinAsGuest(chain, MEMBER_PHONE)).memberId, memberId);
});

test('a PIN chosen on joining guards card payments', async () => {
  const chain = await createTestChain();
  const { memberId } = await createGuest(chain, OTHER_PHONE).execute('joinHall', {
    storeId: chain.storeId,
    name: 'Zhao Min',
    pin: '4321',
  });
  await topUpMember(chain, memberId, { amount: '50' });
  await assertRefused(
    sellToMember(chain, memberId, { amount: '10.00', method: 'member_card', pin: '1111' }),
    'WRONG_PIN',
  );
});

test('an account without a phone number cannot join', async () => {
  await assertRefused(joinAsGuest(await createTestChain(), undefined), 'PHONE_SIGN_IN_NEEDED');
});

test('a phone number in the input opens no card', async () => {
  const { chain } = await createMemberChain();
  await assertRefused(createGuest(chain, OTHER_PHONE).execute('linkOwnCard', { phone: MEMBER_PHONE }), 'NOT_FOUND');
});

test('changing the phone number unlinks the account that proved the old one', async () => {
  const { chain, target, guest } = await createLinkedChain();
  await chain.manager.execute('updateMember', { ...target, name: 'Chen Yu', phone: OTHER_PHONE });
  await assertRefused(guest.query('listOwnCardChanges'), 'PERMISSION_DENIED');
});

test('a staff member can also be a member', async () => {
  const chain = await createTestChain();
  const guest = await joinAsGuest(chain, OTHER_PHONE, chain.cashier.auth);
  await chain.manager.execute('topUpMember', {
    storeId: chain.storeId,
    memberId: guest.memberId,
    amount: '50',
    method: 'cash',
  });
  assert.equal((await guest.query('getMembership')).member.balance, '50.00');
});

test("a member's lists hold nothing of another member, whichever id they ask for", async () => {
  const { chain, guest } = await createLinkedChain();
  const memberId = await createMember(chain, { name: 'Zhao Min', phone: OTHER_PHONE, balance: '80' });
  await issueCoupon(chain, { memberId });
  await sellToMember(chain, memberId, { amount: '20.00' });
  for (const queryName of ['listOwnCardChanges', 'listOwnCoupons', 'listOwnVisits']) {
    assert.deepEqual((await guest.query(queryName, { memberId })).items, [], queryName);
  }
});

test("a member's card changes name no staff member and no reason", async () => {
  const { chain, target, guest } = await createLinkedChain();
  const input = { ...target, direction: 'add', part: 'bonus', amount: '10', reason: 'Keeps complaining' };
  await chain.manager.execute('adjustBalance', input);
  const { items } = await guest.query('listOwnCardChanges');
  assert.equal(items[0].amount, '10.00');
  assert.doesNotMatch(JSON.stringify(items), /Wang|complaining/i);
});

test('a member sees their visits to every store, newest first', async () => {
  const { chain, memberId, guest } = await createLinkedChain();
  await sellToMember(chain, memberId, { amount: '20.00' });
  chain.clock.advance(1000);
  await sellToMember(chain, memberId, { amount: '30.00', storeId: chain.otherStoreId });
  const { items } = await guest.query('listOwnVisits');
  assert.deepEqual(
    items.map((visit) => visit.storeId),
    [chain.otherStoreId, chain.storeId],
  );
});

test('a PIN that the member sets guards card payments', async () => {
  const { chain, memberId, guest } = await createLinkedChain({ balance: '100' });
  await guest.execute('setOwnPin', { pin: '4321' });
  await assertRefused(sellToMember(chain, memberId, { amount: '20.00', method: 'member_card' }), 'PIN_REQUIRED');
});

test('a table in use is not counted as free', async () => {
  const { chain, guest } = await createLinkedChain();
  await openTable(chain);
  const { stores } = await guest.query('listFreeTables');
  const tableCounts = stores.find(({ storeId }) => storeId === chain.storeId);
  assert.deepEqual(tableCounts, { storeId: chain.storeId, tableCount: 4, freeCount: 3 });
});

test('a member books a match and cancels it', async () => {
  const { chain, guest } = await createLinkedChain();
  const countBookings = async () => (await guest.query('getOwnBookings')).bookings.length;
  const { bookingId } = await guest.execute('bookOwnMatch', await saveMatch(chain));
  assert.equal(await countBookings(), 1);
  await guest.execute('cancelOwnBooking', { bookingId });
  assert.equal(await countBookings(), 0);
});

test('a member reserves a table and cancels it', async () => {
  const { chain, guest } = await createLinkedChain();
  const countReservations = async () => (await guest.query('getOwnBookings')).reservations.length;
  const { reservationId } = await guest.execute('reserveOwnTable', { storeId: chain.storeId, ...PERIOD });
  assert.equal(await countReservations(), 1);
  await guest.execute('cancelOwnReservation', { reservationId });
  assert.equal(await countReservations(), 0);
});

async function addSnookerTable({ owner, storeId }) {
  const { tableTypeId } = await owner.execute('saveTableType', { storeId, name: 'Snooker', rateWindows: [] });
  await owner.execute('createTables', { storeId, tableTypeId, prefix: 'S', firstNumber: 1, tableCount: 1, rate: '80' });
  return tableTypeId;
}

test("a member is offered the types of the store's tables", async () => {
  const { chain, guest } = await createLinkedChain();
  const id = await addSnookerTable(chain);
  const { tableTypes } = await guest.query('listReservableTableTypes', { storeId: chain.storeId });
  assert.deepEqual(tableTypes, [{ id, name: 'Snooker' }]);
});

test('a member who chooses a table type gets no table of another', async () => {
  const { chain, guest } = await createLinkedChain();
  const input = { storeId: chain.storeId, tableTypeId: await addSnookerTable(chain), ...PERIOD };
  assert.equal((await guest.execute('reserveOwnTable', input)).tableLabel, 'S1');
  await assertRefused(guest.execute('reserveOwnTable', input), 'NO_TABLE_AVAILABLE');
});

test("a member cannot cancel another member's booking or reservation", async () => {
  const { chain, guest } = await createLinkedChain();
  const otherGuest = await joinAsGuest(chain, OTHER_PHONE);
  const { bookingId } = await otherGuest.execute('bookOwnMatch', await saveMatch(chain));
  const { reservationId } = await otherGuest.execute('reserveOwnTable', { storeId: chain.storeId, ...PERIOD });
  await assertRefused(guest.execute('cancelOwnBooking', { bookingId }), 'NOT_FOUND');
  await assertRefused(guest.execute('cancelOwnReservation', { reservationId }), 'NOT_FOUND');
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { MINUTE_MS } from '../../domain/time.js';
import { createUserStorage } from '../../lib/sync/createUserStorage';
import { createTestChain, TEST_START_TIME } from '../support/app/createTestChain';
import { expectText, pressButton, typeInto } from '../support/app/interactions';
import { renderApp } from '../support/app/renderApp';
import { waitUntilQueueIsEmpty } from '../support/app/waitUntilQueueIsEmpty';
import { createMember } from '../support/memberFixtures';
import { addGoods, openTable } from '../support/sessionFixtures';

async function openTablesTab(chain, options) {
  const app = await renderApp({ chain, actor: chain.cashier, route: '/tables', ...options });
  await screen.findByRole('button', { name: 'T4, Free' });
  return app;
}

async function expectButton(name) {
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
}

async function loadOnlySession(chain) {
  await waitUntilQueueIsEmpty();
  const sessions = await chain.documents.list({ path: 'sessions' });
  expect(sessions).toHaveLength(1);
  return sessions[0];
}

/** Waits until the device has stored an entry whose key contains `keyText` and whose value passes `isExpected`. */
function waitUntilStored(keyText, isExpected = () => true) {
  return waitFor(async () => {
    const key = (await AsyncStorage.getAllKeys()).find((candidate) => candidate.includes(keyText));
    expect(Boolean(key) && isExpected(JSON.parse(await AsyncStorage.getItem(key)))).toBe(true);
  });
}

test('a table opens in two taps', async () => {
  const chain = await createTestChain();
  await openTablesTab(chain);
  await pressButton('T1, Free');
  await pressButton('Start');
  await expectButton(/^T1, In use/);
  expect(await loadOnlySession(chain)).toMatchObject({ tableLabel: 'T1', status: 'open' });
});

test('a table opens with a coach and a package', async () => {
  const chain = await createTestChain();
  await chain.owner.execute('saveCoach', { userId: chain.coach.id, rate: '120', active: true });
  await chain.owner.execute('savePackage', { name: '2 hours', minutes: 120, price: '98' });
  await openTablesTab(chain);
  for (const name of ['T1, Free', /^Coach,/, /^Lin Feng/, /^Package,/, /^2 hours/, 'Start']) await pressButton(name);
  await expectText('2 hours · Lin Feng');
  expect(await loadOnlySession(chain)).toMatchObject({ coachId: chain.coach.id, package: { price: '98.00' } });
});

test('a package near its end raises an alert', async () => {
  const chain = await createTestChain();
  const { packageId } = await chain.owner.execute('savePackage', { name: '1 hour', minutes: 60, price: '50' });
  await openTable(chain, { packageId });
  await chain.clock.advance(52 * MINUTE_MS);
  await openTablesTab(chain);
  await expectText('Package time is nearly up on T1');
});

test('a phone clock that is ten minutes slow does not change the start of a bill', async () => {
  const chain = await createTestChain();
  await openTablesTab(chain, { clock: { ...chain.clock, getTime: () => chain.clock.getTime() - 10 * MINUTE_MS } });
  await pressButton('T1, Free');
  await pressButton('Start');
  await expectButton(/^T1, In use/);
  const { startedAt } = await loadOnlySession(chain);
  expect(startedAt).toBeGreaterThan(TEST_START_TIME - MINUTE_MS);
});

test('removing an older line asks for a reason', async () => {
  const chain = await createTestChain();
  await addGoods(chain, await openTable(chain), { qty: 2 });
  await chain.clock.advance(5 * MINUTE_MS);
  await openTablesTab(chain);
  for (const name of [/^T1, In use/, 'One less Cola', 'Returned unopened', 'Remove']) await pressButton(name);
  await screen.findByLabelText('1 × Cola');
  await waitUntilQueueIsEmpty();
  expect(await chain.documents.list({ path: 'exceptions' })).toMatchObject([{ reason: 'Returned unopened' }]);
});

test('a counter sale is created by its first goods', async () => {
  const chain = await createTestChain();
  await chain.owner.execute('saveGoods', { name: 'Cola', price: '5' });
  await openTablesTab(chain);
  await pressButton('Counter sale');
  await pressButton(/^Add Cola/);
  await pressButton('One more Cola');
  await expectButton('Settle ¥10.00');
  expect(await loadOnlySession(chain)).toMatchObject({ tableId: null, lines: [{ qty: 2 }] });
});

test('a table is freed and reused during an outage', async () => {
  const chain = await createTestChain();
  await openTable(chain);
  const { network } = await openTablesTab(chain);
  await network.goOffline();
  for (const name of [/^T1, In use/, 'More actions', 'Move to the counter']) await pressButton(name);
  await typeInto('Note', 'Mr Huang');
  await pressButton('Move and free T1');
  await expectText('Counter, from T1');
  for (const name of ['Back', 'T1, Free', 'Start']) await pressButton(name);
  await expectButton(/^T1, In use/);
  await network.goOnline();
  await waitUntilQueueIsEmpty();
  await pressButton(/^Held orders,/);
  await expectButton(/^Counter, from T1, Held .* Mr Huang/);
});

/** Leaves the Sync screen showing the refused open and line of a table that another device took meanwhile. */
async function loseTableWhileOffline() {
  const chain = await createTestChain();
  await chain.owner.execute('saveGoods', { name: 'Cola', price: '5' });
  const { network } = await openTablesTab(chain);
  await waitUntilStored('"goods"');
  await waitUntilStored('"categories"');
  await network.goOffline();
  for (const name of ['T1, Free', 'Start', /^T1, In use/, /^Add Cola/]) await pressButton(name);
  await expectText(/2 changes will sync/);
  await openTable(chain, { actor: chain.manager });
  await network.goOnline();
  await pressButton('2 changes need your attention');
  await expectText('T1 already has a bill.');
  return chain;
}

test('refused changes can be discarded', async () => {
  await loseTableWhileOffline();
  await pressButton('Discard');
  await expectText('Discard these 2 changes?');
  await pressButton('Discard');
  await expectText('Nothing is waiting');
});

test('a line on a table that another device opened is moved to that bill', async () => {
  const chain = await loseTableWhileOffline();
  await pressButton('Move to another bill');
  await pressButton('Table T1, Now on the same table');
  await expectText('Nothing is waiting');
  await waitFor(async () => {
    expect(await chain.documents.list({ path: 'sessions' })).toMatchObject([{ lines: [{ name: 'Cola', qty: 1 }] }]);
  });
});

test('a top-up that was in flight when the app was killed shows its outcome after the restart', async () => {
  const chain = await createTestChain();
  const input = { storeId: chain.storeId, memberId: await createMember(chain), amount: '200.00', method: 'cash' };
  const command = { commandName: 'topUpMember', requestId: 'top-up', input, status: 'sending', sequence: 1 };
  await createUserStorage(chain.cashier.id).commands.save(command.requestId, command);
  await openTablesTab(chain);
  await pressButton(/^A payment has been checked/);
  await expectText('It went through, once.');
  await pressButton('Got it');
  await expectText('Nothing is waiting');
  expect(await chain.documents.get(`members/${input.memberId}`)).toMatchObject({ balance: '200.00' });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFakeClock } from '../../dev/fakes/createFakeClock.js';
import { createMemoryStorage } from '../../dev/simulation/startApp.js';
import { DomainError } from '../../domain/errors.js';
import { createSnapshotCache } from '../../lib/sync/createSnapshotCache.js';
import { recoverInterruptedCommands, submitMoneyCommand } from '../../lib/sync/submitMoneyCommand.js';
import { createTestDevice } from '../support/createTestDevice.js';

const SETTLE_COMMAND = { commandName: 'settleSession', requestId: 'settle', input: { sessionId: 's1', pin: '1234' } };

/** `failures` maps a requestId to the reasons with which its attempts fail, in order. */
async function createDevice(testContext, { failures = {}, ...options } = {}) {
  const sentIds = [];
  async function executeCommand({ requestId }) {
    sentIds.push(requestId);
    const reason = failures[requestId]?.shift();
    if (reason) throw new DomainError(reason, `attempt of ${requestId} failed`);
    return { requestId };
  }
  const clock = createFakeClock(1_000_000);
  const device = await createTestDevice(testContext, { clock, executeCommand, store: {}, user: {}, ...options });
  const enqueueCommand = (requestId, { sessionId = 's1', ...fields } = {}) =>
    device.commandQueue.enqueueCommand({ commandName: 'change', requestId, input: { sessionId }, ...fields });
  return { ...device, clock, sentIds, enqueueCommand };
}

test('nothing is sent while offline', async (testContext) => {
  const { enqueueCommand, commandQueue, sentIds } = await createDevice(testContext);
  await enqueueCommand('a');
  await commandQueue.replayCommands();
  assert.deepEqual(sentIds, []);
});

test('commands keep their order across a restart although the clock was set back', async (testContext) => {
  const { enqueueCommand, clock, storage } = await createDevice(testContext);
  await enqueueCommand('b');
  clock.advance(-600_000);
  await enqueueCommand('a');
  const restarted = await createDevice(testContext, { storage });
  await restarted.goOnline();
  assert.deepEqual(restarted.sentIds, ['b', 'a']);
});

for (const reason of ['NETWORK_ERROR', 'TIMEOUT', 'STALE_TOKEN']) {
  test(`after ${reason} a command is retried before any later one`, async (testContext) => {
    const { enqueueCommand, goOnline, sentIds } = await createDevice(testContext, { failures: { a: [reason] } });
    await enqueueCommand('a');
    await enqueueCommand('b');
    await goOnline();
    await goOnline();
    assert.deepEqual(sentIds, ['a', 'a', 'b']);
  });
}

test('a failed replay is retried by a timer', async (testContext) => {
  const setTimeoutMock = testContext.mock.method(globalThis, 'setTimeout', () => {});
  const { enqueueCommand, goOnline, listStatuses } = await createDevice(testContext, { failures: { a: ['TIMEOUT'] } });
  await enqueueCommand('a');
  await goOnline();
  const [runRetry] = setTimeoutMock.mock.calls.at(-1).arguments;
  await runRetry();
  assert.deepEqual(listStatuses(), ['acknowledged']);
});

test('a command that crashes the server three times is listed and the rest continue', async (testContext) => {
  const failures = { a: ['SERVER_ERROR', 'SERVER_ERROR', 'SERVER_ERROR'] };
  const { enqueueCommand, goOnline, listStatuses } = await createDevice(testContext, { failures });
  await enqueueCommand('a');
  await enqueueCommand('b');
  for (let attempt = 0; attempt < 3; attempt += 1) await goOnline();
  assert.deepEqual(listStatuses(), ['rejected', 'acknowledged']);
});

test("a refused opening takes only its own bill's commands with it", async (testContext) => {
  const { enqueueCommand, goOnline, listStatuses } = await createDevice(testContext, {
    failures: { a: ['TABLE_OCCUPIED'] },
  });
  await enqueueCommand('a', { createsSession: true });
  await enqueueCommand('b', { sessionId: 's2' });
  await enqueueCommand('c');
  await goOnline();
  assert.deepEqual(listStatuses(), ['rejected', 'acknowledged', 'rejected']);
});

test('a command that cannot be stored is not shown', async (testContext) => {
  const storage = { ...createMemoryStorage(), save: () => Promise.reject(new Error('storage is full')) };
  const { enqueueCommand, listStatuses } = await createDevice(testContext, { storage });
  await assert.rejects(enqueueCommand('a'), /storage is full/);
  assert.deepEqual(listStatuses(), []);
});

test('a stopped queue sends nothing', async (testContext) => {
  const { enqueueCommand, goOnline, commandQueue, sentIds } = await createDevice(testContext);
  await enqueueCommand('a');
  commandQueue.stop();
  await goOnline();
  assert.deepEqual(sentIds, []);
});

test('a tab does not send a command that another tab discarded', async (testContext) => {
  const firstTab = await createDevice(testContext);
  await firstTab.enqueueCommand('a');
  const secondTab = await createDevice(testContext, { storage: firstTab.storage });
  await firstTab.commandLog.remove('a');
  await secondTab.goOnline();
  assert.deepEqual(secondTab.sentIds, []);
});

test('an update does not restore a command that another tab removed', async (testContext) => {
  const { enqueueCommand, storage, commandLog } = await createDevice(testContext);
  await enqueueCommand('a');
  await storage.remove('a');
  await commandLog.update('a', { status: 'acknowledged' });
  assert.deepEqual(await storage.loadAll(), {});
});

test("a tab sends another tab's earlier command before its own", async (testContext) => {
  const firstTab = await createDevice(testContext);
  const secondTab = await createDevice(testContext, { storage: firstTab.storage });
  await firstTab.enqueueCommand('a');
  secondTab.clock.advance(1000);
  await secondTab.enqueueCommand('b');
  await secondTab.goOnline();
  assert.deepEqual(secondTab.sentIds, ['a', 'b']);
});

test('a money command whose reply was lost is confirmed by the next replay', async (testContext) => {
  const device = await createDevice(testContext, { failures: { settle: ['TIMEOUT'] } });
  await assert.rejects(submitMoneyCommand(device, SETTLE_COMMAND), { reason: 'OUTCOME_UNKNOWN' });
  await device.goOnline();
  assert.deepEqual(device.listStatuses(), ['confirmed']);
});

test("a money command is stored without the member's PIN", async (testContext) => {
  const device = await createDevice(testContext, { failures: { settle: ['TIMEOUT'] } });
  await assert.rejects(submitMoneyCommand(device, SETTLE_COMMAND));
  assert.deepEqual((await device.storage.loadAll()).settle.input, { sessionId: 's1' });
});

test('a refused money command leaves nothing behind', async (testContext) => {
  const device = await createDevice(testContext, { failures: { settle: ['AMOUNT_CHANGED'] } });
  await assert.rejects(submitMoneyCommand(device, SETTLE_COMMAND), { reason: 'AMOUNT_CHANGED' });
  assert.deepEqual(device.listStatuses(), []);
});

test('a money command in flight when the app was killed resolves after the restart', async (testContext) => {
  const { commandLog, storage } = await createDevice(testContext);
  await commandLog.add({ ...SETTLE_COMMAND, status: 'sending' });
  const restarted = await createDevice(testContext, { storage });
  await recoverInterruptedCommands(restarted.commandLog);
  await restarted.goOnline();
  assert.deepEqual(restarted.listStatuses(), ['confirmed']);
});

test('the snapshot cache evicts its oldest entry to stay under 4 MB', async () => {
  const storage = createMemoryStorage();
  const cache = createSnapshotCache(storage, {});
  for (const key of ['a', 'b', 'c']) await cache.set(key, { data: 'x'.repeat(1_500_000), updatedAt: 1 });
  assert.deepEqual(Object.keys(await storage.loadAll()), ['b', 'c']);
});

test('a snapshot that waited for an eviction does not overwrite a newer one', async () => {
  const storage = createMemoryStorage();
  const cache = createSnapshotCache(storage, {});
  const data = 'x'.repeat(1_500_000);
  for (const key of ['a', 'b']) await cache.set(key, { data, updatedAt: 1 });
  await Promise.all([cache.set('c', { data, updatedAt: 2 }), cache.set('c', { data: '', updatedAt: 3 })]);
  assert.equal((await storage.loadAll()).c.updatedAt, 3);
});

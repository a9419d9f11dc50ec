import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../../domain/time.js';
import { projectSessions } from '../../lib/sync/projectSessions.js';
import { moveCommands } from '../../lib/sync/rejectedCommands.js';
import { settleInCash } from '../support/checkoutFixtures.js';
import { createTestChain, TEST_START_TIME } from '../support/createTestChain.js';
import { createTestDevice } from '../support/createTestDevice.js';
import { openTable } from '../support/sessionFixtures.js';

async function createHall(testContext) {
  const chain = await createTestChain();
  const { goodsId } = await chain.owner.execute('saveGoods', { name: 'Cola', price: '5' });
  const [store, cola, ...tables] = await chain.documents.getAll([
    `stores/${chain.storeId}`,
    `goods/${goodsId}`,
    ...chain.tableIds.map((id) => `tables/${id}`),
  ]);
  const createDevice = (user = chain.cashier) =>
    createTestDevice(testContext, {
      clock: chain.clock,
      store,
      user,
      executeCommand: ({ commandName, input, ...options }) => user.execute(commandName, input, options),
    });
  return { chain, cola, tables, createDevice, loadSession: (id) => chain.documents.get(`sessions/${id}`) };
}

test('two colas queued offline and replayed by two events at once are two colas', async (testContext) => {
  const { chain, cola, createDevice, loadSession } = await createHall(testContext);
  const session = await loadSession(await openTable(chain));
  const device = await createDevice();
  await device.commands.addGoodsLine(session, cola);
  await device.commands.addGoodsLine(session, cola);
  await Promise.all([device.goOnline(), device.commandQueue.replayCommands()]);
  assert.deepEqual(
    (await loadSession(session.id)).lines.map(({ qty }) => qty),
    [2],
  );
});

test('a line for a settled bill is listed, and the next table opens at its original time', async (testContext) => {
  const { chain, cola, tables, createDevice, loadSession } = await createHall(testContext);
  const session = await loadSession(await openTable(chain));
  const device = await createDevice();
  await device.commands.addGoodsLine(session, cola);
  const otherSession = await device.commands.openSession(tables[1]);
  chain.clock.advance(20 * MINUTE_MS);
  await settleInCash(chain, session.id);
  await device.goOnline();
  assert.deepEqual(
    device.commandLog.list('rejected').map(({ subject, error }) => [subject, error.reason]),
    [['Cola', 'ALREADY_SETTLED']],
  );
  assert.equal((await loadSession(otherSession.id)).startedAt, TEST_START_TIME);
});

test('two devices that opened one table offline lose no line', async (testContext) => {
  const { chain, cola, tables, createDevice, loadSession } = await createHall(testContext);
  const devices = [await createDevice(), await createDevice(chain.manager)];
  const sessions = [];
  for (const { commands } of devices)
    sessions.push(await commands.addGoodsLine(await commands.openSession(tables[0]), cola));
  for (const device of devices) await device.goOnline();
  await moveCommands(devices[1], devices[1].commandLog.list('rejected'), sessions[0]);
  await devices[1].commandQueue.replayCommands();
  assert.equal((await loadSession(sessions[0].id)).lines[0].qty, 2);
  assert.deepEqual(devices[1].listStatuses(), ['acknowledged']);
});

test('a line that was refused because its bill is settled moves to another bill', async (testContext) => {
  const { chain, cola, createDevice, loadSession } = await createHall(testContext);
  const session = await loadSession(await openTable(chain));
  const device = await createDevice();
  await device.commands.addGoodsLine(session, cola);
  await settleInCash(chain, session.id);
  await device.goOnline();
  const sale = await device.commands.createRetailSession();
  await moveCommands(device, device.commandLog.list('rejected'), sale);
  await device.commandQueue.replayCommands();
  assert.deepEqual(device.listStatuses(), ['acknowledged', 'acknowledged']);
  assert.equal((await loadSession(sale.id)).lines[0].name, 'Cola');
});

test('a coach who is moved to a bill that opened later starts with that bill', async (testContext) => {
  const { chain, tables, createDevice, loadSession } = await createHall(testContext);
  await chain.owner.execute('saveCoach', { userId: chain.coach.id, rate: '120', active: true });
  const coach = await chain.documents.get(`coaches/${chain.coach.id}`);
  const device = await createDevice();
  await device.commands.startCoach(await device.commands.openSession(tables[0]), coach);
  chain.clock.advance(MINUTE_MS);
  const session = await loadSession(await openTable(chain));
  await device.goOnline();
  await moveCommands(device, device.commandLog.list('rejected'), session);
  await device.commandQueue.replayCommands();
  assert.deepEqual(
    (await loadSession(session.id)).lines.map(({ startedAt }) => startedAt),
    [TEST_START_TIME + MINUTE_MS],
  );
});

test('the bill that the device showed offline is the bill that the server stores', async (testContext) => {
  const { chain, cola, tables, createDevice, loadSession } = await createHall(testContext);
  const { commands, commandLog, goOnline } = await createDevice();
  let session = await commands.addGoodsLine(await commands.openSession(tables[0]), cola);
  for (const [commandName, argument] of [
    ['pauseSession'],
    ['resumeSession'],
    ['transferSession', tables[1]],
    ['detachSessionFromTable', 'Mr Huang'],
  ]) {
    chain.clock.advance(7 * MINUTE_MS);
    session = await commands[commandName](session, argument);
  }
  const projectedSessions = projectSessions([], commandLog.list());
  await goOnline();
  assert.deepEqual(projectedSessions, [await loadSession(session.id)]);
});

test('a queue of 500 commands replays completely and in order', async (testContext) => {
  const { chain, cola, tables, createDevice, loadSession } = await createHall(testContext);
  const { commands, commandLog, goOnline } = await createDevice();
  let session = await commands.openSession(tables[0]);
  while (commandLog.list().length < 500) {
    chain.clock.advance(100);
    session = await commands.addGoodsLine(session, cola);
  }
  await goOnline();
  const { appliedRequestIds, lines } = await loadSession(session.id);
  assert.deepEqual(appliedRequestIds, session.appliedRequestIds);
  assert.equal(lines[0].qty, 499);
});

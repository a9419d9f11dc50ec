import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getCloseMarkerPath, getStoreBalancesPath } from '../../domain/paths.js';
import { calculateSessionTotals } from '../../domain/sessions/sessionTotals.js';
import { HOUR_MS, MINUTE_MS } from '../../domain/time.js';
import { runChainTransaction } from '../../server/core/chainDocuments.js';
import { settleInCash } from '../support/checkoutFixtures.js';
import { createTestChain, TEST_DATE, TEST_START_TIME } from '../support/createTestChain.js';
import { addGoods, changeSession, openRetailSession, openTable } from '../support/sessionFixtures.js';

const getMinuteTime = (minuteCount) => TEST_START_TIME + minuteCount * MINUTE_MS;

async function createOpenTable() {
  const chain = await createTestChain();
  const sessionId = await openTable(chain);
  return {
    chain,
    sessionId,
    changeAt(minuteCount, commandName, input) {
      chain.clock.setTime(getMinuteTime(minuteCount));
      return changeSession(chain, sessionId, commandName, input);
    },
    async getAmountDueAt(minuteCount) {
      const session = await chain.documents.get(`sessions/${sessionId}`);
      return calculateSessionTotals(session, getMinuteTime(minuteCount)).amountDue;
    },
    getTableState: async (index = 0) => (await chain.documents.get(`tables/${chain.tableIds[index]}`)).state,
    listExceptions: () => chain.documents.list({ path: 'exceptions' }),
  };
}

async function addCoach(chain) {
  await chain.owner.execute('saveCoach', { userId: chain.coach.id, rate: '120', active: true });
  return { lineId: 'coach-line', coachId: chain.coach.id };
}

test('opening a table puts it in use', async () => {
  const { getTableState } = await createOpenTable();
  assert.equal(await getTableState(), 'in_use');
});

test('two devices opening one table make one session', async () => {
  const chain = await createTestChain();
  const outcomes = await Promise.allSettled([openTable(chain), openTable(chain, { actor: chain.manager })]);
  assert.deepEqual(outcomes.map(({ reason }) => reason?.reason).sort(), ['TABLE_OCCUPIED', undefined]);
  assert.equal((await chain.documents.list({ path: 'sessions' })).length, 1);
});

test('a held table cannot be opened again', async () => {
  const { chain, changeAt } = await createOpenTable();
  await changeAt(10, 'holdSession');
  await assert.rejects(openTable(chain), { reason: 'TABLE_OCCUPIED' });
});

test('a session id cannot be used for a second table', async () => {
  const { chain, sessionId } = await createOpenTable();
  await assert.rejects(openTable(chain, { sessionId, tableId: chain.tableIds[1] }), { reason: 'SESSION_EXISTS' });
});

test('a table of another store cannot be opened', async () => {
  const chain = await createTestChain();
  await assert.rejects(openTable(chain, { actor: chain.otherManager, storeId: chain.otherStoreId }), {
    reason: 'NOT_FOUND',
  });
});

test('a coach may not open a table', async () => {
  const chain = await createTestChain();
  await assert.rejects(openTable(chain, { actor: chain.coach }), { reason: 'PERMISSION_DENIED' });
});

test('a rate in the input is ignored', async () => {
  const chain = await createTestChain();
  const sessionId = await openTable(chain, { rateCentsPerHour: 1 });
  assert.equal((await chain.documents.get(`sessions/${sessionId}`)).rateCentsPerHour, 6000);
});

test('a pause is not billed', async () => {
  const { changeAt, getAmountDueAt } = await createOpenTable();
  await changeAt(10, 'pauseSession');
  await changeAt(15, 'resumeSession');
  assert.equal(await getAmountDueAt(30), '25.00');
});

test('a pause made offline is kept although another device added a line meanwhile', async () => {
  const { chain, sessionId, changeAt, getAmountDueAt } = await createOpenTable();
  chain.clock.setTime(getMinuteTime(12));
  await addGoods(chain, sessionId, { actor: chain.manager, price: '5' });
  await changeAt(14, 'pauseSession', { occurredAt: getMinuteTime(10) });
  assert.equal(await getAmountDueAt(30), '15.00');
});

test('a pause from before another device resumed is refused', async () => {
  const { changeAt } = await createOpenTable();
  await changeAt(10, 'pauseSession');
  await changeAt(15, 'resumeSession');
  await assert.rejects(changeAt(16, 'pauseSession', { occurredAt: getMinuteTime(12) }), { reason: 'TIMER_CONFLICT' });
});

test('an opening from before the table was freed is refused', async () => {
  const { chain, changeAt } = await createOpenTable();
  await changeAt(20, 'detachSessionFromTable');
  await assert.rejects(openTable(chain, { occurredAt: getMinuteTime(19) }), { reason: 'TIMER_CONFLICT' });
});

test('a table that was freed and reused offline keeps both times', async () => {
  const { chain, changeAt, getAmountDueAt } = await createOpenTable();
  await changeAt(60, 'detachSessionFromTable', { occurredAt: getMinuteTime(20), note: 'Mr Huang' });
  const nextId = await openTable(chain, { occurredAt: getMinuteTime(21) });
  assert.equal(await getAmountDueAt(90), '20.00');
  assert.equal((await chain.documents.get(`sessions/${nextId}`)).startedAt, getMinuteTime(21));
});

test('occurredAt ten minutes ahead is refused', async () => {
  const chain = await createTestChain();
  await assert.rejects(openTable(chain, { occurredAt: getMinuteTime(10) }), { reason: 'OCCURRED_IN_FUTURE' });
});

test('occurredAt older than 72 hours is refused', async () => {
  const chain = await createTestChain();
  await assert.rejects(openTable(chain, { occurredAt: TEST_START_TIME - 73 * HOUR_MS }), {
    reason: 'OCCURRED_TOO_LONG_AGO',
  });
});

test("the store's held total follows a line added to a held bill", async () => {
  const { chain, sessionId, changeAt } = await createOpenTable();
  await changeAt(30, 'holdSession');
  await addGoods(chain, sessionId, { price: '15' });
  const { heldCount, heldCents } = await chain.documents.get(getStoreBalancesPath(chain.storeId));
  assert.deepEqual({ heldCount, heldCents }, { heldCount: 1, heldCents: 4500 });
});

test("a transfer frees the table and bills the new table's rate from then on", async () => {
  const { chain, changeAt, getAmountDueAt, getTableState } = await createOpenTable();
  const tableId = chain.tableIds[1];
  await chain.owner.execute('updateTable', { storeId: chain.storeId, tableId, label: 'T2', rate: '120', active: true });
  await changeAt(30, 'transferSession', { tableId });
  assert.deepEqual([await getTableState(0), await getTableState(1)], ['free', 'in_use']);
  assert.equal(await getAmountDueAt(60), '90.00');
});

test('a transfer to an occupied table is refused', async () => {
  const { chain, changeAt } = await createOpenTable();
  const tableId = chain.tableIds[1];
  await openTable(chain, { tableId });
  await assert.rejects(changeAt(5, 'transferSession', { tableId }), { reason: 'TABLE_OCCUPIED' });
});

test('a bill at the counter cannot be resumed without a table', async () => {
  const { changeAt } = await createOpenTable();
  await changeAt(10, 'detachSessionFromTable');
  await assert.rejects(changeAt(11, 'resumeSession'), { reason: 'NOT_ON_TABLE' });
});

test('a counter sale has no timer to pause', async () => {
  const chain = await createTestChain();
  await assert.rejects(changeSession(chain, await openRetailSession(chain), 'pauseSession'), {
    reason: 'NOT_ON_TABLE',
  });
});

test('a coach is billed between start and stop, less pauses', async () => {
  const { chain, changeAt, getAmountDueAt } = await createOpenTable();
  await changeAt(10, 'startCoach', await addCoach(chain));
  await changeAt(20, 'pauseSession');
  await changeAt(25, 'resumeSession');
  await changeAt(30, 'stopCoach', { lineId: 'coach-line' });
  assert.equal(await getAmountDueAt(65), '90.00');
});

test('a coach serves one table at a time', async () => {
  const { chain, changeAt } = await createOpenTable();
  await changeAt(0, 'startCoach', await addCoach(chain));
  await assert.rejects(openTable(chain, { tableId: chain.tableIds[1], coachId: chain.coach.id }), {
    reason: 'COACH_BUSY',
  });
});

test('moving a bill to the counter frees its coach', async () => {
  const { chain, changeAt } = await createOpenTable();
  await changeAt(0, 'startCoach', await addCoach(chain));
  await changeAt(10, 'detachSessionFromTable');
  assert.equal(await chain.documents.get(`coachAssignments/${chain.coach.id}`), null);
});

test('a user who is not a coach cannot be started as one', async () => {
  const { chain, changeAt } = await createOpenTable();
  await assert.rejects(changeAt(0, 'startCoach', { lineId: 'a', coachId: chain.manager.id }), {
    reason: 'COACH_UNAVAILABLE',
  });
});

test('a pause of over 30 minutes is recorded for the daily close', async () => {
  const { changeAt, listExceptions } = await createOpenTable();
  await changeAt(10, 'pauseSession');
  await changeAt(41, 'resumeSession');
  const [{ kind, minutes, subject }] = await listExceptions();
  assert.deepEqual({ kind, minutes, subject }, { kind: 'long_pause', minutes: 31, subject: 'T1' });
});

test('a timer command that arrives over five minutes late is recorded for the daily close', async () => {
  const { changeAt, listExceptions } = await createOpenTable();
  await changeAt(20, 'pauseSession', { occurredAt: getMinuteTime(10) });
  const [{ kind, minutes }] = await listExceptions();
  assert.deepEqual({ kind, minutes }, { kind: 'late_timer', minutes: 10 });
});

test('a settled bill refuses a new line', async () => {
  const { chain, sessionId } = await createOpenTable();
  chain.clock.advance(MINUTE_MS);
  await settleInCash(chain, sessionId);
  await assert.rejects(addGoods(chain, sessionId), { reason: 'ALREADY_SETTLED' });
});

test('a settled bill of a closed date refuses a new line with DAY_CLOSED', async () => {
  const { chain, sessionId } = await createOpenTable();
  chain.clock.advance(MINUTE_MS);
  await settleInCash(chain, sessionId);
  await runChainTransaction(chain.services.firestore, chain.chainId, async (documents) => {
    documents.set(getCloseMarkerPath(chain.storeId, TEST_DATE), { date: TEST_DATE });
  });
  await assert.rejects(addGoods(chain, sessionId), { reason: 'DAY_CLOSED' });
});

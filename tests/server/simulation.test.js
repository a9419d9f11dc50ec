import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { getIsolatedServices } from '../../dev/server/emulatorServices.js';
import { listViolations } from '../../dev/simulation/checks/index.js';
import { runSimulation } from '../../dev/simulation/runSimulation.js';

const OPTIONS = { seed: 1, concurrency: 1 };

let run;

before(async () => {
  run = await runSimulation(getIsolatedServices(), { ...OPTIONS, commandCount: 300 });
});

test('a short run with faults ends without a violation', () => {
  assert.deepEqual(listViolations(run), []);
});

test('the short run meets each main kind of fault', () => {
  const faultNames = ['lostRequest', 'lostReply', 'repeat', 'killedBeforeReply', 'restart', 'offlineSpell'];
  assert.deepEqual(
    faultNames.filter((faultName) => !run.journal.faultCounts[faultName]),
    [],
  );
});

test('a server that forgets request ids is caught applying commands twice', async () => {
  const brokenRun = await runSimulation(getIsolatedServices(), { ...OPTIONS, commandCount: 100, isReplayBroken: true });
  assert.match(listViolations(brokenRun).join('\n'), /units of goods on session/);
});

const CORRUPTIONS = [
  ['an acknowledged command that left no trace', /outcome shown/, (state) => (state.auditLog = [])],
  ['a missing payment', /payment records of session/, (state) => state.payments.pop()],
  ['a balance without its CardChange', /sum of cardChanges/, (state) => (state.members[0].balance = '999999.00')],
  ['a level without its move', /against its moves/, (state) => (state.stockLevels[0].qty += 1)],
  ['a voucher redeemed by no bill', /bills paid by/, (state) => state.vouchers.push({ id: 'v', status: 'redeemed' })],
  ['a coupon used by no bill', /bills reduced by/, (state) => state.coupons.push({ id: 'c', used: true })],
  [
    'a missing summary',
    /revenueCents of summary/,
    (state) => state.stores.forEach((store) => (store.dailySummaries = [])),
  ],
  [
    'a second session on a table',
    /unsettled sessions of table/,
    (state) => state.sessions.push({ id: 's', status: 'open', tableId: state.tables[0].id, lines: [] }),
  ],
];

for (const [description, expectedViolation, corruptState] of CORRUPTIONS) {
  test(`the checks notice ${description}`, () => {
    const state = structuredClone(run.state);
    corruptState(state);
    assert.match(listViolations({ ...run, state }).join('\n'), expectedViolation);
  });
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { applySessionCommand } from '../../domain/sessions/applySessionCommand.js';
import { getLastChargeAt, getPackageMinutesLeft } from '../../domain/sessions/sessionClock.js';
import { MAX_SESSION_LINES } from '../../domain/sessions/sessionLines.js';
import { calculateSessionTotals } from '../../domain/sessions/sessionTotals.js';
import { MINUTE_MS } from '../../domain/time.js';
import { listRedundantCommands, projectSessions, SNAPSHOT_LAG_MS } from '../../lib/sync/projectSessions.js';
import { listMovableCommands } from '../../lib/sync/rejectedCommands.js';
import { assertProperty } from '../support/assertProperty.js';

const START_TIME = Date.parse('2027-01-08T14:00:00+08:00');
const RECORDS = {
  store: { id: 'store', timezone: 'Asia/Shanghai' },
  openedBy: { id: 'user', name: 'Li Na' },
  table: { id: 'table', label: 'T1', active: true, rateCentsPerHour: 6000, rateWindows: [] },
  goods: { id: 'cola', name: 'Cola', price: '5.00', memberPrice: null, priceHistory: [] },
};
const COACH = { id: 'coach', name: 'Lin Feng', rateCentsPerHour: 12000 };
let requestCount = 0;

function buildCommand(commandName, { elapsedMs = 0, records, ...input } = {}) {
  requestCount += 1;
  return {
    commandName,
    requestId: `request-${requestCount}`,
    input: { sessionId: 'session', occurredAt: START_TIME + elapsedMs, lineId: 'line', qty: 1, ...input },
    records: { ...RECORDS, ...records },
  };
}

function applyCommands(...commands) {
  return [buildCommand('openSession'), ...commands].reduce(applySessionCommand, null);
}

test('adding one more does not make the older units removable without a reason', () => {
  const elapsedMs = 10 * MINUTE_MS;
  const session = applyCommands(
    buildCommand('addGoodsLine', { qty: 2 }),
    buildCommand('addGoodsLine', { elapsedMs }),
    buildCommand('removeGoodsLine', { elapsedMs }),
  );
  assert.throws(() => applySessionCommand(session, buildCommand('removeGoodsLine', { elapsedMs })), {
    reason: 'REMOVAL_REASON_REQUIRED',
  });
});

test('added goods never join a gift line', () => {
  const session = applyCommands(buildCommand('addGoodsLine'));
  const giftedSession = { ...session, lines: [{ ...session.lines[0], giftReason: 'Birthday' }] };
  const nextSession = applySessionCommand(giftedSession, buildCommand('addGoodsLine'));
  assert.equal(calculateSessionTotals(nextSession, START_TIME).amountDue, '5.00');
});

test('a bill refuses a line past its limit', () => {
  const commands = Array.from({ length: MAX_SESSION_LINES + 1 }, (_, index) =>
    buildCommand('addGoodsLine', { lineId: `line-${index}` }),
  );
  assert.throws(() => applyCommands(...commands), { reason: 'TOO_MANY_LINES' });
});

test("removing a member removes that member's coupon", () => {
  const session = { ...applyCommands(), memberId: 'member', coupon: { id: 'coupon', memberId: 'member' } };
  assert.equal(applySessionCommand(session, buildCommand('setSessionMember')).coupon, null);
});

test('the time of a reversed bill cannot be resumed', () => {
  const session = { ...applyCommands(buildCommand('holdSession')), businessDate: '2027-01-08' };
  assert.throws(() => applySessionCommand(session, buildCommand('resumeSession')), { reason: 'TIME_FINAL' });
});

test('a package counts down played time only', () => {
  const session = applyCommands(
    buildCommand('setSessionPackage', { records: { sessionPackage: { minutes: 60, price: '50.00' } } }),
    buildCommand('pauseSession', { elapsedMs: 52 * MINUTE_MS }),
  );
  assert.equal(getPackageMinutesLeft(session, START_TIME + 90 * MINUTE_MS), 8);
});

test('the totals at getLastChargeAt equal the totals now, after any timer commands', () => {
  const stepArbitrary = fc.record({
    commandName: fc.constantFrom('pauseSession', 'resumeSession', 'holdSession', 'startCoach', 'stopCoach'),
    lineId: fc.constantFrom('first', 'second'),
    delayMs: fc.integer({ min: 0, max: 3 * MINUTE_MS }),
  });
  assertProperty(fc.array(stepArbitrary, { maxLength: 12 }), fc.nat(3 * MINUTE_MS), (steps, lastDelayMs) => {
    let elapsedMs = 0;
    const commands = steps.map(({ commandName, lineId, delayMs }) => {
      elapsedMs += delayMs;
      return buildCommand(commandName, { lineId, elapsedMs, records: { coach: COACH } });
    });
    const [session] = projectSessions([applyCommands()], commands);
    const now = START_TIME + elapsedMs + lastDelayMs;
    assert.deepEqual(
      calculateSessionTotals(session, getLastChargeAt(session, now)),
      calculateSessionTotals(session, now),
    );
  });
});

test('a command that the snapshot includes is not shown twice', () => {
  const command = buildCommand('addGoodsLine');
  assert.equal(projectSessions([applyCommands(command)], [command])[0].lines[0].qty, 1);
});

test('a queued line does not bring back a bill that was settled', () => {
  assert.deepEqual(projectSessions([], [buildCommand('addGoodsLine')]), []);
});

test("a bill with queued commands keeps its identity when another bill's queue grows", () => {
  const sessions = [applyCommands()];
  const commands = [buildCommand('addGoodsLine')];
  const [session] = projectSessions(sessions, commands);
  const otherCommand = buildCommand('createRetailSession', { sessionId: 'other' });
  assert.equal(projectSessions(sessions, [...commands, otherCommand])[0], session);
});

test('an acknowledged command is kept until the snapshot includes it', () => {
  const command = { ...buildCommand('addGoodsLine'), status: 'acknowledged', answeredAt: 0 };
  assert.deepEqual(listRedundantCommands([applyCommands()], [command], 2 * SNAPSHOT_LAG_MS), []);
  assert.deepEqual(listRedundantCommands([applyCommands(command)], [command], 0), [command]);
});

test('an acknowledged opening whose bill never appears is pruned once the listener cannot be lagging', () => {
  const command = { ...buildCommand('openSession'), status: 'acknowledged', answeredAt: 0 };
  assert.deepEqual(listRedundantCommands([], [command], SNAPSHOT_LAG_MS - 1), []);
  assert.deepEqual(listRedundantCommands([], [command], SNAPSHOT_LAG_MS), [command]);
});

test('a refused removal moves to another bill only with the addition that it undoes', () => {
  const addition = buildCommand('addGoodsLine');
  const removal = buildCommand('removeGoodsLine');
  const otherRemoval = buildCommand('removeGoodsLine', { lineId: 'older' });
  assert.deepEqual(listMovableCommands([otherRemoval, addition, removal]), [addition, removal]);
});

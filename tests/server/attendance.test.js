import assert from 'node:assert/strict';
import { test } from 'node:test';
import { queryPunches } from '../../domain/queries/attendance.js';
import { loadShifts } from '../../server/attendance/punches.js';
import { decideRequest } from '../support/approvalFixtures.js';
import { recordPunchAt, recordShift, requestCorrection, requestLeaveDates } from '../support/attendanceFixtures.js';
import { assertRefused } from '../support/billFixtures.js';
import { createTestChain, TEST_START_TIME } from '../support/createTestChain.js';
import { getHallTime, setHallTime } from '../support/hallTime.js';

function listPunches(chain) {
  return chain.documents.list(queryPunches({ userId: chain.coach.id }));
}

async function listShifts(chain) {
  const context = { documents: chain.documents, now: chain.clock.getTime() };
  const shifts = await loadShifts(context, { startDate: '2027-01-01', endDate: '2027-01-31' });
  return shifts.map(({ date, status, minutes }) => [date, status, minutes]);
}

/** A chain whose coach clocked in on 8 January and, twelve days later, has not clocked out. */
async function createMissedClockOut() {
  const chain = await createTestChain();
  await recordPunchAt(chain, 'in', '2027-01-08 14:00');
  setHallTime(chain, '2027-01-20 12:00');
  const [punch] = await listPunches(chain);
  return { chain, input: { punchId: punch.id, reason: 'Checked the rota' } };
}

test('a punch takes the server time, whatever the input says', async () => {
  const chain = await createTestChain();
  await chain.coach.execute('recordPunch', { storeId: chain.storeId, type: 'in', at: 0 });
  const [punch] = await listPunches(chain);
  assert.deepEqual([punch.at, punch.source], [TEST_START_TIME, 'clock']);
});

test('two simultaneous clock-ins record one punch', async () => {
  const chain = await createTestChain();
  const clockIn = () => chain.coach.execute('recordPunch', { storeId: chain.storeId, type: 'in' });
  const outcomes = await Promise.allSettled([clockIn(), clockIn()]);
  assert.equal(outcomes.find(({ status }) => status === 'rejected').reason.reason, 'ALREADY_CLOCKED_IN');
  assert.equal((await listPunches(chain)).length, 1);
});

test('clocking out needs a running shift', async () => {
  await assertRefused(recordPunchAt(await createTestChain(), 'out', '2027-01-08 15:00'), 'NOT_CLOCKED_IN');
});

test('nobody clocks in at a store that is not theirs', async () => {
  const chain = await createTestChain();
  const input = { storeId: chain.otherStoreId, type: 'in' };
  await assertRefused(chain.coach.execute('recordPunch', input), 'PERMISSION_DENIED');
});

test('a shift across midnight and the start of the next business day belongs to its first date', async () => {
  const chain = await createTestChain();
  await recordShift(chain, '2027-01-08 23:00', '2027-01-09 10:30');
  assert.deepEqual(await listShifts(chain), [['2027-01-08', 'complete', 690]]);
});

test('a forgotten clock-out does not stop the next shift', async () => {
  const chain = await createTestChain();
  await recordPunchAt(chain, 'in', '2027-01-08 14:00');
  await recordShift(chain, '2027-01-09 12:00', '2027-01-09 20:00');
  assert.deepEqual(await listShifts(chain), [
    ['2027-01-08', 'missing_out', 0],
    ['2027-01-09', 'complete', 480],
  ]);
});

test('a clock-out belongs to the store where the shift began', async () => {
  const chain = await createTestChain();
  await recordPunchAt(chain, 'in', '2027-01-08 14:00', chain.owner);
  await chain.owner.execute('recordPunch', { storeId: chain.otherStoreId, type: 'out' });
  assert.equal((await chain.documents.list(queryPunches({ storeId: chain.storeId }))).length, 2);
});

test('a correction creates its punch only when approved', async () => {
  const chain = await createTestChain();
  const request = await requestCorrection(chain, 'in', '2027-01-07 15:00');
  assert.deepEqual(await listPunches(chain), []);
  await decideRequest(chain, request);
  const [punch] = await listPunches(chain);
  assert.deepEqual([punch.at, punch.source], [getHallTime('2027-01-07 15:00'), 'correction']);
});

test('a rejected correction creates no punch', async () => {
  const chain = await createTestChain();
  await decideRequest(chain, await requestCorrection(chain, 'in', '2027-01-07 15:00'), 'rejected');
  assert.deepEqual(await listPunches(chain), []);
});

test('a correction older than 7 × 24 hours is refused', async () => {
  await assertRefused(requestCorrection(await createTestChain(), 'in', '2027-01-01 13:59'), 'CORRECTION_TOO_OLD');
});

test('a correction for the future is refused', async () => {
  await assertRefused(requestCorrection(await createTestChain(), 'in', '2027-01-08 14:01'), 'PUNCH_IN_FUTURE');
});

test('a correction submitted in time can be approved after the 7 days', async () => {
  const chain = await createTestChain();
  const request = await requestCorrection(chain, 'in', '2027-01-01 14:00');
  setHallTime(chain, '2027-01-12 14:00');
  await decideRequest(chain, request);
  assert.equal((await listPunches(chain)).length, 1);
});

test('the same correction cannot be requested twice', async () => {
  const chain = await createTestChain();
  await requestCorrection(chain, 'in', '2027-01-07 15:00');
  await assertRefused(requestCorrection(chain, 'in', '2027-01-07 15:00'), 'PUNCH_EXISTS');
});

test('an approved correction replaces the punch that it names', async () => {
  const chain = await createTestChain();
  await recordShift(chain, '2027-01-08 16:00', '2027-01-08 22:00');
  const replacesPunchId = (await listPunches(chain)).find((punch) => punch.type === 'in').id;
  await decideRequest(chain, await requestCorrection(chain, 'in', '2027-01-08 14:00', { replacesPunchId }));
  assert.deepEqual(await listShifts(chain), [['2027-01-08', 'complete', 480]]);
});

test("a correction cannot replace someone else's punch", async () => {
  const chain = await createTestChain();
  await recordPunchAt(chain, 'in', '2027-01-08 16:00');
  const [{ id: replacesPunchId }] = await listPunches(chain);
  const options = { actor: chain.cashier, replacesPunchId };
  await assertRefused(requestCorrection(chain, 'in', '2027-01-08 14:00', options), 'NOT_FOUND');
});

test('a manager cannot approve their own correction', async () => {
  const chain = await createTestChain();
  const request = await requestCorrection(chain, 'in', '2027-01-07 15:00', { actor: chain.manager });
  await assertRefused(decideRequest(chain, request), 'OWN_REQUEST');
});

test('a leave that overlaps a pending one is refused with the first shared date', async () => {
  const chain = await createTestChain();
  await requestLeaveDates(chain, '2027-01-12', '2027-01-14');
  await assert.rejects(requestLeaveDates(chain, '2027-01-10', '2027-01-20'), {
    reason: 'LEAVE_OVERLAP',
    values: { field: 'startDate', date: '2027-01-12' },
  });
});

test('a leave that overlaps an approved one is refused', async () => {
  const chain = await createTestChain();
  await decideRequest(chain, await requestLeaveDates(chain, '2027-01-12', '2027-01-14'));
  await assertRefused(requestLeaveDates(chain, '2027-01-14', '2027-01-14'), 'LEAVE_OVERLAP');
});

test('the dates of a rejected leave can be requested again', async () => {
  const chain = await createTestChain();
  await decideRequest(chain, await requestLeaveDates(chain, '2027-01-12', '2027-01-14'), 'rejected');
  const { requestId } = await requestLeaveDates(chain, '2027-01-12', '2027-01-14');
  assert.equal((await chain.documents.get(`requests/${requestId}`)).status, 'pending');
});

test('a leave cannot start more than a month ago', async () => {
  await assertRefused(requestLeaveDates(await createTestChain(), '2026-12-01', '2026-12-02'), 'LEAVE_OUT_OF_RANGE');
});

test('the team view shows who is in, who is on leave and who missed a punch', async () => {
  const chain = await createTestChain();
  await recordPunchAt(chain, 'in', '2027-01-08 14:00');
  await decideRequest(chain, await requestLeaveDates(chain, '2027-01-09', '2027-01-10'));
  await recordPunchAt(chain, 'in', '2027-01-09 12:00', chain.cashier);
  const { members, missedShifts } = await chain.manager.query('getTeamAttendance', { storeId: chain.storeId });
  assert.deepEqual(
    members.map(({ name, runningShift, leaveEndDate }) => [name, runningShift !== null, leaveEndDate]),
    [
      ['Li Na', true, null],
      ['Lin Feng', false, '2027-01-10'],
      ['Wang Jing', false, null],
    ],
  );
  assert.deepEqual(
    missedShifts.map(({ userName, date }) => [userName, date]),
    [['Lin Feng', '2027-01-08']],
  );
});

test("neither a cashier nor another store's manager sees the team view", async () => {
  const chain = await createTestChain();
  for (const actor of [chain.cashier, chain.otherManager]) {
    await assertRefused(actor.query('getTeamAttendance', { storeId: chain.storeId }), 'PERMISSION_DENIED');
  }
});

test('payroll completes a shift that is too old for a correction', async () => {
  const { chain, input } = await createMissedClockOut();
  await chain.owner.execute('completeShift', { ...input, date: '2027-01-09', time: '01:00' });
  assert.deepEqual(await listShifts(chain), [['2027-01-08', 'complete', 660]]);
});

test('a time that does not pair with the punch is refused', async () => {
  const { chain, input } = await createMissedClockOut();
  const command = chain.owner.execute('completeShift', { ...input, date: '2027-01-08', time: '01:00' });
  await assertRefused(command, 'PUNCH_DOES_NOT_PAIR');
});

test('a dismissed punch forms no shift', async () => {
  const { chain, input } = await createMissedClockOut();
  await chain.owner.execute('dismissPunch', input);
  assert.deepEqual(await listShifts(chain), []);
});

test('a paired punch cannot be dismissed', async () => {
  const { chain, input } = await createMissedClockOut();
  await chain.owner.execute('completeShift', { ...input, date: '2027-01-08', time: '22:00' });
  await assertRefused(chain.owner.execute('dismissPunch', input), 'PUNCH_ALREADY_CORRECTED');
});

test('a manager cannot dismiss a punch', async () => {
  const { chain, input } = await createMissedClockOut();
  await assertRefused(chain.manager.execute('dismissPunch', input), 'PERMISSION_DENIED');
});

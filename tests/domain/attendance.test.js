import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertCorrectable, listSharedDates } from '../../domain/attendance/requestRules.js';
import { requestLeaveSchema } from '../../domain/attendance/schemas.js';
import {
  countCorrectedShiftMinutes,
  countShiftMinutes,
  getPairingDate,
  pairPunches,
} from '../../domain/attendance/shifts.js';
import { validateInput } from '../../domain/schemas.js';
import { DAY_MS, HOUR_MS } from '../../domain/time.js';
import { assertProperty } from '../support/assertProperty.js';

function buildPunch(type, hour, userId = 'a') {
  return { id: `${userId}${type}${hour}`, userId, type, at: hour * HOUR_MS, businessDate: '2027-01-08' };
}

function listStatuses(punches, nowHour = 100) {
  return pairPunches(punches, nowHour * HOUR_MS).map((shift) => shift.status);
}

function listLeaveReasons(startDate, endDate) {
  const input = { storeId: 's', startDate, endDate, isPaid: true, reason: 'Family' };
  return validateInput(requestLeaveSchema, input).issues.map((issue) => issue.reason);
}

test('a clock-in and the next clock-out form a shift, in whatever order they are given', () => {
  const [shift] = pairPunches([buildPunch('out', 9), buildPunch('in', 1)], DAY_MS);
  assert.deepEqual([shift.status, shift.minutes], ['complete', 480]);
});

test('a clock-in followed by another misses its clock-out', () => {
  assert.deepEqual(listStatuses([buildPunch('in', 0), buildPunch('in', 20), buildPunch('out', 23)]), [
    'missing_out',
    'complete',
  ]);
});

test('punches more than 24 hours apart do not pair', () => {
  assert.deepEqual(listStatuses([buildPunch('in', 0), buildPunch('out', 25)]), ['missing_out', 'missing_in']);
});

test('a last clock-in runs for 16 hours and then counts as missed', () => {
  assert.deepEqual(listStatuses([buildPunch('in', 0)], 15.9), ['running']);
  assert.deepEqual(listStatuses([buildPunch('in', 0)], 16), ['missing_out']);
});

test("one user's clock-out never ends another's shift", () => {
  assert.deepEqual(listStatuses([buildPunch('in', 0), buildPunch('out', 8, 'b')]), ['missing_out', 'missing_in']);
});

test('every punch belongs to exactly one shift', () => {
  const punchArbitrary = fc.tuple(fc.constantFrom('in', 'out'), fc.nat(200), fc.constantFrom('a', 'b'));
  assertProperty(fc.uniqueArray(punchArbitrary, { selector: String }), (rows) => {
    const punches = rows.map((row) => buildPunch(...row));
    const pairedIds = pairPunches(punches, 200 * HOUR_MS).flatMap(({ clockIn, clockOut }) =>
      [clockIn, clockOut].filter(Boolean).map((punch) => punch.id),
    );
    assert.deepEqual(pairedIds.sort(), punches.map((punch) => punch.id).sort());
  });
});

test("a shift's minutes are the difference of its displayed times", () => {
  assert.equal(countShiftMinutes(Date.parse('2027-01-08T10:00:59Z'), Date.parse('2027-01-08T18:00:01Z')), 480);
});

test('a correction is allowed for exactly 7 × 24 hours', () => {
  assert.doesNotThrow(() => assertCorrectable(0, 7 * DAY_MS));
  assert.throws(() => assertCorrectable(0, 7 * DAY_MS + 1), { reason: 'CORRECTION_TOO_OLD' });
});

test('ranges that touch share that date, and adjacent ones share none', () => {
  const range = { startDate: '2027-01-08', endDate: '2027-01-10' };
  assert.deepEqual(listSharedDates(range, { startDate: '2027-01-10', endDate: '2027-01-12' }), ['2027-01-10']);
  assert.deepEqual(listSharedDates(range, { startDate: '2027-01-11', endDate: '2027-01-12' }), []);
});

test('a leave cannot end before it starts', () => {
  assert.deepEqual(listLeaveReasons('2027-01-10', '2027-01-09'), ['LEAVE_ENDS_BEFORE_START']);
});

test('a leave cannot exceed 180 days', () => {
  assert.deepEqual(listLeaveReasons('2027-01-01', '2027-06-29'), []);
  assert.deepEqual(listLeaveReasons('2027-01-01', '2027-06-30'), ['LEAVE_TOO_LONG']);
});

for (const [type, time, expectedDate] of [
  ['in', '23:00', '2027-01-08'],
  ['in', '02:00', '2027-01-09'],
  ['out', '09:00', '2027-01-08'],
  ['out', '22:00', '2027-01-07'],
]) {
  test(`${time} pairs with a clock-${type} at 18:00 on 8 January on ${expectedDate}`, () => {
    const punch = { type, at: Date.parse('2027-01-08T18:00:00+08:00') };
    assert.equal(getPairingDate({ punch, time, timezone: 'Asia/Shanghai' }), expectedDate);
  });
}

test('a correction that replaces a clock-out gives the length of the new shift', () => {
  const dayPunches = [buildPunch('in', 1), buildPunch('out', 2)].map(({ id, type, at }) => ({ id, type, at }));
  const correction = { type: 'out', at: 9 * HOUR_MS, replacedPunch: dayPunches[1], dayPunches };
  assert.equal(countCorrectedShiftMinutes(correction), 480);
});

test('a correction with no punch to pair with gives no shift length', () => {
  assert.equal(countCorrectedShiftMinutes({ type: 'out', at: HOUR_MS, replacedPunch: null, dayPunches: [] }), null);
});

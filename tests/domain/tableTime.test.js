import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { calculateTableFee } from '../../domain/sessions/tableFee.js';
import { doWindowsOverlap } from '../../domain/tables/rateWindows.js';
import { addDays, getBusinessDate, getStoreDateStart, HOUR_MS, MINUTE_MS } from '../../domain/time.js';
import { assertProperty } from '../support/assertProperty.js';

const START = Date.parse('2027-01-08T17:00:00+08:00');
const EVENING_WINDOW = { weekdays: [5], startTime: '18:00', endTime: '02:00', rateCentsPerHour: 9000 };
const TABLE = { startedAt: START, pauses: [], rateCentsPerHour: 6000, rateWindows: [], timezone: 'Asia/Shanghai' };

// Durations before, during and after one pause.
const durationTriples = fc.tuple(fc.nat(3 * HOUR_MS), fc.nat(HOUR_MS), fc.nat(3 * HOUR_MS));

function priceWithPause([beforeMs, pausedMs, afterMs]) {
  const pause = { startedAt: START + beforeMs, endedAt: START + beforeMs + pausedMs };
  return calculateTableFee({
    ...TABLE,
    rateWindows: [EVENING_WINDOW],
    pauses: [pause],
    endedAt: pause.endedAt + afterMs,
  });
}

test('played time is rounded up once, however it is paused', () => {
  assertProperty(durationTriples, (durations) => {
    assert.equal(priceWithPause(durations).billedMinutes, Math.ceil((durations[0] + durations[2]) / MINUTE_MS));
  });
});

test('the rate lines cover every billed minute', () => {
  assertProperty(durationTriples, (durations) => {
    const { billedMinutes, rateLines } = priceWithPause(durations);
    assert.equal(
      rateLines.reduce((total, line) => total + line.billedMinutes, 0),
      billedMinutes,
    );
  });
});

test('a pause that has not ended stops the fee', () => {
  const pauses = [{ startedAt: START + 10 * MINUTE_MS, endedAt: null }];
  assert.equal(calculateTableFee({ ...TABLE, pauses, endedAt: START + HOUR_MS }).amount, '10.00');
});

test('after a transfer the new rate applies', () => {
  const rateChanges = [{ at: START + 30 * MINUTE_MS, rateCentsPerHour: 12000, rateWindows: [] }];
  assert.equal(calculateTableFee({ ...TABLE, rateChanges, endedAt: START + HOUR_MS }).amount, '90.00');
});

test('a Sunday window runs into Monday', () => {
  const startedAt = Date.parse('2027-01-11T00:30:00+08:00');
  const rateWindows = [{ ...EVENING_WINDOW, weekdays: [7] }];
  assert.equal(calculateTableFee({ ...TABLE, startedAt, rateWindows, endedAt: startedAt + HOUR_MS }).amount, '90.00');
});

test('the hour that repeats when clocks go back is billed twice', () => {
  const period = {
    startedAt: Date.parse('2027-11-07T00:30:00-05:00'),
    endedAt: Date.parse('2027-11-07T02:30:00-06:00'),
  };
  assert.equal(calculateTableFee({ ...TABLE, ...period, timezone: 'America/Chicago' }).billedMinutes, 180);
});

test('a window that crosses midnight overlaps the next morning', () => {
  assert.equal(doWindowsOverlap(EVENING_WINDOW, { weekdays: [6], startTime: '01:00', endTime: '05:00' }), true);
});

test('windows that only touch do not overlap', () => {
  assert.equal(doWindowsOverlap(EVENING_WINDOW, { weekdays: [6], startTime: '02:00', endTime: '05:00' }), false);
});

test('the business date changes at the opening hour on the wall clock, all year', () => {
  const timezones = fc.constantFrom('Asia/Shanghai', 'America/Chicago', 'Europe/London', 'Australia/Adelaide');
  assertProperty(timezones, fc.integer({ min: 4, max: 23 }), fc.nat(730), (timezone, openHour, dayIndex) => {
    const date = addDays('2027-01-01', dayIndex);
    const timestampMs = getStoreDateStart({ timezone, openHour }, date);
    assert.equal(getBusinessDate({ timestampMs, timezone, openHour }), date);
    assert.equal(getBusinessDate({ timestampMs: timestampMs - 1, timezone, openHour }), addDays(date, -1));
  });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findNextSlot } from '../../domain/bookings/match.js';
import { getSuggestedMemberStart, getSuggestedStart, mapNextReservations } from '../../domain/bookings/reservation.js';
import { HOUR_MS, MINUTE_MS } from '../../domain/time.js';

const STORE = { timezone: 'Asia/Shanghai', openHour: 10 };
const RESERVATIONS = [
  { id: 'early', tableId: 't1', status: 'booked', startAt: HOUR_MS, endAt: 2 * HOUR_MS },
  { id: 'late', tableId: 't1', status: 'booked', startAt: 3 * HOUR_MS, endAt: 4 * HOUR_MS },
];

const SLOTS = [
  { id: 'first', startAt: HOUR_MS },
  { id: 'second', startAt: 3 * HOUR_MS },
  { id: 'third', startAt: 5 * HOUR_MS },
];

test('a table shows its earliest reservation', () => {
  assert.equal(mapNextReservations(RESERVATIONS, 0).t1.id, 'early');
});

test('a reservation leaves its table half an hour after its start', () => {
  assert.equal(mapNextReservations(RESERVATIONS, 90 * MINUTE_MS).t1.id, 'late');
});

test('the suggested start just before midnight is on the next calendar date', () => {
  const now = Date.parse('2027-01-08T23:20:00+08:00');
  assert.deepEqual(getSuggestedStart({ store: STORE, now, businessDate: '2027-01-08' }), {
    date: '2027-01-09',
    time: '00:00',
  });
});

test('the suggested start on a later date is in the evening', () => {
  const now = Date.parse('2027-01-08T14:00:00+08:00');
  assert.deepEqual(getSuggestedStart({ store: STORE, now, businessDate: '2027-01-12' }), {
    date: '2027-01-12',
    time: '19:00',
  });
});

test('the start suggested to a member is not before the opening hour', () => {
  const now = Date.parse('2027-01-08T07:20:00+08:00');
  assert.deepEqual(getSuggestedMemberStart({ store: STORE, now }), { date: '2027-01-08', time: '10:00' });
});

test("a match's next slot is the first that has not passed", () => {
  assert.equal(findNextSlot(SLOTS, 2 * HOUR_MS).id, 'second');
});

test('a finished match has its last slot as the next one', () => {
  assert.equal(findNextSlot(SLOTS, 9 * HOUR_MS).id, 'third');
});

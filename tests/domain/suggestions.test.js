import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildRevenueSplit, buildTaxNote } from '../../domain/insights/finance.js';
import { suggestInactiveMembers } from '../../domain/insights/inactiveMembers.js';
import { addOccupiedMinutes, buildHeatMap, suggestRateWindows } from '../../domain/insights/occupancy.js';
import { suggestPayoutFollowUps } from '../../domain/insights/overduePayouts.js';
import { suggestStaffReviews } from '../../domain/insights/staffAnomalies.js';
import { suggestReorders } from '../../domain/insights/stockouts.js';
import { sumAmounts } from '../../domain/money.js';
import { DAY_MS, HOUR_MS, WEEKDAYS } from '../../domain/time.js';

const NOW = Date.parse('2027-01-11T10:00:00+08:00');
const STORE = { timezone: 'Asia/Shanghai', openHour: 10 };
const TABLE = { tableTypeId: 'pool', rateCentsPerHour: 6000, rateWindows: [] };

/** A week of ten tables, open from 10:00 to midnight, of which `countBusyTables(weekday, hour)` are in use. */
function suggestRatesForWeek(countBusyTables, table = TABLE) {
  const minutesByHour = [];
  for (const weekday of WEEKDAYS) {
    for (let hour = 10; hour < 24; hour += 1) {
      const startedAt = NOW + (weekday - 1) * DAY_MS + (hour - 10) * HOUR_MS;
      for (let index = 0; index < countBusyTables(weekday, hour); index += 1) {
        addOccupiedMinutes(minutesByHour, { startedAt, endedAt: startedAt + HOUR_MS }, STORE, 1);
      }
    }
  }
  return suggestRateWindows(buildHeatMap({ minutesByHour, tableCount: 10, weekCount: 1, openHour: 10 }), table).map(
    ({ topic, evidence: { weekdays, startTime, endTime, rate } }) => ({ topic, weekdays, startTime, endTime, rate }),
  );
}

function countWithFullWeekend(weekday, hour) {
  return [5, 6].includes(weekday) && hour >= 20 && hour < 23 ? 10 : 5;
}

test('quiet weekday afternoons get a lower rate', () => {
  const suggestions = suggestRatesForWeek((weekday, hour) =>
    weekday <= 4 && hour >= 13 && hour < 17 ? 1 : 4 + Number(hour === 21),
  );
  assert.deepEqual(suggestions, [
    { topic: 'lowOccupancyHours', weekdays: [1, 2, 3, 4], startTime: '13:00', endTime: '17:00', rate: '45.00' },
  ]);
});

test('full weekend evenings get a higher rate', () => {
  assert.deepEqual(suggestRatesForWeek(countWithFullWeekend), [
    { topic: 'highOccupancyHours', weekdays: [5, 6], startTime: '20:00', endTime: '23:00', rate: '69.00' },
  ]);
});

test('hours that already have a special rate get no suggestion', () => {
  const rateWindows = [{ weekdays: [5, 6], startTime: '19:00', endTime: '02:00' }];
  assert.deepEqual(suggestRatesForWeek(countWithFullWeekend, { ...TABLE, rateWindows }), []);
});

test('an evenly used week gets no rate suggestion, however empty', () =>
  assert.deepEqual(
    suggestRatesForWeek(() => 2),
    [],
  ));

function createRegulars({ gapDays, absentDays }) {
  const lastVisitAt = NOW - absentDays * DAY_MS;
  return ['a', 'b', 'c'].map((id) => ({
    id,
    name: id,
    visitCount: 11,
    lifetimeSpend: '1100.00',
    openingSpend: '0.00',
    lastVisitAt,
    createdAt: lastVisitAt - 10 * gapDays * DAY_MS,
  }));
}

test('weekly regulars who have been away two months get a coupon', () => {
  const [{ evidence }] = suggestInactiveMembers(createRegulars({ gapDays: 7, absentDays: 60 }), NOW);
  assert.deepEqual([evidence.members.length, evidence.couponAmount], [3, '20.00']);
});

test('the spend that an import brought along does not raise the coupon', () => {
  const importedRegulars = createRegulars({ gapDays: 7, absentDays: 60 }).map((member) => ({
    ...member,
    openingSpend: '9000.00',
    lifetimeSpend: sumAmounts([member.lifetimeSpend, '9000.00']),
  }));
  assert.equal(suggestInactiveMembers(importedRegulars, NOW)[0].evidence.couponAmount, '20.00');
});

test('monthly visitors who have been away two months are not inactive', () => {
  assert.deepEqual(suggestInactiveMembers(createRegulars({ gapDays: 30, absentDays: 60 }), NOW), []);
});

const PEANUTS = { goodsId: 'g', name: 'Peanuts', soldQty: 42, warnLevel: 5 };

test('goods with two days of stock get a reorder for two weeks', () => {
  const [{ evidence }] = suggestReorders([{ ...PEANUTS, qty: 6 }]);
  assert.deepEqual([evidence.daysLeft, evidence.reorderQty], [2, 41]);
});

test('goods with ten days of stock get no reorder', () =>
  assert.deepEqual(suggestReorders([{ ...PEANUTS, qty: 30 }]), []));

const CASHIERS = [
  { id: 'a', name: 'A', billCount: 600 },
  { id: 'b', name: 'B', billCount: 200 },
];

function listFlaggedStaff(kind, countsByUserId) {
  const exceptions = Object.entries(countsByUserId).flatMap(([userId, count]) =>
    Array(count).fill({ kind, userId, amount: '10.00' }),
  );
  return suggestStaffReviews(CASHIERS, exceptions).map(({ evidence }) => evidence.userId);
}

for (const kind of ['void', 'reversal', 'discount', 'cash_variance']) {
  test(`a cashier with far more ${kind} events per bill is flagged`, () =>
    assert.deepEqual(listFlaggedStaff(kind, { a: 3, b: 18 }), ['b']));
  test(`${kind} events in proportion to bills flag nobody`, () =>
    assert.deepEqual(listFlaggedStaff(kind, { a: 30, b: 11 }), []));
}

function createVoucher(ageDays) {
  return { platform: 'meituan', settleValue: '55.71', redeemedAt: NOW - ageDays * DAY_MS };
}

test('only vouchers past the due time count as overdue', () => {
  const [{ evidence }] = suggestPayoutFollowUps([30, 20, 3].map(createVoucher), NOW);
  assert.deepEqual(evidence, { platform: 'meituan', voucherCount: 2, amount: '111.42', oldestDays: 30 });
});

test('recent vouchers raise no follow-up', () => assert.deepEqual(suggestPayoutFollowUps([createVoucher(3)], NOW), []));

test('a split sums to the cent', () => {
  const shares = ['33.33', '33.33', '33.34'].map((percent) => ({ name: 'Partner', percent }));
  const { parts } = buildRevenueSplit({ month: '2026-12', totals: { netRevenueCents: 1001 }, shares });
  assert.deepEqual(
    parts.map(({ amount }) => amount),
    ['3.34', '3.33', '3.34'],
  );
});

function buildNote(thresholdRule, purchaseAmount = '0.00') {
  return buildTaxNote({
    totals: { netRevenueCents: 10_500_000 },
    purchaseAmount,
    tax: { ratePct: '3.00', threshold: '100000.00', thresholdRule },
  });
}

test('over the threshold all revenue is taxed under the rule "all"', () =>
  assert.equal(buildNote('all').estimate, '3150.00'));

test('only the excess is taxed under the rule "excess"', () => assert.equal(buildNote('excess').estimate, '150.00'));

test('a deduction saves no more than the tax that is due', () => {
  assert.deepEqual(buildNote('excess', '20000.00').deductions, [
    { name: 'purchases', amount: '20000.00', saving: '150.00' },
  ]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { buildDashboard } from '../../domain/reports/dashboard.js';
import { planDashboard } from '../../domain/reports/dashboardPlan.js';
import { buildDayTrend } from '../../domain/reports/trend.js';
import { addDays } from '../../domain/time.js';
import { getAxisScale, SECTION_COUNT } from '../../lib/reports/chartAxis.js';
import { assertProperty } from '../support/assertProperty.js';

const SHANGHAI = { id: 'a', timezone: 'Asia/Shanghai', openHour: 10, active: true };
const CHICAGO = { id: 'b', timezone: 'America/Chicago', openHour: 10, active: true };
const NOW = Date.parse('2027-01-08T14:30:00+08:00');

function createDailySummary(centsByHour) {
  const revenueCents = Object.values(centsByHour).reduce((total, cents) => total + cents, 0);
  const byHour = Object.entries(centsByHour).map(([hour, cents]) => [hour, { revenueCents: cents }]);
  return { totals: { revenueCents, transactionCount: byHour.length }, byHour: Object.fromEntries(byHour) };
}

function buildTestDashboard(documentsByPath, { stores = [SHANGHAI], preset = 'today' } = {}) {
  const plan = planDashboard({ stores, period: { preset }, now: NOW });
  return buildDashboard(
    plan,
    plan.paths.map((path) => documentsByPath[path] ?? null),
  );
}

const TWO_FRIDAYS = {
  'stores/a/dailySummaries/2027-01-08': createDailySummary({ 11: 3000 }),
  'stores/a/dailySummaries/2027-01-01': createDailySummary({ 12: 1000, 14: 2000, 20: 9000, 1: 500 }),
};

test('today is compared with last week up to the same time of day', () => {
  const { previousCents, changePct, untilTime } = buildTestDashboard(TWO_FRIDAYS).comparison;
  assert.deepEqual([previousCents, changePct, untilTime], [2000, 50, '14:30']);
});

test("today's line ends at the current hour", () => {
  const { points } = buildTestDashboard(TWO_FRIDAYS).trend;
  assert.deepEqual(
    points.slice(0, 6).map(({ cents }) => cents),
    [0, 3000, 0, 0, 0, null],
  );
});

test('the hours run from opening past midnight to the last sale', () => {
  const { points } = buildTestDashboard(TWO_FRIDAYS).trend;
  assert.deepEqual([points[0].key, points.at(-1).key], [10, 1]);
});

test('a range that ends today cuts only the last date of the previous range', () => {
  const byDay = { '2026-12-31': { revenueCents: 700 } };
  const documents = { ...TWO_FRIDAYS, 'stores/a/monthlySummaries/2026-12': { byDay } };
  assert.equal(buildTestDashboard(documents, { preset: 'week' }).comparison.previousCents, 2700);
});

test('without earlier revenue there is no percentage', () => {
  assert.equal(buildTestDashboard({}).comparison.changePct, null);
});

test('all stores are ranked by the revenue of their own today', () => {
  const documents = { ...TWO_FRIDAYS, 'stores/b/dailySummaries/2027-01-07': createDailySummary({ 22: 8000 }) };
  const { ranking } = buildTestDashboard(documents, { stores: [SHANGHAI, CHICAGO] });
  assert.deepEqual(
    ranking.map(({ store, revenueCents }) => `${store.id} ${revenueCents}`),
    ['b 8000', 'a 3000'],
  );
});

test("a deactivated store's tables are not counted, and its receivables are", () => {
  const balances = { tableCount: 10, receivableCents: 100 };
  const documents = { 'stores/a/balances/current': balances, 'stores/b/balances/current': balances };
  const dashboard = buildTestDashboard(documents, { stores: [SHANGHAI, { ...CHICAGO, active: false }] });
  assert.deepEqual(dashboard.balances, { tableCount: 10, receivableCents: 200 });
});

test('a range of up to 13 months reads at most 32 documents', () => {
  assertProperty(fc.nat(60), fc.nat(396), (endOffset, dayCount) => {
    const endDate = addDays('2027-01-08', -endOffset);
    const period = { preset: 'custom', startDate: addDays(endDate, -dayCount), endDate };
    assert.ok(planDashboard({ stores: [SHANGHAI], period, now: NOW }).paths.length <= 32);
  });
});

test("a long range shows each week's daily average, with the dates left over in the last week", () => {
  const range = { startDate: '2026-01-01', endDate: '2026-04-09' };
  const { unit, points } = buildDayTrend({ centsByDate: { '2026-01-01': 700, '2026-04-09': 800 }, range });
  assert.deepEqual([unit, points[0].cents, points.at(-1).cents], ['week', 100, 100]);
});

test('the value axis contains zero and every value', () => {
  assertProperty(fc.array(fc.integer({ min: -1e9, max: 1e9 })), (values) => {
    const { minCents, stepCents } = getAxisScale(values);
    assert.ok([0, ...values].every((cents) => cents >= minCents && cents <= minCents + SECTION_COUNT * stepCents));
  });
});

import { sumCounters } from '../ledger/counters.js';
import { getDailySummaryPath, getMonthlySummaryPath, getStoreBalancesPath } from '../paths.js';
import { getMonth, listDates } from '../time.js';
import { calculateChangePct, getFigures } from './figures.js';
import { mergeRanges } from './periods.js';
import { buildDayTrend, buildHourTrend, getHourIndex, mapCents } from './trend.js';

function getRevenueCents(counters) {
  return counters?.revenueCents ?? 0;
}

function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

/** Revenue of the first `elapsedHours` of a date. The hour in progress counts in proportion. */
function getRevenueCentsUntil(byHour, openHour, elapsedHours) {
  const parts = Object.entries(byHour).map(([hour, counters]) => {
    const share = Math.min(Math.max(elapsedHours - getHourIndex(Number(hour), openHour), 0), 1);
    return Math.round(getRevenueCents(counters) * share);
  });
  return sumValues(parts);
}

function readStore({ store, range, previousRange, progress }, isHourly, documentsByPath) {
  const getDailySummary = (date) => documentsByPath[getDailySummaryPath(store.id, date)];
  const getDateTotals = (date) =>
    (isHourly
      ? getDailySummary(date)?.totals
      : documentsByPath[getMonthlySummaryPath(store.id, getMonth(date))]?.byDay?.[date]) ?? {};
  const dates = listDates(range.startDate, range.endDate);
  const previousDates = listDates(previousRange.startDate, previousRange.endDate);
  const previousRevenues = previousDates.map((date) => getRevenueCents(getDateTotals(date)));
  const previousByHour = getDailySummary(previousRange.endDate)?.byHour ?? {};
  const lastPreviousCents = progress
    ? getRevenueCentsUntil(previousByHour, store.openHour, progress.elapsedHours)
    : previousRevenues.at(-1);
  const { id, ...balances } = documentsByPath[getStoreBalancesPath(store.id)] ?? {};

  return {
    store,
    balances,
    totals: sumCounters(dates.map(getDateTotals)),
    previousCents: sumValues([...previousRevenues.slice(0, -1), lastPreviousCents]),
    centsByHour: mapCents(getDailySummary(range.endDate)?.byHour ?? {}, getRevenueCents),
    previousCentsByHour: mapCents(previousByHour, getRevenueCents),
    centsByDate: Object.fromEntries(dates.map((date) => [date, getRevenueCents(getDateTotals(date))])),
    previousCentsByDate: Object.fromEntries(dates.map((date, index) => [date, previousRevenues[index] ?? 0])),
  };
}

function buildTrend({ storePlans, isHourly }, sumField, range) {
  if (!isHourly) {
    return buildDayTrend({
      centsByDate: sumField('centsByDate'),
      previousCentsByDate: { ...buildZeroDates(range), ...sumField('previousCentsByDate') },
      range,
    });
  }
  const openHour = Math.min(...storePlans.map(({ store }) => store.openHour));
  const currentHourIndexes = storePlans.map(({ store, progress }) =>
    progress ? Math.floor(progress.elapsedHours) + store.openHour - openHour : Infinity,
  );
  return buildHourTrend({
    centsByHour: sumField('centsByHour'),
    previousCentsByHour: sumField('previousCentsByHour'),
    openHour,
    currentHourIndex: Math.max(...currentHourIndexes),
  });
}

function buildZeroDates({ startDate, endDate }) {
  return Object.fromEntries(listDates(startDate, endDate).map((date) => [date, 0]));
}

function rankStores(readings) {
  return readings
    .map(({ store, totals, previousCents }) => {
      const { revenueCents, transactionCount } = getFigures(totals);
      return { store, revenueCents, transactionCount, changePct: calculateChangePct(revenueCents, previousCents) };
    })
    .filter(({ store, transactionCount }) => store.active || transactionCount > 0)
    .sort((left, right) => right.revenueCents - left.revenueCents);
}

/** What the dashboard shows, from the `documents` at `plan.paths`. A document that does not exist is null. */
export function buildDashboard(plan, documents) {
  const { storePlans, isHourly, paths } = plan;
  const documentsByPath = Object.fromEntries(paths.map((path, index) => [path, documents[index]]));
  const readings = storePlans.map((storePlan) => readStore(storePlan, isHourly, documentsByPath));
  const sumField = (field) => sumCounters(readings.map((reading) => reading[field]));
  const figures = getFigures(sumField('totals'));
  const previousCents = sumValues(readings.map((reading) => reading.previousCents));
  const range = mergeRanges(storePlans.map((storePlan) => storePlan.range));
  const [{ previousRange, progress }] = storePlans;
  const activeReadings = readings.filter(({ store }) => store.active);

  return {
    range,
    figures,
    balances: {
      ...sumField('balances'),
      tableCount: sumValues(activeReadings.map(({ balances }) => balances.tableCount ?? 0)),
    },
    comparison: {
      range: previousRange,
      untilTime: progress?.time ?? null,
      previousCents,
      changePct: calculateChangePct(figures.revenueCents, previousCents),
    },
    trend: buildTrend(plan, sumField, range),
    ranking: rankStores(readings),
  };
}

// A trend is `{ unit, points }`. A point is `{ key, cents, previousCents }`: `key` is an hour or a date, `cents` is null
// for an hour that has not begun, and `previousCents` is null without a comparison.
import { listDates } from '../time.js';

const HOURS_PER_DAY = 24;
const MIN_HOUR_COUNT = 13;
const MAX_DAY_COUNT = 92;
const DAYS_PER_WEEK = 7;

/** Hours from the start of the business day until the wall-clock `hour` begins. */
export function getHourIndex(hour, openHour) {
  return (hour - openHour + HOURS_PER_DAY) % HOURS_PER_DAY;
}

/** Runs from `openHour` to the last hour with a value. `currentHourIndex` is null for a date that has ended. */
export function buildHourTrend({ centsByHour, previousCentsByHour = null, openHour, currentHourIndex = null }) {
  const points = Array.from({ length: HOURS_PER_DAY }, (_, index) => {
    const hour = (openHour + index) % HOURS_PER_DAY;
    const hasBegun = currentHourIndex === null || index <= currentHourIndex;
    return {
      key: hour,
      cents: centsByHour[hour] ?? (hasBegun ? 0 : null),
      previousCents: previousCentsByHour && (previousCentsByHour[hour] ?? 0),
    };
  });
  const lastIndex = points.findLastIndex((point) => point.cents || point.previousCents);
  return { unit: 'hour', points: points.slice(0, Math.max(lastIndex + 1, MIN_HOUR_COUNT)) };
}

function averageCents(values) {
  const knownValues = values.filter((cents) => cents !== null);
  if (knownValues.length === 0) return null;
  return Math.round(knownValues.reduce((total, cents) => total + cents, 0) / knownValues.length);
}

// Dates left over join the last week: alone, a day or two would show their weekdays rather than the trend.
function averageByWeek(points) {
  const weekCount = Math.floor(points.length / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, index) => {
    const endIndex = index === weekCount - 1 ? points.length : (index + 1) * DAYS_PER_WEEK;
    const weekPoints = points.slice(index * DAYS_PER_WEEK, endIndex);
    return {
      key: weekPoints[0].key,
      cents: averageCents(weekPoints.map((point) => point.cents)),
      previousCents: averageCents(weekPoints.map((point) => point.previousCents)),
    };
  });
}

/** One point a date, or the daily average of each week for a long range. Both maps are keyed by the dates of `range`. */
export function buildDayTrend({ centsByDate, previousCentsByDate = {}, range }) {
  const points = listDates(range.startDate, range.endDate).map((date) => ({
    key: date,
    cents: centsByDate[date] ?? 0,
    previousCents: previousCentsByDate[date] ?? null,
  }));
  return points.length > MAX_DAY_COUNT ? { unit: 'week', points: averageByWeek(points) } : { unit: 'day', points };
}

/** Maps `{ [key]: counters }` to `{ [key]: getCents(counters) }`. */
export function mapCents(countersByKey, getCents) {
  return Object.fromEntries(Object.entries(countersByKey).map(([key, counters]) => [key, getCents(counters)]));
}

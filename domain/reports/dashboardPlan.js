import { getDailySummaryPath, getMonthlySummaryPath, getStoreBalancesPath } from '../paths.js';
import { getStoreDate, getWallClock, parseMinuteOfDay } from '../time.js';
import { getPreviousRange, isSingleDate, resolvePeriod } from './periods.js';
import { listMonths } from './rangeSummary.js';
import { getHourIndex } from './trend.js';

/** How far the store's current business date has come: the wall-clock `time` and the `elapsedHours` since opening. */
export function getDayProgress(store, now) {
  const { time, hour } = getWallClock({ timestampMs: now, timezone: store.timezone });
  return { time, elapsedHours: getHourIndex(hour, store.openHour) + (parseMinuteOfDay(time) % 60) / 60 };
}

function planStore(store, period, now) {
  const today = getStoreDate(store, now);
  const range = resolvePeriod(period, today);
  return {
    store,
    range,
    previousRange: getPreviousRange(range, period.preset),
    progress: range.endDate === today ? getDayProgress(store, now) : null,
  };
}

// A monthly summary holds the totals of each of its dates, so a longer range needs a daily summary only for the
// hours of the previous range's last date.
function listSummaryPaths({ store, range, previousRange, progress }, isHourly) {
  const previousEndPath = getDailySummaryPath(store.id, previousRange.endDate);
  if (isHourly) return [getDailySummaryPath(store.id, range.endDate), previousEndPath];
  const months = new Set([...listMonths(previousRange), ...listMonths(range)]);
  const monthlyPaths = [...months].map((month) => getMonthlySummaryPath(store.id, month));
  return progress ? [...monthlyPaths, previousEndPath] : monthlyPaths;
}

/** Resolves `period` for each store and lists in `paths` every document that the dashboard reads. */
export function planDashboard({ stores, period, now }) {
  const storePlans = stores.map((store) => planStore(store, period, now));
  const isHourly = storePlans.every(({ range }) => isSingleDate(range));
  const paths = storePlans.flatMap((plan) => [
    getStoreBalancesPath(plan.store.id),
    ...listSummaryPaths(plan, isHourly),
  ]);
  return { storePlans, isHourly, paths };
}

import { fromCents, scaleAmount, sumAmounts } from '../money.js';
import { createRateLookup } from '../tables/rateWindows.js';
import { getMinuteOfWeek, MINUTE_MS } from '../time.js';

/** The parts of `[startedAt, endedAt)` outside every pause. A pause with `endedAt: null` has not ended. */
function listPlayedIntervals({ startedAt, endedAt, pauses }) {
  const intervals = [];
  let intervalStart = startedAt;
  for (const pause of [...pauses].sort((left, right) => left.startedAt - right.startedAt)) {
    intervals.push({ startedAt: intervalStart, endedAt: Math.min(pause.startedAt, endedAt) });
    intervalStart = Math.max(intervalStart, pause.endedAt ?? endedAt);
  }
  intervals.push({ startedAt: intervalStart, endedAt });
  return intervals.filter((interval) => interval.endedAt > interval.startedAt);
}

export function calculatePlayedMs(period) {
  return listPlayedIntervals(period).reduce((total, { startedAt, endedAt }) => total + endedAt - startedAt, 0);
}

export function calculateTimeCharge({ rateCentsPerHour, billedMinutes }) {
  return scaleAmount(fromCents(rateCentsPerHour), billedMinutes, 60);
}

/** The instant at which each billed minute starts. */
function listMinuteStarts(period) {
  const minuteStarts = [];
  let offsetMs = 0;
  for (const { startedAt, endedAt } of listPlayedIntervals(period)) {
    let minuteStart = startedAt + offsetMs;
    for (; minuteStart < endedAt; minuteStart += MINUTE_MS) minuteStarts.push(minuteStart);
    offsetMs = minuteStart - endedAt;
  }
  return minuteStarts;
}

/**
 * `rateChanges` holds `{ at, rateCentsPerHour, rateWindows }` in time order, one per transfer.
 * The first `includedMinutes` count in `billedMinutes` and appear in no rate line.
 */
export function calculateTableFee({
  startedAt,
  endedAt,
  pauses,
  rateCentsPerHour,
  rateWindows,
  timezone,
  rateChanges = [],
  includedMinutes = 0,
}) {
  const latestFirstRates = [{ at: -Infinity, rateCentsPerHour, rateWindows }, ...rateChanges]
    .map((rates) => ({ at: rates.at, hasWindows: rates.rateWindows.length > 0, getRate: createRateLookup(rates) }))
    .reverse();
  const minuteStarts = listMinuteStarts({ startedAt, endedAt, pauses });
  const minutesByRate = new Map();
  for (const timestampMs of minuteStarts.slice(includedMinutes)) {
    const { hasWindows, getRate } = latestFirstRates.find(({ at }) => at <= timestampMs);
    const rate = getRate(hasWindows ? getMinuteOfWeek({ timestampMs, timezone }) : 0);
    minutesByRate.set(rate, (minutesByRate.get(rate) ?? 0) + 1);
  }
  const rateLines = [...minutesByRate].map(([rate, billedMinutes]) => ({
    rateCentsPerHour: rate,
    billedMinutes,
    amount: calculateTimeCharge({ rateCentsPerHour: rate, billedMinutes }),
  }));
  return { billedMinutes: minuteStarts.length, amount: sumAmounts(rateLines.map((line) => line.amount)), rateLines };
}

import { addCounters, sumCounters } from '../ledger/counters.js';

function flattenCounters(counters, prefix = '') {
  return Object.entries(counters).flatMap(([key, value]) =>
    typeof value === 'number' ? [[prefix + key, value]] : flattenCounters(value, `${prefix}${key}.`),
  );
}

/** `{ counter, stored, recomputed }` for each counter that differs. An absent counter equals zero. */
export function listCounterDifferences(storedCounters, recomputedCounters) {
  const [stored, recomputed] = [storedCounters, recomputedCounters].map(
    (counters) => new Map(flattenCounters(counters)),
  );
  return [...new Set([...stored.keys(), ...recomputed.keys()])]
    .map((counter) => ({ counter, stored: stored.get(counter) ?? 0, recomputed: recomputed.get(counter) ?? 0 }))
    .filter((difference) => difference.stored !== difference.recomputed);
}

export function buildMonthlySummary(dailySummariesByDate) {
  return sumCounters(
    Object.entries(dailySummariesByDate).map(([date, { byHour, ...groups }]) =>
      addCounters({ byDay: { [date]: groups.totals ?? {} } }, groups),
    ),
  );
}

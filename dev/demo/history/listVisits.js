import { getStoreDateStart, getWeekday, HOUR_MS, MINUTE_MS } from '../../../domain/time.js';

// Parties that arrive in each hour from opening, at a store with full demand.
const WEEKDAY_ARRIVALS = [0.3, 0.4, 0.6, 0.6, 0.6, 0.7, 0.8, 1.2, 2.2, 3.2, 3, 2, 1, 0.5];
const ARRIVALS_BY_WEEKDAY = {
  5: [0.3, 0.4, 0.6, 0.7, 0.7, 0.9, 1.2, 2.5, 6, 7, 6, 5, 2.5, 1],
  6: [0.8, 1.2, 2, 2.5, 2.5, 3, 3, 3.5, 6, 7, 6, 5, 2.5, 1],
  7: [0.8, 1.2, 2, 2.5, 3, 3, 3, 3, 3.5, 3.5, 2.5, 1.5, 0.8, 0.3],
};
const SLOTS_PER_HOUR = 12;
const MAX_WAIT_MS = 40 * MINUTE_MS;

/** A store's parties on `date` as `{ table, startedAt, endedAt }`. A party waits a while for a table and then leaves. */
export function listVisits({ store, tables, date, demand, random }) {
  const dayStart = getStoreDateStart(store, date);
  const arrivalTimes = (ARRIVALS_BY_WEEKDAY[getWeekday(date)] ?? WEEKDAY_ARRIVALS).flatMap((partyCount, hourIndex) =>
    Array.from(
      { length: SLOTS_PER_HOUR },
      (_, slot) => dayStart + (hourIndex + slot / SLOTS_PER_HOUR) * HOUR_MS,
    ).filter(() => random.chance((partyCount * demand) / SLOTS_PER_HOUR)),
  );
  const slots = tables.map((table) => ({ table, freeAt: dayStart }));
  return arrivalTimes.flatMap((arrivedAt) => {
    const freeSlots = slots.filter(({ freeAt }) => freeAt <= arrivedAt);
    const slot = random.pick(freeSlots) ?? slots.toSorted((left, right) => left.freeAt - right.freeAt)[0];
    if (slot.freeAt - arrivedAt > MAX_WAIT_MS) return [];
    const startedAt = Math.round(Math.max(arrivedAt, slot.freeAt)) + random.integer(1, 4) * MINUTE_MS;
    slot.freeAt = startedAt + random.integer(55, 165) * MINUTE_MS;
    return [{ table: slot.table, startedAt, endedAt: slot.freeAt }];
  });
}

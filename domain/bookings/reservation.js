import { dateSchema } from '../schemas.js';
import { formatHour, getStoreDate, getWallClock, HOUR_MS, MINUTE_MS } from '../time.js';

export const MIN_RESERVATION_MINUTES = 15;
export const MAX_RESERVATION_MINUTES = 12 * 60;
export const RESERVATION_DURATIONS = [60, 90, 120, 180, 240];
export const DEFAULT_RESERVATION_MINUTES = 120;
export const MAX_ADVANCE_DAY_COUNT = 90;

/** How long after its start a reservation can still be made, and still shows on its table. */
export const RESERVATION_GRACE_MS = 30 * MINUTE_MS;

const SUGGESTED_TIME = '19:00';

/** The `{ date, time }` that a form starts with: the evening of a later `businessDate`, or else the next full hour. */
export function getSuggestedStart({ store, now, businessDate }) {
  const isLaterDate = dateSchema.safeParse(businessDate).success && businessDate > getStoreDate(store, now);
  if (isLaterDate) return { date: businessDate, time: SUGGESTED_TIME };
  const { date, hour } = getWallClock({ timestampMs: now + HOUR_MS, timezone: store.timezone });
  return { date, time: formatHour(hour) };
}

/** The next full hour, or the store's opening hour on that date if it is later. */
export function getSuggestedMemberStart({ store, now }) {
  const { date, hour } = getWallClock({ timestampMs: now + HOUR_MS, timezone: store.timezone });
  return { date, time: formatHour(Math.max(hour, store.openHour)) };
}

/** A period is `{ startAt, endAt }`, end exclusive, so one may start at the instant at which another ends. */
export function doPeriodsOverlap(left, right) {
  return left.startAt < right.endAt && right.startAt < left.endAt;
}

/** The next awaited reservation of each table, by table id. `reservations` are in order of `startAt`. */
export function mapNextReservations(reservations, now) {
  const awaitedReservations = reservations.filter(
    ({ status, startAt, endAt }) => status === 'booked' && now < Math.min(endAt, startAt + RESERVATION_GRACE_MS),
  );
  return Object.fromEntries(awaitedReservations.reverse().map((reservation) => [reservation.tableId, reservation]));
}

// Dates are `YYYY-MM-DD` strings, months `YYYY-MM`, wall-clock times `HH:mm` and instants epoch milliseconds.
// Zone data ships with moment-timezone because Hermes takes its named zones from the phone.
import moment from 'moment-timezone';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 24 * 60;
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function isTimezone(timezone) {
  return moment.tz.zone(timezone) !== null;
}

export function listCountryTimezones(country) {
  return moment.tz.zonesForCountry(country) ?? [];
}

/** Returns a Date whose UTC fields hold the wall clock of `timezone`. */
function shiftToWallClock(timestampMs, timezone) {
  const zone = moment.tz.zone(timezone);
  if (!zone) throw new RangeError(`timezone "${timezone}" is not an IANA zone name`);
  return new Date(timestampMs - zone.utcOffset(timestampMs) * MINUTE_MS);
}

function formatUtcDate(utcDate) {
  return utcDate.toISOString().slice(0, 10);
}

export function getWallClock({ timestampMs, timezone }) {
  const wallClock = shiftToWallClock(timestampMs, timezone);
  const isoText = wallClock.toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16), hour: wallClock.getUTCHours() };
}

/** Minutes since Monday 00:00 on the wall clock of `timezone`. */
export function getMinuteOfWeek({ timestampMs, timezone }) {
  const wallClock = shiftToWallClock(timestampMs, timezone);
  const dayIndex = (wallClock.getUTCDay() + 6) % 7;
  return dayIndex * MINUTES_PER_DAY + wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes();
}

export function getTimestamp({ date, time, timezone }) {
  return moment.tz(`${date} ${time}`, 'YYYY-MM-DD HH:mm', timezone).valueOf();
}

export function getBusinessDate({ timestampMs, timezone, openHour }) {
  return formatUtcDate(new Date(shiftToWallClock(timestampMs, timezone) - openHour * HOUR_MS));
}

export function getStoreDate({ timezone, openHour }, timestampMs) {
  return getBusinessDate({ timestampMs, timezone, openHour });
}

/** The instant at which business date `date` begins at `store`. */
export function getStoreDateStart({ timezone, openHour }, date) {
  return getTimestamp({ date, time: formatHour(openHour), timezone });
}

export function formatHour(hour) {
  return `${String(hour).padStart(2, '0')}:00`;
}

export function parseMinuteOfDay(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

export function addDays(date, dayCount) {
  return formatUtcDate(new Date(Date.parse(date) + dayCount * DAY_MS));
}

/** Number of dates from `startDate` to `endDate`, both included. */
export function countDays(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS + 1;
}

export function listDates(startDate, endDate) {
  return Array.from({ length: countDays(startDate, endDate) }, (_, index) => addDays(startDate, index));
}

/** ISO weekday: Monday is 1 and Sunday is 7. */
export function getWeekday(date) {
  return new Date(date).getUTCDay() || 7;
}

export function getMonth(date) {
  return date.slice(0, 7);
}

export function addMonths(month, monthCount) {
  return moment.utc(month, 'YYYY-MM').add(monthCount, 'months').format('YYYY-MM');
}

export function getMonthRange(month) {
  return { startDate: `${month}-01`, endDate: addDays(`${addMonths(month, 1)}-01`, -1) };
}

import { MINUTES_PER_DAY, parseMinuteOfDay } from '../time.js';

const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

/** One `{ startMinute, minuteCount }` per weekday of the window. Equal start and end times cover 24 hours. */
export function listWindowIntervals({ weekdays, startTime, endTime }) {
  const startMinuteOfDay = parseMinuteOfDay(startTime);
  const minuteCount =
    (parseMinuteOfDay(endTime) - startMinuteOfDay + MINUTES_PER_DAY) % MINUTES_PER_DAY || MINUTES_PER_DAY;
  return weekdays.map((weekday) => ({ startMinute: (weekday - 1) * MINUTES_PER_DAY + startMinuteOfDay, minuteCount }));
}

function containsMinute({ startMinute, minuteCount }, minuteOfWeek) {
  return (minuteOfWeek - startMinute + MINUTES_PER_WEEK) % MINUTES_PER_WEEK < minuteCount;
}

/** Returns a function from a minute of the week to the rate in force, in cents per hour. */
export function createRateLookup({ rateCentsPerHour, rateWindows }) {
  const intervals = rateWindows.flatMap((window) =>
    listWindowIntervals(window).map((interval) => ({ ...interval, rateCentsPerHour: window.rateCentsPerHour })),
  );
  return (minuteOfWeek) =>
    intervals.find((interval) => containsMinute(interval, minuteOfWeek))?.rateCentsPerHour ?? rateCentsPerHour;
}

export function doWindowsOverlap(leftWindow, rightWindow) {
  return listWindowIntervals(leftWindow).some((left) =>
    listWindowIntervals(rightWindow).some(
      (right) => containsMinute(left, right.startMinute) || containsMinute(right, left.startMinute),
    ),
  );
}

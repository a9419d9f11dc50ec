import { mean } from 'simple-statistics';
import { fromCents, roundAmount } from '../money.js';
import { doWindowsOverlap } from '../tables/rateWindows.js';
import { formatHour, getMinuteOfWeek, MINUTE_MS, WEEKDAYS } from '../time.js';

const HOURS_PER_WEEK = 7 * 24;
const MIN_TRADING_OCCUPANCY = 0.02;
const QUIET = { maxOccupancy: 0.25, minHours: 3, minDays: 2, rateFactor: 0.75 };
const FULL = { minOccupancy: 0.85, minHours: 2, minDays: 1, rateFactor: 1.15 };

/** Adds a bill's time at its table to `minutesByHour`, indexed by hours since Monday's opening. */
export function addOccupiedMinutes(minutesByHour, { startedAt, endedAt }, { timezone, openHour }, sign) {
  for (let timestampMs = startedAt; timestampMs < endedAt;) {
    const minuteOfWeek = getMinuteOfWeek({ timestampMs, timezone });
    const stepMs = Math.min((60 - (minuteOfWeek % 60)) * MINUTE_MS, endedAt - timestampMs);
    const hourIndex = (Math.floor(minuteOfWeek / 60) - openHour + HOURS_PER_WEEK) % HOURS_PER_WEEK;
    minutesByHour[hourIndex] = (minutesByHour[hourIndex] ?? 0) + (sign * stepMs) / MINUTE_MS;
    timestampMs += stepMs;
  }
}

/** One row per weekday and one cell per trading hour, each the share of tables in use. */
export function buildHeatMap({ minutesByHour, tableCount, weekCount, openHour }) {
  const capacityMinutes = tableCount * weekCount * 60;
  const rows = WEEKDAYS.map((weekday) =>
    Array.from({ length: 24 }, (_, hourOffset) =>
      Math.min((minutesByHour[(weekday - 1) * 24 + hourOffset] ?? 0) / capacityMinutes, 1),
    ),
  );
  const isTrading = rows[0].map((_, hourOffset) => mean(rows.map((row) => row[hourOffset])) >= MIN_TRADING_OCCUPANCY);
  const firstOffset = Math.max(isTrading.indexOf(true), 0);
  return {
    firstHour: openHour + firstOffset,
    rows: rows.map((row, index) => ({
      weekday: WEEKDAYS[index],
      cells: row.slice(firstOffset, isTrading.lastIndexOf(true) + 1),
    })),
  };
}

function toRateWindow({ firstHour }, { rows, startIndex, endIndex }) {
  const startHour = firstHour + startIndex;
  return {
    // A window that starts after midnight belongs to the next calendar day.
    weekdays: rows.map(({ weekday }) => ((weekday - 1 + Math.floor(startHour / 24)) % 7) + 1),
    startTime: formatHour(startHour % 24),
    endTime: formatHour((firstHour + endIndex) % 24),
  };
}

/** The largest block of days × consecutive hours whose cells all match and that no existing window prices already. */
function findLargestBlock(heatMap, { isMatch, hourLimit, minHours, minDays, rateWindows }) {
  const openRows = heatMap.rows.filter(({ cells }) => cells.some((cell) => cell > 0));
  let largest = null;
  for (let startIndex = 0; startIndex < hourLimit; startIndex += 1) {
    for (let endIndex = startIndex + minHours; endIndex <= hourLimit; endIndex += 1) {
      const rows = openRows.filter((row) => {
        const window = toRateWindow(heatMap, { rows: [row], startIndex, endIndex });
        return (
          row.cells.slice(startIndex, endIndex).every(isMatch) &&
          !rateWindows.some((existing) => doWindowsOverlap(existing, window))
        );
      });
      const cellCount = rows.length * (endIndex - startIndex);
      if (rows.length >= minDays && cellCount > (largest?.cellCount ?? 0))
        largest = { rows, startIndex, endIndex, cellCount };
    }
  }
  return largest;
}

function buildRateSuggestion(topic, heatMap, block, { tableTypeId, rateCentsPerHour }, rateFactor) {
  if (!block) return [];
  const occupancy = mean(block.rows.flatMap(({ cells }) => cells.slice(block.startIndex, block.endIndex)));
  const evidence = {
    heatMap,
    tableTypeId,
    ...toRateWindow(heatMap, block),
    currentRate: fromCents(rateCentsPerHour),
    rate: roundAmount(Math.max(Math.round((rateCentsPerHour * rateFactor) / 100), 1)),
    occupancyPct: Math.round(occupancy * 100),
    breakEvenPct: Math.ceil((occupancy / rateFactor) * 100),
  };
  return [{ topic, evidence }];
}

/** `table` is the store's most common kind of table, whose rate the suggestions would change. */
export function suggestRateWindows(heatMap, table) {
  const hourMeans = heatMap.rows[0].cells.map((_, index) => mean(heatMap.rows.map(({ cells }) => cells[index])));
  if (hourMeans.length === 0) return [];
  const quietLimit = Math.min(QUIET.maxOccupancy, Math.max(...hourMeans) / 2);
  const { rateWindows } = table;
  // Hours after the evening peak are the hall emptying, which a lower rate does not change.
  const quietBlock = findLargestBlock(heatMap, {
    ...QUIET,
    rateWindows,
    isMatch: (cell) => cell < quietLimit,
    hourLimit: hourMeans.indexOf(Math.max(...hourMeans)),
  });
  const fullBlock = findLargestBlock(heatMap, {
    ...FULL,
    rateWindows,
    isMatch: (cell) => cell >= FULL.minOccupancy,
    hourLimit: hourMeans.length,
  });
  return [
    ...buildRateSuggestion('lowOccupancyHours', heatMap, quietBlock, table, QUIET.rateFactor),
    ...buildRateSuggestion('highOccupancyHours', heatMap, fullBlock, table, FULL.rateFactor),
  ];
}

// A period is `{ preset }`, or `{ preset: 'custom', startDate, endDate }`. Each store resolves it from its own today.
import { getArchiveCutoffDate } from '../archive/archiveCutoff.js';
import { addDays, addMonths, countDays, getMonth, getMonthRange } from '../time.js';

export const LIVE_PRESETS = ['today', 'yesterday', 'week', 'month'];
export const ARCHIVE_PRESETS = ['archivedYear', 'archivedMonth'];
export const MAX_RANGE_DAYS = 1096;

function getArchivedRange(today, monthCount) {
  const cutoffDate = getArchiveCutoffDate(today);
  return { startDate: `${addMonths(getMonth(cutoffDate), -monthCount)}-01`, endDate: addDays(cutoffDate, -1) };
}

const RANGE_BY_PRESET = {
  today: (today) => ({ startDate: today, endDate: today }),
  yesterday: (today) => ({ startDate: addDays(today, -1), endDate: addDays(today, -1) }),
  week: (today) => ({ startDate: addDays(today, -6), endDate: today }),
  month: (today) => ({ startDate: `${getMonth(today)}-01`, endDate: today }),
  archivedYear: (today) => getArchivedRange(today, 12),
  archivedMonth: (today) => getArchivedRange(today, 1),
};

export function resolvePeriod({ preset, startDate, endDate }, today) {
  return preset === 'custom' ? { startDate, endDate } : RANGE_BY_PRESET[preset](today);
}

export function isSingleDate({ startDate, endDate }) {
  return startDate === endDate;
}

/** The smallest range that contains all of `ranges`. */
export function mergeRanges(ranges) {
  const dates = ranges.flatMap(({ startDate, endDate }) => [startDate, endDate]).sort();
  return { startDate: dates[0], endDate: dates.at(-1) };
}

function getPreviousMonthRange({ startDate, endDate }) {
  const previousRange = getMonthRange(addMonths(getMonth(startDate), -1));
  const isWholeMonth = endDate === getMonthRange(getMonth(startDate)).endDate;
  const sameDayDate = addDays(previousRange.startDate, countDays(startDate, endDate) - 1);
  return isWholeMonth || sameDayDate > previousRange.endDate
    ? previousRange
    : { ...previousRange, endDate: sameDayDate };
}

/**
 * The range to compare with: for one date, the same weekday a week earlier; for a month or its first days, the same
 * part of the previous month; otherwise, and always for the preset `week`, as many dates directly before.
 */
export function getPreviousRange(range, preset) {
  const { startDate, endDate } = range;
  if (isSingleDate(range)) return { startDate: addDays(startDate, -7), endDate: addDays(startDate, -7) };
  if (preset !== 'week' && startDate === `${getMonth(endDate)}-01`) return getPreviousMonthRange(range);
  return { startDate: addDays(startDate, -countDays(startDate, endDate)), endDate: addDays(startDate, -1) };
}

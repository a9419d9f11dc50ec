import { addMonths, getMonth } from '../time.js';

export const LIVE_MONTH_COUNT = 13;

/** The first business date whose detail stays live. Whole months are archived, once all of their dates are old enough. */
export function getArchiveCutoffDate(today) {
  return `${addMonths(getMonth(today), -LIVE_MONTH_COUNT)}-01`;
}

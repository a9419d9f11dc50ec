import { countDays } from '../../domain/time.js';
import { useFormat } from '../useFormat';
import { useClosingStatus } from './useClosingStatus';

const WEEKDAY_NAME_LIMIT_DAYS = 7;

/** `{ text, isOverdue }`, as in "Friday is not closed". `text` is null while loading and without `day.close`. */
export function useClosingHint() {
  const { t, formatDate } = useFormat();
  const { data } = useClosingStatus();
  if (!data) return { text: null, isOverdue: false };

  const { today, closedDates, unclosedDates } = data;
  const isOverdue = unclosedDates.length > 0;
  const date = unclosedDates[0] ?? closedDates.at(-1);
  if (!date) return { text: t('closing.hint.neverClosed'), isOverdue };
  const day = formatDate(date, countDays(date, today) <= WEEKDAY_NAME_LIMIT_DAYS ? 'weekday' : 'short');
  return { text: t(isOverdue ? 'closing.hint.unclosed' : 'closing.hint.closed', { day }), isOverdue };
}

import { getBillTitle } from '../checkout/billLabels';

function padTwoDigits(number) {
  return String(number).padStart(2, '0');
}

/** 84 becomes "1:24". */
export function formatHoursMinutes(minuteCount) {
  return `${Math.floor(minuteCount / 60)}:${padTwoDigits(minuteCount % 60)}`;
}

/** 5,021,000 becomes "1:23:41". */
export function formatTimer(durationMs) {
  const secondCount = Math.floor(durationMs / 1000);
  return `${formatHoursMinutes(Math.floor(secondCount / 60))}:${padTwoDigits(secondCount % 60)}`;
}

/** The title of an unsettled bill, which also says when it has left its table. */
export function formatSessionTitle(t, { tableId, tableLabel }) {
  return tableLabel && !tableId ? t('order.detachedTitle', { label: tableLabel }) : getBillTitle(t, { tableLabel });
}

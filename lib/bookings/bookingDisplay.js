export const STATUS_TONES = { booked: 'info', attended: 'accent', cancelled: 'neutral' };

/** `format` comes from `useFormat`. */
export function formatSlotTime({ formatInstantDate, formatTime }, startAt) {
  return `${formatInstantDate(startAt, 'medium')} ${formatTime(startAt)}`;
}

export const STATUS_TONES = { booked: 'info', attended: 'accent', cancelled: 'neutral' };

/** The day and start of a slot or reservation, with its end if it has one. `timezone` defaults to that of `format`. */
export function formatBookingPeriod({ formatInstantDate, formatTime }, { startAt, endAt }, timezone) {
  const startText = `${formatInstantDate(startAt, 'medium', timezone)} ${formatTime(startAt, timezone)}`;
  return endAt ? `${startText}–${formatTime(endAt, timezone)}` : startText;
}

import { DomainError } from '../errors.js';
import { HOUR_MS, MINUTE_MS } from '../time.js';

const MAX_AGE_HOURS = 72;
const MAX_CLOCK_ERROR_MS = MINUTE_MS;
const LATE_AFTER_MS = 5 * MINUTE_MS;

/** The instant at which a command takes effect. One that is ahead by no more than the clock error takes effect `now`. */
export function resolveOccurredAt(occurredAt, now) {
  if (occurredAt === undefined) return now;
  if (occurredAt - now > MAX_CLOCK_ERROR_MS) {
    throw new DomainError('OCCURRED_IN_FUTURE', `occurredAt ${occurredAt} is after server time ${now}`);
  }
  if (now - occurredAt > MAX_AGE_HOURS * HOUR_MS) {
    throw new DomainError('OCCURRED_TOO_LONG_AGO', `occurredAt ${occurredAt} is over ${MAX_AGE_HOURS} hours old`, {
      limit: MAX_AGE_HOURS,
    });
  }
  return Math.min(occurredAt, now);
}

export function isLateArrival(occurredAt, now) {
  return now - occurredAt > LATE_AFTER_MS;
}

import { createRateLookup } from '../tables/rateWindows.js';
import { getMinuteOfWeek, MINUTE_MS } from '../time.js';
import { getBillingEnd, isPaused } from './session.js';
import { calculatePlayedMs } from './tableFee.js';

const PACKAGE_ALERT_MINUTES = 10;

export function getPlayedMs(session, now) {
  return calculatePlayedMs({ ...session, endedAt: getBillingEnd(session, now) });
}

/** The rate of a table or session at `timestampMs`, in cents per hour. */
export function getRateAt(rates, { timestampMs, timezone }) {
  return createRateLookup(rates.rateChanges?.at(-1) ?? rates)(getMinuteOfWeek({ timestampMs, timezone }));
}

/** An instant at which the session's totals equal those at `now`. It moves only when a table or coach minute starts. */
export function getLastChargeAt(session, now) {
  const runningUntil = isPaused(session) ? Math.min(session.pauses.at(-1).startedAt, now) : now;
  const periods = [...(session.hasTableTime ? [session] : []), ...session.lines.filter(({ kind }) => kind === 'coach')];
  const minuteStarts = periods.map((period) => {
    const endedAt = Math.min(period.endedAt ?? runningUntil, runningUntil);
    const playedMs = calculatePlayedMs({ startedAt: period.startedAt, endedAt, pauses: session.pauses });
    return playedMs > 0 ? endedAt - ((playedMs - 1) % MINUTE_MS) : session.startedAt;
  });
  return Math.max(session.startedAt, ...minuteStarts);
}

/** Minutes of the package that remain, rounded up; 0 once it is used up, and null without a package. */
export function getPackageMinutesLeft(session, now) {
  if (!session.package) return null;
  return Math.max(0, Math.ceil(session.package.minutes - getPlayedMs(session, now) / MINUTE_MS));
}

export function isPackageEnding(minutesLeft) {
  return minutesLeft !== null && minutesLeft <= PACKAGE_ALERT_MINUTES;
}

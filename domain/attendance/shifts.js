import { groupBy } from '../groupBy.js';
import { addDays, getWallClock, HOUR_MS, MINUTE_MS } from '../time.js';

/** After this long, a clock-in counts as a missed clock-out and the next punch starts a new shift. */
const RUNNING_SHIFT_LIMIT_MS = 16 * HOUR_MS;
/** Punches further apart than this never form a shift, also after a correction. */
const MAX_SHIFT_MS = 24 * HOUR_MS;

/** The date on which the wall-clock `time` pairs with `punch`: just after a clock-in, or just before a clock-out. */
export function getPairingDate({ punch, time, timezone }) {
  const { date, time: punchTime } = getWallClock({ timestampMs: punch.at, timezone });
  if (punch.type === 'in') return time > punchTime ? date : addDays(date, 1);
  return time < punchTime ? date : addDays(date, -1);
}

export function isOnShift(latestPunch, now) {
  return latestPunch?.type === 'in' && now - latestPunch.at < RUNNING_SHIFT_LIMIT_MS;
}

/** The difference of the two `HH:mm` times that the staff member sees. */
export function countShiftMinutes(startAt, endAt) {
  return Math.max(0, Math.floor(endAt / MINUTE_MS) - Math.floor(startAt / MINUTE_MS));
}

function toPunchSummary({ id, type, at, source }) {
  return { id, type, at, source };
}

function buildShift(status, clockIn, clockOut) {
  const { id, userId, userName, storeId, businessDate } = clockIn ?? clockOut;
  return {
    id,
    userId,
    userName,
    storeId,
    date: businessDate,
    status,
    clockIn: clockIn && toPunchSummary(clockIn),
    clockOut: clockOut && toPunchSummary(clockOut),
    minutes: status === 'complete' ? countShiftMinutes(clockIn.at, clockOut.at) : 0,
  };
}

export function canPairPunches(clockIn, clockOut) {
  const durationMs = clockOut.at - clockIn.at;
  return clockIn.type === 'in' && clockOut.type === 'out' && durationMs >= 0 && durationMs <= MAX_SHIFT_MS;
}

function pairUserPunches(punches, now) {
  const shifts = [];
  for (let index = 0; index < punches.length; index += 1) {
    const [punch, nextPunch] = [punches[index], punches[index + 1]];
    if (punch.type === 'out') {
      shifts.push(buildShift('missing_in', null, punch));
    } else if (nextPunch && canPairPunches(punch, nextPunch)) {
      shifts.push(buildShift('complete', punch, nextPunch));
      index += 1;
    } else {
      shifts.push(buildShift(!nextPunch && isOnShift(punch, now) ? 'running' : 'missing_out', punch, null));
    }
  }
  return shifts;
}

/**
 * Pairs the punches of any number of users into shifts, each user's in order of time. A shift has the business date
 * of its first punch and the status 'complete', 'running', 'missing_in' or 'missing_out'.
 */
export function pairPunches(punches, now) {
  const sortedPunches = [...punches].sort((left, right) => left.at - right.at);
  return [...groupBy(sortedPunches, 'userId').values()].flatMap((userPunches) => pairUserPunches(userPunches, now));
}

/** The dates whose punches `listShiftsInRange` needs: a shift may cross the start of a business day. */
export function getPairingRange({ startDate, endDate }) {
  return { startDate: addDays(startDate, -1), endDate: addDays(endDate, 1) };
}

export function listShiftsInRange(punches, { startDate, endDate }, now) {
  return pairPunches(punches, now).filter(({ date }) => date >= startDate && date <= endDate);
}

export function isMissingPunch(shift) {
  return shift.status === 'missing_in' || shift.status === 'missing_out';
}

export function sumShiftMinutes(shifts) {
  return shifts.reduce((total, shift) => total + shift.minutes, 0);
}

/** The length of the shift that the payload of a correction request would complete, or null if it completes none. */
export function countCorrectedShiftMinutes({ type, at, replacedPunch, dayPunches }) {
  const punches = [...dayPunches.filter(({ id }) => id !== replacedPunch?.id), { type, at }];
  const shift = pairPunches(punches, at).find(
    ({ status, clockIn, clockOut }) => status === 'complete' && [clockIn.at, clockOut.at].includes(at),
  );
  return shift?.minutes ?? null;
}

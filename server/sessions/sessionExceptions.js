import { scaleAmount } from '../../domain/money.js';
import { isRemovalReasonRequired } from '../../domain/sessions/goodsLineChanges.js';
import { isLateArrival } from '../../domain/sessions/occurredAt.js';
import { isPaused } from '../../domain/sessions/session.js';
import { getLine } from '../../domain/sessions/sessionLines.js';
import { MINUTE_MS } from '../../domain/time.js';
import { recordException } from '../ledger/recordException.js';

const LONG_PAUSE_MS = 30 * MINUTE_MS;
const TIMER_COMMAND_NAMES = [
  'openSession',
  'pauseSession',
  'resumeSession',
  'holdSession',
  'transferSession',
  'detachSessionFromTable',
  'startCoach',
  'stopCoach',
];

function recordTimerException(context, kind, session, durationMs) {
  const minutes = Math.floor(durationMs / MINUTE_MS);
  recordException(context, { kind, sessionId: session.id, subject: session.tableLabel, minutes });
}

/** Call when the session's running pause, if it has one, ends at `endedAt`. */
export function recordLongPause(context, session, endedAt) {
  if (!session.hasTableTime || !isPaused(session)) return;
  const pauseMs = endedAt - session.pauses.at(-1).startedAt;
  if (pauseMs > LONG_PAUSE_MS) recordTimerException(context, 'long_pause', session, pauseMs);
}

/** Judged by the arrival time, so that an earlier `occurredAt` cannot keep a removal off the list. */
function recordRemovedLine(context, session, { lineId, qty, reason }) {
  const line = getLine(session, lineId, 'goods');
  if (!isRemovalReasonRequired(line, qty, context.now)) return;
  recordException(context, {
    kind: 'removed_line',
    sessionId: session.id,
    subject: line.name,
    amount: scaleAmount(line.unitPrice, qty),
    reason,
  });
}

export function recordCommandExceptions(context, { commandName, input }, previous, next) {
  if (commandName === 'removeGoodsLine') recordRemovedLine(context, previous, input);
  if (commandName === 'resumeSession') recordLongPause(context, previous, input.occurredAt);
  if (next.hasTableTime && TIMER_COMMAND_NAMES.includes(commandName) && isLateArrival(input.occurredAt, context.now)) {
    recordTimerException(context, 'late_timer', next, context.now - input.occurredAt);
  }
}

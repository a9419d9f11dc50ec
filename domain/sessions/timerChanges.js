import { DomainError } from '../errors.js';
import { isPaused, sumPausedMs } from './session.js';

export function assertNotBefore(occurredAt, eventAt) {
  if (occurredAt >= eventAt) return;
  throw new DomainError('TIMER_CONFLICT', `occurredAt ${occurredAt} precedes the timer event at ${eventAt}`, {
    occurredAt,
    eventAt,
  });
}

export function assertOnTable(session) {
  if (!session.tableId) throw new DomainError('NOT_ON_TABLE', `session ${session.id} has no table`);
}

export function assertTableAvailable(table, occurredAt) {
  const values = { label: table.label };
  if (!table.active) throw new DomainError('TABLE_INACTIVE', `table ${table.id} is not active`, values);
  if (table.sessionId) {
    throw new DomainError('TABLE_OCCUPIED', `table ${table.id} has unsettled session ${table.sessionId}`, values);
  }
  assertNotBefore(occurredAt, table.freedAt ?? 0);
}

/** The instant of the session's latest open, pause, resume, hold or transfer. */
export function getLastTimerEventAt({ startedAt, pauses, heldAt, rateChanges }) {
  const lastPause = pauses.at(-1);
  return Math.max(startedAt, lastPause?.endedAt ?? lastPause?.startedAt ?? 0, heldAt ?? 0, rateChanges.at(-1)?.at ?? 0);
}

/** A bill that was settled and reversed keeps its `endedAt` or its date, and its time is final. */
export function isTimeFinal(session) {
  return session.endedAt !== null || session.businessDate !== null;
}

function assertTimerEvent(session, occurredAt) {
  if (isTimeFinal(session)) throw new DomainError('TIME_FINAL', `session ${session.id} was settled before`);
  assertNotBefore(occurredAt, getLastTimerEventAt(session));
}

function startPause(session, startedAt) {
  return isPaused(session) ? session : { ...session, pauses: [...session.pauses, { startedAt, endedAt: null }] };
}

export function pauseSession(session, { occurredAt }) {
  assertOnTable(session);
  if (isPaused(session)) throw new DomainError('ALREADY_PAUSED', `session ${session.id} is already paused`);
  assertTimerEvent(session, occurredAt);
  return startPause(session, occurredAt);
}

export function holdSession(session, { occurredAt }) {
  if (session.status === 'held') throw new DomainError('SESSION_HELD', `session ${session.id} is already held`);
  assertTimerEvent(session, occurredAt);
  return { ...startPause(session, occurredAt), status: 'held', heldAt: occurredAt };
}

export function resumeSession(session, { occurredAt }) {
  if (session.hasTableTime) assertOnTable(session);
  if (!isPaused(session)) throw new DomainError('NOT_PAUSED', `session ${session.id} is not paused`);
  assertTimerEvent(session, occurredAt);
  const pauses = session.pauses.map((pause) => ({ ...pause, endedAt: pause.endedAt ?? occurredAt }));
  return { ...session, status: 'open', heldAt: null, pauses, pausedMs: sumPausedMs(pauses) };
}

export function transferSession(session, { table, occurredAt }) {
  if (!session.hasTableTime) throw new DomainError('NOT_ON_TABLE', `session ${session.id} is a retail session`);
  assertTableAvailable(table, occurredAt);
  assertTimerEvent(session, occurredAt);
  const rateChange = { at: occurredAt, rateCentsPerHour: table.rateCentsPerHour, rateWindows: table.rateWindows };
  return { ...session, tableId: table.id, tableLabel: table.label, rateChanges: [...session.rateChanges, rateChange] };
}

/** Holds the bill if it is not held, and frees its table and coaches. `tableLabel` stays, to say where it was played. */
export function detachSessionFromTable(session, { note, occurredAt }) {
  assertOnTable(session);
  assertTimerEvent(session, occurredAt);
  const heldSession = session.status === 'held' ? session : holdSession(session, { occurredAt });
  const lines = session.lines.map((line) =>
    line.kind === 'coach' && line.endedAt === null ? { ...line, endedAt: Math.max(line.startedAt, occurredAt) } : line,
  );
  return { ...heldSession, tableId: null, note, lines };
}

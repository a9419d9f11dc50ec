import { DomainError } from '../errors.js';
import { listActiveCoachIds } from './session.js';
import { appendLine, getLine, replaceLine } from './sessionLines.js';
import { assertNotBefore, assertOnTable } from './timerChanges.js';

export function startCoach(session, { lineId, coach, occurredAt }) {
  assertOnTable(session);
  if (session.status === 'held') throw new DomainError('SESSION_HELD', `session ${session.id} is held`);
  if (listActiveCoachIds(session).includes(coach.id)) {
    throw new DomainError('COACH_BUSY', `coach ${coach.id} already serves session ${session.id}`, { name: coach.name });
  }
  const earlierLines = session.lines.filter((line) => line.kind === 'coach' && line.refId === coach.id);
  assertNotBefore(occurredAt, Math.max(session.startedAt, ...earlierLines.map((line) => line.endedAt)));
  return appendLine(
    { ...session, coachId: session.coachId ?? coach.id },
    {
      id: lineId,
      kind: 'coach',
      refId: coach.id,
      name: coach.name,
      rateCentsPerHour: coach.rateCentsPerHour,
      startedAt: occurredAt,
      endedAt: null,
    },
  );
}

export function stopCoach(session, { lineId, occurredAt }) {
  const line = getLine(session, lineId, 'coach');
  if (line.endedAt !== null) {
    throw new DomainError('COACH_ALREADY_STOPPED', `coach line ${lineId} ended at ${line.endedAt}`, {
      name: line.name,
    });
  }
  assertNotBefore(occurredAt, line.startedAt);
  return replaceLine(session, { ...line, endedAt: occurredAt });
}

import { DomainError } from '../../domain/errors.js';
import { applySessionCommand, isCreationCommand } from '../../domain/sessions/applySessionCommand.js';

/** How long the listener may lag behind the reply to a command. */
export const SNAPSHOT_LAG_MS = 10_000;

// The last application of each command, by its input. A bill that did not change keeps its object identity.
const lastApplications = new WeakMap();

/** A command that contradicts the snapshot changes nothing here; the server refuses it when its turn comes. */
function tryCommand(session, command) {
  try {
    return applySessionCommand(session, command);
  } catch (error) {
    if (error instanceof DomainError) return session;
    throw error;
  }
}

function applyMemoized(session, command) {
  if (lastApplications.get(command.input)?.previous !== session) {
    lastApplications.set(command.input, { previous: session, next: tryCommand(session, command) });
  }
  return lastApplications.get(command.input).next;
}

function isApplied(session, { requestId }) {
  return Boolean(session?.appliedRequestIds.includes(requestId));
}

function indexById(sessions) {
  return new Map(sessions.map((session) => [session.id, session]));
}

/** The snapshot's `sessions` with each of `commands` that it does not include yet. Sessions from the server come first. */
export function projectSessions(sessions, commands) {
  if (commands.length === 0) return sessions;
  const sessionsById = indexById(sessions);
  for (const command of commands) {
    const session = sessionsById.get(command.input.sessionId) ?? null;
    const isApplicable = isCreationCommand(command.commandName) ? !session : session && !isApplied(session, command);
    const nextSession = isApplicable && applyMemoized(session, command);
    if (nextSession) sessionsById.set(nextSession.id, nextSession);
  }
  return [...sessionsById.values()];
}

/**
 * The acknowledged commands that a live snapshot has made redundant: those that it includes, and those whose bill has
 * been absent for longer than the listener lags, which means that it was settled or voided.
 */
export function listRedundantCommands(sessions, commands, deviceTime) {
  const sessionsById = indexById(sessions);
  return commands.filter((command) => {
    if (command.status !== 'acknowledged') return false;
    const session = sessionsById.get(command.input.sessionId);
    return session ? isApplied(session, command) : Math.abs(deviceTime - command.answeredAt) >= SNAPSHOT_LAG_MS;
  });
}

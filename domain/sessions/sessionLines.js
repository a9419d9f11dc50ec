import { DomainError } from '../errors.js';

export const MAX_SESSION_LINES = 200;

export function getLine(session, lineId, kind) {
  const line = session.lines.find((candidate) => candidate.id === lineId && candidate.kind === kind);
  if (!line) throw new DomainError('LINE_NOT_FOUND', `session ${session.id} has no ${kind} line ${lineId}`);
  return line;
}

/** `table` and `package` are the ids of the lines that `calculateSessionTotals` adds. */
export function appendLine(session, line) {
  if (['table', 'package', ...session.lines.map(({ id }) => id)].includes(line.id)) {
    throw new DomainError('LINE_ID_TAKEN', `session ${session.id} already has a line with id ${line.id}`);
  }
  if (session.lines.length >= MAX_SESSION_LINES) {
    throw new DomainError('TOO_MANY_LINES', `session ${session.id} already has ${MAX_SESSION_LINES} lines`, {
      limit: MAX_SESSION_LINES,
    });
  }
  return { ...session, lines: [...session.lines, line] };
}

export function replaceLine(session, nextLine) {
  return { ...session, lines: session.lines.map((line) => (line.id === nextLine.id ? nextLine : line)) };
}

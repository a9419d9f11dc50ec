import { getTableState } from '../../domain/sessions/session.js';

/**
 * One `{ id, table, session, state }` per table to show. The state comes from the sessions, which include queued
 * commands. When a queued open loses its table to another device, the server's session, which is listed first, wins.
 */
export function buildTableSlots(tables, sessions) {
  const sessionsByTableId = new Map([...sessions].reverse().map((session) => [session.tableId, session]));
  return tables
    .filter((table) => table.active || sessionsByTableId.has(table.id))
    .map((table) => {
      const session = sessionsByTableId.get(table.id) ?? null;
      return { id: table.id, table, session, state: getTableState(session) };
    });
}

/** A counter sale with nothing left on it, as when its only goods were a mistake. */
function isBlankSale({ hasTableTime, status, lines, memberId, coupon, discount, pendingReduction }) {
  return (
    !hasTableTime && status === 'open' && lines.length === 0 && !(memberId || coupon || discount || pendingReduction)
  );
}

/** A user's next counter sale continues their blank one, which after two minutes only a manager could void. */
export function findBlankSale(sessions, userId) {
  return sessions.find((session) => isBlankSale(session) && session.openedBy.id === userId);
}

/** Held bills, and counter sales that were left open; the oldest first. */
export function listWaitingSessions(sessions) {
  return sessions
    .filter((session) => session.status === 'held' || !(session.tableId || isBlankSale(session)))
    .sort((left, right) => (left.heldAt ?? left.startedAt) - (right.heldAt ?? right.startedAt));
}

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

/** Held bills, and counter sales that were left open; the oldest first. */
export function listWaitingSessions(sessions) {
  return sessions
    .filter(({ status, tableId }) => status === 'held' || !tableId)
    .sort((left, right) => (left.heldAt ?? left.startedAt) - (right.heldAt ?? right.startedAt));
}

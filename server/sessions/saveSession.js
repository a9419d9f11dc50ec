import { isDeepStrictEqual } from 'node:util';
import { sumCounters } from '../../domain/ledger/counters.js';
import { toCents } from '../../domain/money.js';
import { getStoreBalancesPath } from '../../domain/paths.js';
import { getTableState, isUnsettled, listActiveCoachIds } from '../../domain/sessions/session.js';
import { calculateSessionTotals } from '../../domain/sessions/sessionTotals.js';

function getOccupiedTableId(session) {
  return session && isUnsettled(session) ? session.tableId : null;
}

function getBalanceCounters(session, sign) {
  const isHeld = session?.status === 'held';
  return {
    occupiedTableCount: getOccupiedTableId(session) ? sign : 0,
    heldCount: isHeld ? sign : 0,
    heldCents: isHeld ? sign * toCents(calculateSessionTotals(session, session.heldAt).amountDue) : 0,
  };
}

/** Writes only the fields that differ, and so not the lines of a bill that is being settled. */
function updateChangedFields(documents, previous, next) {
  const changes = Object.keys({ ...previous, ...next })
    .filter((name) => !isDeepStrictEqual(next[name], previous[name]))
    .map((name) => [name, next[name] ?? null]);
  if (changes.length > 0) documents.update(`sessions/${next.id}`, Object.fromEntries(changes));
}

function saveTableState(documents, previous, next, freedAt) {
  const previousTableId = getOccupiedTableId(previous);
  const nextTableId = getOccupiedTableId(next);
  if (previousTableId && previousTableId !== nextTableId) {
    documents.update(`tables/${previousTableId}`, { state: 'free', sessionId: null, freedAt });
  }
  if (nextTableId && (previousTableId !== nextTableId || getTableState(previous) !== getTableState(next))) {
    documents.update(`tables/${nextTableId}`, { state: getTableState(next), sessionId: next.id });
  }
}

function saveCoachAssignments(documents, previous, next) {
  const previousCoachIds = listActiveCoachIds(previous);
  const nextCoachIds = listActiveCoachIds(next);
  for (const coachId of previousCoachIds.filter((id) => !nextCoachIds.includes(id))) {
    documents.delete(`coachAssignments/${coachId}`);
  }
  for (const coachId of nextCoachIds.filter((id) => !previousCoachIds.includes(id))) {
    documents.set(`coachAssignments/${coachId}`, { sessionId: next.id, storeId: next.storeId });
  }
}

/**
 * The only writer of session documents. It keeps the table's state, the coach assignments and the store's held and
 * occupied counters in step. `previous` is null for a new session. `freedAt` is the instant at which the session left
 * its table, if it did.
 */
export function saveSession({ documents, now }, previous, next, { freedAt = now } = {}) {
  const { id, ...fields } = next;
  if (previous) updateChangedFields(documents, previous, next);
  else documents.set(`sessions/${id}`, fields);
  saveTableState(documents, previous, next, freedAt);
  saveCoachAssignments(documents, previous, next);
  documents.increment(
    getStoreBalancesPath(next.storeId),
    sumCounters([getBalanceCounters(previous, -1), getBalanceCounters(next, 1)]),
  );
}

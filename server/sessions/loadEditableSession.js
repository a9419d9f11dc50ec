import { DomainError } from '../../domain/errors.js';
import { getCloseMarkerPath } from '../../domain/paths.js';

/** Loads an open or held session of the request's store, or throws DAY_CLOSED, ALREADY_SETTLED or SESSION_VOID. */
export async function loadEditableSession({ documents, store }, sessionId) {
  const session = await documents.getRequired(`sessions/${sessionId}`, { storeId: store.id });
  const date = session.businessDate;
  if (date && (await documents.get(getCloseMarkerPath(store.id, date)))) {
    throw new DomainError('DAY_CLOSED', `session ${sessionId} belongs to closed date ${date}`, { date });
  }
  if (session.status === 'settled') throw new DomainError('ALREADY_SETTLED', `session ${sessionId} is settled`);
  if (session.status === 'void') throw new DomainError('SESSION_VOID', `session ${sessionId} is void`);
  return session;
}

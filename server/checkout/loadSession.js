import { DomainError } from '../../domain/errors.js';
import { assertDateOpen } from '../ledger/postLedgerEntry.js';

export function loadSession({ documents, store }, sessionId) {
  return documents.getRequired(`sessions/${sessionId}`, { storeId: store.id });
}

/** A settled session whose business date is still open. */
export async function loadCorrectableSession(context, sessionId) {
  const session = await loadSession(context, sessionId);
  if (session.status !== 'settled') {
    throw new DomainError('BILL_NOT_SETTLED', `session ${sessionId} has status ${session.status}, not settled`);
  }
  await assertDateOpen(context, session.businessDate);
  return session;
}

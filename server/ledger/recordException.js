import { getStoreDate } from '../../domain/time.js';

/** Records an event that the daily close lists by staff member. docs/data-model.md lists the kinds. */
export function recordException({ documents, services, store, user, now }, { kind, ...fields }) {
  documents.create(`exceptions/${services.generateId()}`, {
    kind,
    storeId: store.id,
    businessDate: getStoreDate(store, now),
    at: now,
    userId: user.id,
    userName: user.name,
    sessionId: null,
    subject: null,
    amount: null,
    reason: null,
    ...fields,
  });
}

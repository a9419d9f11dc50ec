import { DomainError } from '../../domain/errors.js';

/** Loads a booking or reservation: a member's own when a member calls, or one of `context.store` when staff do. */
export async function loadOwnRecord({ documents, user, store, memberId }, path) {
  if (user) return documents.getRequired(path, { storeId: store.id });
  const record = await documents.getRequired(path);
  if (!memberId || record.memberId !== memberId) {
    throw new DomainError('NOT_FOUND', `document ${path} does not belong to member ${memberId}`);
  }
  return record;
}

export function assertBooked({ id, status }) {
  if (status !== 'booked') throw new DomainError('BOOKING_NOT_ACTIVE', `booking ${id} has status ${status}`);
}

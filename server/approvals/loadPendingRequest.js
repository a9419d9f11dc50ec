import { DomainError } from '../../domain/errors.js';

/** Reading the request in the transaction makes its review or withdrawal happen once. */
export async function loadPendingRequest({ documents }, { storeId, requestId }) {
  const request = await documents.getRequired(`requests/${requestId}`, { storeId });
  if (request.isWithdrawn) throw new DomainError('REQUEST_WITHDRAWN', `request ${requestId} was withdrawn`);
  if (request.status !== 'pending') {
    throw new DomainError('ALREADY_REVIEWED', `request ${requestId} has status ${request.status}`, {
      name: request.reviewerName,
    });
  }
  return request;
}

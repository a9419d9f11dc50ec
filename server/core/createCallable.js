import { logger } from 'firebase-functions';
import { HttpsError, onCall } from 'firebase-functions/https';
import { DomainError } from '../../domain/errors.js';

const CODE_BY_REASON = {
  UNAUTHENTICATED: 'unauthenticated',
  PERMISSION_DENIED: 'permission-denied',
  INVALID_INPUT: 'invalid-argument',
  REQUEST_TOO_LARGE: 'invalid-argument',
  NOT_FOUND: 'not-found',
  RATE_LIMITED: 'resource-exhausted',
};

function toHttpsError(error) {
  if (error instanceof DomainError) {
    const details = { reason: error.reason, values: error.values };
    return new HttpsError(CODE_BY_REASON[error.reason] ?? 'failed-precondition', error.message, details);
  }
  logger.error('callable failed with an unexpected error', error);
  // The reason distinguishes a crash from a network failure, which the client SDK also reports as `internal`.
  return new HttpsError('internal', 'unexpected server error', { reason: 'SERVER_ERROR', values: {} });
}

/** `handleRequest(request)` returns `{ result, serverTime }`. Every error reaches the app with `details.reason`. */
export function createCallable(handleRequest, options = {}) {
  return onCall(options, async (request) => {
    try {
      return await handleRequest(request);
    } catch (error) {
      throw toHttpsError(error);
    }
  });
}

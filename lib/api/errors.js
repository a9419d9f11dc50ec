import { DomainError } from '../../domain/errors.js';

const REASON_BY_FIREBASE_CODE = {
  'permission-denied': 'PERMISSION_DENIED',
  unauthenticated: 'UNAUTHENTICATED',
  'deadline-exceeded': 'TIMEOUT',
  // A callable that never reached the server fails as `internal`; a crash on the server carries its own reason.
  internal: 'NETWORK_ERROR',
  unavailable: 'NETWORK_ERROR',
  'resource-exhausted': 'NETWORK_ERROR',
  'network-request-failed': 'NETWORK_ERROR',
  'invalid-credential': 'WRONG_CREDENTIALS',
  'invalid-email': 'WRONG_CREDENTIALS',
  'wrong-password': 'WRONG_CREDENTIALS',
  'user-not-found': 'WRONG_CREDENTIALS',
  'user-disabled': 'WRONG_CREDENTIALS',
  'too-many-requests': 'RATE_LIMITED',
  'user-token-expired': 'UNAUTHENTICATED',
};

/** Converts any thrown value to a DomainError, so that screens handle `reason` and `values` alone. */
export function toDomainError(error) {
  if (error instanceof DomainError) return error;
  const { reason, values } = error.details ?? error;
  const firebaseCode = String(error.code).split('/').at(-1);
  return new DomainError(reason ?? REASON_BY_FIREBASE_CODE[firebaseCode] ?? 'UNEXPECTED', error.message, values);
}

/** The error as plain data, for Redux and storage. */
export function serializeError(error) {
  const { reason, values } = toDomainError(error);
  return { reason, values };
}

/** True when no reply arrived, so the server may or may not have run the command. */
export function isConnectionError({ reason }) {
  return reason === 'NETWORK_ERROR' || reason === 'TIMEOUT';
}

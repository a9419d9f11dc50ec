import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { DomainError } from '../../domain/errors.js';
import { MINUTE_MS } from '../../domain/time.js';
import { runChainTransaction } from '../core/chainDocuments.js';

const MAX_FAILED_ATTEMPTS = 5;
const LOCKOUT_MS = 15 * MINUTE_MS;
const HASH_BYTES = 32;

const deriveKey = promisify(scrypt);

function getPinPath(memberId) {
  return `memberPins/${memberId}`;
}

export async function writeMemberPin({ documents }, memberId, pin) {
  const salt = randomBytes(16).toString('hex');
  const hash = (await deriveKey(pin, salt, HASH_BYTES)).toString('hex');
  documents.set(getPinPath(memberId), { salt, hash, failedAttemptCount: 0, lockedUntil: 0 });
  documents.update(`members/${memberId}`, { hasPin: true });
}

export function deleteMemberPin({ documents }, memberId) {
  documents.delete(getPinPath(memberId));
  documents.update(`members/${memberId}`, { hasPin: false });
}

function createLockoutError(memberId, remainingMs) {
  return new DomainError('PIN_LOCKED', `PIN of member ${memberId} is locked for ${remainingMs} ms`, {
    field: 'pin',
    count: Math.ceil(remainingMs / MINUTE_MS),
  });
}

/** Returns the refusal instead of throwing it, so that the transaction commits the failed attempt. */
async function recordPinAttempt(documents, { memberId, pin, now }) {
  const path = getPinPath(memberId);
  const stored = await documents.getRequired(path);
  if (stored.lockedUntil > now) return createLockoutError(memberId, stored.lockedUntil - now);

  if (timingSafeEqual(await deriveKey(pin, stored.salt, HASH_BYTES), Buffer.from(stored.hash, 'hex'))) {
    if (stored.failedAttemptCount > 0) documents.update(path, { failedAttemptCount: 0 });
    return null;
  }
  const failedAttemptCount = stored.failedAttemptCount + 1;
  if (failedAttemptCount >= MAX_FAILED_ATTEMPTS) {
    documents.update(path, { failedAttemptCount: 0, lockedUntil: now + LOCKOUT_MS });
    return createLockoutError(memberId, LOCKOUT_MS);
  }
  documents.update(path, { failedAttemptCount });
  return new DomainError('WRONG_PIN', `pin does not match (memberId=${memberId})`, {
    field: 'pin',
    count: MAX_FAILED_ATTEMPTS - failedAttemptCount,
  });
}

/** Attempts are counted in a transaction of their own, because a refusal rolls the command's transaction back. */
export async function assertMemberPin({ services, chainId, now }, member, pin) {
  if (!member.hasPin) return;
  if (!pin) throw new DomainError('PIN_REQUIRED', `member ${member.id} has a PIN`, { field: 'pin' });
  const refusal = await runChainTransaction(services.firestore, chainId, (documents) =>
    recordPinAttempt(documents, { memberId: member.id, pin, now }),
  );
  if (refusal) throw refusal;
}

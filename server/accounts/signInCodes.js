import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '../../domain/accounts/schemas.js';
import { DomainError } from '../../domain/errors.js';
import { MINUTE_MS } from '../../domain/time.js';
import { runChainTransaction } from '../core/chainDocuments.js';
import { hashKey } from './hashKey.js';

const MAX_ATTEMPT_COUNT = 5;
const SALT_BYTES = 16;
const HASH_BYTES = 32;

function hashCode(code, salt) {
  return promisify(scrypt)(code, salt, HASH_BYTES);
}

export function getSignInCodePath(identifier) {
  return `/signInCodes/${hashKey(identifier)}`;
}

/** Returns a new code and stores its hash in place of any earlier one. */
export async function issueSignInCode(documents, identifier, now) {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const salt = randomBytes(SALT_BYTES);
  documents.set(getSignInCodePath(identifier), {
    salt,
    codeHash: await hashCode(code, salt),
    attemptCount: 0,
    expiresAt: new Date(now + CODE_LIFETIME_MINUTES * MINUTE_MS),
  });
  return code;
}

/** Spends the code, or throws the reason why it is refused. */
export async function redeemSignInCode(firestore, { identifier, code }, now) {
  const path = getSignInCodePath(identifier);
  // The refusal is returned and thrown after the commit, because throwing would roll back the attempt count.
  const refusalReason = await runChainTransaction(firestore, null, async (documents) => {
    const stored = await documents.get(path);
    if (!stored || now >= stored.expiresAt.toMillis()) return 'CODE_EXPIRED';
    if (stored.attemptCount >= MAX_ATTEMPT_COUNT) return 'CODE_LOCKED';
    if (timingSafeEqual(await hashCode(code, stored.salt), stored.codeHash)) {
      documents.delete(path);
      return null;
    }
    const attemptCount = stored.attemptCount + 1;
    documents.update(path, { attemptCount });
    return attemptCount < MAX_ATTEMPT_COUNT ? 'WRONG_CODE' : 'CODE_LOCKED';
  });
  if (refusalReason) throw new DomainError(refusalReason, `sign-in code refused: ${refusalReason}`, { field: 'code' });
}

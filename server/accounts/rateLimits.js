import { CODE_RESEND_DELAY_MS } from '../../domain/accounts/schemas.js';
import { DomainError } from '../../domain/errors.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time.js';
import { hashKey } from './hashKey.js';

// Limits by IP address are wide, because a hall's staff and guests share one.
export const RATE_LIMITS = {
  codeResend: { maxCount: 1, windowMs: CODE_RESEND_DELAY_MS },
  codesPerHour: { maxCount: 5, windowMs: HOUR_MS },
  codesPerDay: { maxCount: 15, windowMs: DAY_MS },
  codesByAddress: { maxCount: 300, windowMs: HOUR_MS },
  passwordAttempts: { maxCount: 10, windowMs: 15 * MINUTE_MS },
  passwordAttemptsByAddress: { maxCount: 100, windowMs: 15 * MINUTE_MS },
  hallLookupsByAddress: { maxCount: 600, windowMs: HOUR_MS },
  invitationsBySender: { maxCount: 100, windowMs: DAY_MS },
};

function getCounterPath(limitName, key) {
  return `/rateLimits/${hashKey(`${limitName}:${key}`)}`;
}

/** Counts one use under each limit in `keysByLimit`, inside a transaction. Throws RATE_LIMITED if one is used up. */
export async function consumeRateLimits(documents, keysByLimit, now) {
  for (const [limitName, key] of Object.entries(keysByLimit)) {
    const { maxCount, windowMs } = RATE_LIMITS[limitName];
    const path = getCounterPath(limitName, key);
    const counter = await documents.get(path);
    const { count, resetAt } = counter?.resetAt > now ? counter : { count: 0, resetAt: now + windowMs };
    if (count >= maxCount) {
      throw new DomainError('RATE_LIMITED', `limit ${limitName} allows ${maxCount} uses in ${windowMs} ms`, {
        limitName,
      });
    }
    documents.set(path, { count: count + 1, resetAt, expiresAt: new Date(resetAt) });
  }
}

export function resetRateLimit(documents, limitName, key) {
  documents.delete(getCounterPath(limitName, key));
}

import { createHash } from 'node:crypto';

/** A document id for `key`, which may be personal or hold characters that an id cannot. */
export function hashKey(key) {
  return createHash('sha256').update(key).digest('hex');
}

import { randomInt, randomUUID } from 'node:crypto';

// Accounts and rate limits outlive a test's chain, so each test takes identifiers of its own.

export function createUniqueEmail() {
  return `${randomUUID()}@baize.test`;
}

/** A Chinese mobile number in E.164. */
export function createUniquePhone() {
  return `+86138${randomInt(10_000_000, 100_000_000)}`;
}

/** The last `{ subject, text }` sent to `identifier` (a lower-case e-mail address or an E.164 number), or null. */
export function readLastMessage({ documents }, identifier) {
  return documents.get(`/devMessages/${identifier}`);
}

export async function readLastCode(chain, identifier) {
  const { text } = await readLastMessage(chain, identifier);
  return /^\d{6}/.exec(text)[0];
}

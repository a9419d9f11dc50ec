import { randomUUID } from 'node:crypto';
import { isEmail } from '../../domain/accounts/identifier.js';

/** Firebase Auth checks a password by e-mail only, so an account without one gets an address that receives no mail. */
export function getInternalEmail(userId) {
  return `${userId}@accounts.baize.invalid`;
}

/** The Auth user record of `identifier`, or null. */
export async function findAccount(auth, identifier) {
  const { users } = await auth.getUsers([isEmail(identifier) ? { email: identifier } : { phoneNumber: identifier }]);
  return users[0] ?? null;
}

/** The account of the person who has just proved `identifier` by code, created if there is none. */
export async function resolveProvenAccount(auth, identifier) {
  const account = await findAccount(auth, identifier);
  if (!isEmail(identifier)) return account ?? auth.createUser({ phoneNumber: identifier });
  if (account?.emailVerified) return account;
  // Anyone can register any address with Firebase Auth. Such an account loses the address and gains nothing.
  if (account) await auth.updateUser(account.uid, { email: getInternalEmail(account.uid) });
  return auth.createUser({ email: identifier, emailVerified: true });
}

/** Replaces the password and signs the account out on every device. */
export async function setPassword(auth, { uid, email }, password) {
  await auth.updateUser(uid, email ? { password } : { password, email: getInternalEmail(uid) });
  await auth.revokeRefreshTokens(uid);
}

export function discardCredentials(auth, { uid, email }) {
  return email ? setPassword(auth, { uid, email }, `${randomUUID()}-Aa1`) : auth.revokeRefreshTokens(uid);
}

// Each handler takes `{ services, now, ipAddress }` and the parsed input. None of their replies depends on whether an
// account exists until the caller has proved a code or a password.
import { DomainError } from '../../domain/errors.js';
import { runChainTransaction } from '../core/chainDocuments.js';
import { refreshClaims } from '../core/claims.js';
import { acceptInvitation } from '../staff/acceptInvitation.js';
import { findAccount, getInternalEmail, resolveProvenAccount, setPassword } from './authAccounts.js';
import { MESSAGE_TEXTS } from './messageTexts.js';
import { consumeRateLimits, resetRateLimit } from './rateLimits.js';
import { assertReachable, sendMessage } from './sendMessage.js';
import { issueSignInCode, redeemSignInCode } from './signInCodes.js';

async function createSignInToken(services, userId) {
  await refreshClaims(services, userId);
  return { token: await services.auth.createCustomToken(userId) };
}

export async function requestSignInCode({ services, now, ipAddress }, { identifier, language }) {
  assertReachable(services, identifier);
  const code = await runChainTransaction(services.firestore, null, async (documents) => {
    await consumeRateLimits(
      documents,
      { codesByAddress: ipAddress, codesPerDay: identifier, codesPerHour: identifier, codeResend: identifier },
      now,
    );
    return issueSignInCode(documents, identifier, now);
  });
  if (await sendMessage(services, identifier, MESSAGE_TEXTS[language].buildCodeMessage({ code }))) return {};

  await runChainTransaction(services.firestore, null, (documents) =>
    resetRateLimit(documents, 'codeResend', identifier),
  );
  throw new DomainError('DELIVERY_FAILED', 'the provider did not accept the sign-in code');
}

/** Signs in or signs up. With `newPassword` it is also the password reset. */
export async function verifySignInCode({ services, now }, { identifier, code, newPassword }) {
  await redeemSignInCode(services.firestore, { identifier, code }, now);
  const account = await resolveProvenAccount(services.auth, identifier);
  await acceptInvitation(services, account, identifier);
  if (newPassword) await setPassword(services.auth, account, newPassword);
  // A spent code needs no resend delay, so signing in and then setting a password does not wait.
  await runChainTransaction(services.firestore, null, (documents) =>
    resetRateLimit(documents, 'codeResend', identifier),
  );
  return createSignInToken(services, account.uid);
}

/** For phone numbers; the app checks an e-mail and password with Firebase Auth directly. */
export async function verifyPassword({ services, now, ipAddress }, { identifier, password }) {
  await runChainTransaction(services.firestore, null, (documents) =>
    consumeRateLimits(documents, { passwordAttemptsByAddress: ipAddress, passwordAttempts: identifier }, now),
  );
  const account = await findAccount(services.auth, identifier);
  // An unknown number is checked too, so that its refusal takes as long as that of a wrong password.
  const email = account?.email ?? getInternalEmail(services.generateId());
  if (!(await services.passwordService.isCorrect({ email, password }))) {
    throw new DomainError('WRONG_CREDENTIALS', 'identifier and password do not match', { field: 'password' });
  }
  await runChainTransaction(services.firestore, null, (documents) =>
    resetRateLimit(documents, 'passwordAttempts', identifier),
  );
  return createSignInToken(services, account.uid);
}

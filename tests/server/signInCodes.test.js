import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '../../domain/time.js';
import { consumeRateLimits, RATE_LIMITS } from '../../server/accounts/rateLimits.js';
import { getSignInCodePath } from '../../server/accounts/signInCodes.js';
import { runChainTransaction } from '../../server/core/chainDocuments.js';
import { createUniqueEmail, createUniquePhone, readLastMessage } from '../support/accountFixtures.js';
import { createSignInHarness } from '../support/createSignInHarness.js';
import { createTestChain } from '../support/createTestChain.js';

async function startSignIn(identifier = createUniqueEmail()) {
  const signIn = createSignInHarness();
  const code = await signIn.requestCode(identifier);
  return { signIn, identifier, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

async function enterWrongCodes({ signIn, identifier, wrongCode }, attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) await assert.rejects(signIn.verifyCode(identifier, wrongCode));
}

test('a code sent by e-mail signs in with a verified address', async () => {
  const { signIn, identifier, code } = await startSignIn();
  const { email, emailVerified } = await signIn.verifyCode(identifier, code);
  assert.deepEqual({ email, emailVerified }, { email: identifier, emailVerified: true });
});

test('a code sent by text message signs in with the phone number', async () => {
  const { signIn, identifier, code } = await startSignIn(createUniquePhone());
  assert.equal((await signIn.verifyCode(identifier, code)).phoneNumber, identifier);
});

test('a staff member signs in by code to their own account and claims', async () => {
  const chain = await createTestChain();
  const account = await createSignInHarness().signInByCode(chain.cashier.email);
  assert.equal(account.uid, chain.cashier.id);
  assert.equal(account.customClaims.roleId, 'cashier');
});

test('only a hash of the code is stored', async () => {
  const { signIn, identifier, code } = await startSignIn();
  const { id, salt, codeHash, expiresAt, ...otherFields } = await signIn.documents.get(getSignInCodePath(identifier));
  assert.deepEqual(otherFields, { attemptCount: 0 });
  assert.ok(![salt, codeHash].some((bytes) => bytes.includes(code)));
});

test('a wrong code is refused beside its field', async () => {
  const { signIn, identifier, wrongCode } = await startSignIn();
  await assert.rejects(signIn.verifyCode(identifier, wrongCode), { reason: 'WRONG_CODE', values: { field: 'code' } });
});

test('the fifth attempt may still succeed', async () => {
  const attempt = await startSignIn();
  await enterWrongCodes(attempt, 4);
  assert.equal((await attempt.signIn.verifyCode(attempt.identifier, attempt.code)).email, attempt.identifier);
});

test('the right code is refused after five wrong ones', async () => {
  const attempt = await startSignIn();
  await enterWrongCodes(attempt, 5);
  await assert.rejects(attempt.signIn.verifyCode(attempt.identifier, attempt.code), { reason: 'CODE_LOCKED' });
});

test('a code works until just before ten minutes', async () => {
  const { signIn, identifier, code } = await startSignIn();
  signIn.clock.advance(10 * MINUTE_MS - 1);
  assert.equal((await signIn.verifyCode(identifier, code)).email, identifier);
});

test('a code expires after ten minutes', async () => {
  const { signIn, identifier, code } = await startSignIn();
  signIn.clock.advance(10 * MINUTE_MS);
  await assert.rejects(signIn.verifyCode(identifier, code), { reason: 'CODE_EXPIRED' });
});

test('a code entered on two devices at once signs in one', async () => {
  const { signIn, identifier, code } = await startSignIn();
  const outcomes = await Promise.allSettled([signIn.verifyCode(identifier, code), signIn.verifyCode(identifier, code)]);
  assert.deepEqual(outcomes.map(({ reason }) => reason?.reason ?? 'signed in').sort(), ['CODE_EXPIRED', 'signed in']);
});

test('a code works for no other identifier', async () => {
  const { signIn, code } = await startSignIn();
  await assert.rejects(signIn.verifyCode(createUniqueEmail(), code), { reason: 'CODE_EXPIRED' });
});

test('a second code within a minute is refused', async () => {
  const { signIn, identifier } = await startSignIn();
  signIn.clock.advance(MINUTE_MS - 1);
  await assert.rejects(signIn.requestCode(identifier), { reason: 'RATE_LIMITED' });
});

test('a code that was sent again works after the first was locked', async () => {
  const attempt = await startSignIn();
  await enterWrongCodes(attempt, 5);
  attempt.signIn.clock.advance(MINUTE_MS);
  assert.equal((await attempt.signIn.signInByCode(attempt.identifier)).email, attempt.identifier);
});

test('a sixth code waits until the hour has passed', async () => {
  const signIn = createSignInHarness();
  const identifier = createUniqueEmail();
  for (let index = 0; index < 5; index += 1) {
    await signIn.requestCode(identifier);
    signIn.clock.advance(MINUTE_MS);
  }
  await assert.rejects(signIn.requestCode(identifier), { reason: 'RATE_LIMITED' });
  signIn.clock.advance(HOUR_MS);
  assert.match(await signIn.requestCode(identifier), /^\d{6}$/);
});

test('codes are limited by the address that the front end appended', async () => {
  const signIn = createSignInHarness();
  const address = randomUUID();
  for (let index = 0; index < RATE_LIMITS.codesByAddress.maxCount; index += 1) {
    await runChainTransaction(signIn.services.firestore, null, (documents) =>
      consumeRateLimits(documents, { codesByAddress: address }, signIn.clock.getTime()),
    );
  }
  const request = { identifier: createUniqueEmail() };
  await assert.rejects(signIn.callFunction('requestSignInCode', request, { forwardedFor: `other, ${address}` }), {
    reason: 'RATE_LIMITED',
  });
});

test('the reply to a code request is the same with and without an account', async () => {
  const chain = await createTestChain();
  const signIn = createSignInHarness();
  const knownReply = await signIn.callFunction('requestSignInCode', { identifier: chain.owner.email });
  assert.deepEqual(await signIn.callFunction('requestSignInCode', { identifier: createUniqueEmail() }), knownReply);
});

test('asking for a code creates no account', async () => {
  const { signIn, identifier } = await startSignIn();
  await assert.rejects(signIn.services.auth.getUserByEmail(identifier), { code: 'auth/user-not-found' });
});

test('the message is written in the language of the app', async () => {
  const signIn = createSignInHarness();
  const identifier = createUniqueEmail();
  await signIn.callFunction('requestSignInCode', { identifier, language: 'zh' });
  assert.equal((await readLastMessage(signIn, identifier)).subject, '您的 Baize 验证码');
});

test('without an SMS gateway a phone code is refused with the cause', async () => {
  const signIn = createSignInHarness({ smsService: { isConfigured: () => false } });
  await assert.rejects(signIn.requestCode(createUniquePhone()), { reason: 'SMS_UNAVAILABLE' });
});

test('a failed delivery is reported and can be retried at once', async (context) => {
  context.mock.method(process.stderr, 'write', () => true);
  const identifier = createUniqueEmail();
  const failingSignIn = createSignInHarness({
    emailService: { send: () => Promise.reject(new Error('mailbox full')) },
  });
  await assert.rejects(failingSignIn.requestCode(identifier), { reason: 'DELIVERY_FAILED' });
  assert.match(await createSignInHarness().requestCode(identifier), /^\d{6}$/);
});

for (const data of [null, {}, { identifier: 42 }, { identifier: 'wang@' }, { identifier: '13900000001' }]) {
  test(`a code request of ${JSON.stringify(data)} is invalid input`, async () => {
    await assert.rejects(createSignInHarness().callFunction('requestSignInCode', data), { reason: 'INVALID_INPUT' });
  });
}

test('the dev senders print each code on a tagged line', async () => {
  const { signIn, identifier, code } = await startSignIn(createUniquePhone());
  assert.ok(signIn.printedLines[0].startsWith(`[sms] ${identifier}: ${code}`));
});

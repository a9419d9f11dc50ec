import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../../domain/time.js';
import { createUniqueEmail, createUniquePhone } from '../support/accountFixtures.js';
import { createSignInHarness } from '../support/createSignInHarness.js';

const PASSWORD = 'side-pocket-8';

async function createPhoneAccount() {
  const signIn = createSignInHarness();
  const phone = createUniquePhone();
  const { uid } = await signIn.signInByCode(phone, { newPassword: PASSWORD });
  return { signIn, phone, uid };
}

test('a phone number signs in with the password that it set by code', async () => {
  const { signIn, phone, uid } = await createPhoneAccount();
  assert.equal((await signIn.signInByPassword(phone, PASSWORD)).uid, uid);
});

test('a wrong password, an unknown number and an account without a password get the same refusal', async () => {
  const { signIn, phone } = await createPhoneAccount();
  const { phoneNumber: phoneWithoutPassword } = await signIn.signInByCode(createUniquePhone());
  for (const identifier of [phone, createUniquePhone(), phoneWithoutPassword]) {
    await assert.rejects(signIn.signInByPassword(identifier, 'not-the-password'), {
      message: 'identifier and password do not match',
      reason: 'WRONG_CREDENTIALS',
    });
  }
});

test('ten wrong passwords block the number for fifteen minutes', async () => {
  const { signIn, phone, uid } = await createPhoneAccount();
  for (let index = 0; index < 10; index += 1) await assert.rejects(signIn.signInByPassword(phone, 'not-the-password'));
  await assert.rejects(signIn.signInByPassword(phone, PASSWORD), { reason: 'RATE_LIMITED' });
  signIn.clock.advance(15 * MINUTE_MS);
  assert.equal((await signIn.signInByPassword(phone, PASSWORD)).uid, uid);
});

test('a reset replaces the old password', async () => {
  const { signIn, phone, uid } = await createPhoneAccount();
  await signIn.signInByCode(phone, { newPassword: 'corner-pocket-9' });
  await assert.rejects(signIn.signInByPassword(phone, PASSWORD), { reason: 'WRONG_CREDENTIALS' });
  assert.equal((await signIn.signInByPassword(phone, 'corner-pocket-9')).uid, uid);
});

test('signing in by code keeps the password', async () => {
  const { signIn, phone, uid } = await createPhoneAccount();
  await signIn.signInByCode(phone);
  assert.equal((await signIn.signInByPassword(phone, PASSWORD)).uid, uid);
});

test('a password that is too short is refused without spending the code', async () => {
  const signIn = createSignInHarness();
  const email = createUniqueEmail();
  const code = await signIn.requestCode(email);
  await assert.rejects(signIn.verifyCode(email, code, { newPassword: 'short' }), { reason: 'INVALID_INPUT' });
  assert.equal((await signIn.verifyCode(email, code, { newPassword: PASSWORD })).email, email);
});

test('an account that registered an address without proving it loses the address to the person who does', async () => {
  const signIn = createSignInHarness();
  const email = createUniqueEmail();
  const unprovenAccount = await signIn.services.auth.createUser({ email, password: PASSWORD });
  assert.notEqual((await signIn.signInByCode(email)).uid, unprovenAccount.uid);
  await assert.rejects(signIn.signInByPassword(email, PASSWORD), { reason: 'WRONG_CREDENTIALS' });
});

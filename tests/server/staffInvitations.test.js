import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadStaffActor } from '../../dev/server/createActor.js';
import { DAY_MS } from '../../domain/time.js';
import { createUniqueEmail, createUniquePhone, readLastMessage } from '../support/accountFixtures.js';
import { createSignInHarness } from '../support/createSignInHarness.js';
import { createTestChain } from '../support/createTestChain.js';

async function setUpChain() {
  const chain = await createTestChain({ tableCount: 0 });
  const signIn = createSignInHarness({ clock: chain.clock });
  Object.assign(chain.services, signIn.services);
  const identifier = createUniqueEmail();
  const inviteStaff = (actor, input) =>
    actor.execute('inviteStaff', {
      identifier,
      name: 'Chen Yu',
      roleId: 'cashier',
      storeIds: [chain.storeId],
      ...input,
    });
  return { chain, signIn, identifier, inviteStaff };
}

test('the invitee gets a message that names the hall and who invited them', async () => {
  const { chain, identifier, inviteStaff } = await setUpChain();
  await inviteStaff(chain.manager);
  assert.match((await readLastMessage(chain, identifier)).text, /^Wang Jing invited you to work at Corner Pocket/);
});

test('proving the address by code joins the chain with the invited role and stores', async () => {
  const { chain, signIn, identifier, inviteStaff } = await setUpChain();
  await inviteStaff(chain.manager);
  const { chainId, roleId, storeIds } = (await signIn.signInByCode(identifier)).customClaims;
  assert.deepEqual(
    { chainId, roleId, storeIds },
    { chainId: chain.chainId, roleId: 'cashier', storeIds: [chain.storeId] },
  );
});

test('a phone number typed in national form joins by its code', async () => {
  const { chain, signIn, inviteStaff } = await setUpChain();
  const phone = createUniquePhone();
  await inviteStaff(chain.manager, { identifier: phone.slice(3), country: 'CN' });
  const { uid } = await signIn.signInByCode(phone);
  assert.equal((await chain.documents.get(`users/${uid}`)).phone, phone);
});

test('an accepted invitation leaves the list', async () => {
  const { chain, signIn, identifier, inviteStaff } = await setUpChain();
  await inviteStaff(chain.manager);
  await signIn.signInByCode(identifier);
  assert.deepEqual((await chain.manager.query('listInvitations')).items, []);
});

test('signing in by password does not accept an invitation', async () => {
  const { chain, signIn, identifier, inviteStaff } = await setUpChain();
  await signIn.signInByCode(identifier, { newPassword: 'earlier-password' });
  await inviteStaff(chain.manager);
  assert.equal((await signIn.signInByPassword(identifier, 'earlier-password')).customClaims, undefined);
});

test('joining discards a password from before the proof', async () => {
  const { chain, signIn, identifier, inviteStaff } = await setUpChain();
  await signIn.signInByCode(identifier, { newPassword: 'earlier-password' });
  await inviteStaff(chain.manager);
  await signIn.signInByCode(identifier);
  await assert.rejects(signIn.signInByPassword(identifier, 'earlier-password'), { reason: 'WRONG_CREDENTIALS' });
});

test('joining revokes the sign-ins from before the proof', async (context) => {
  const { chain, signIn, inviteStaff } = await setUpChain();
  const { uid, phoneNumber } = await signIn.signInByCode(createUniquePhone());
  await inviteStaff(chain.manager, { identifier: phoneNumber });
  const revocations = context.mock.method(signIn.services.auth, 'revokeRefreshTokens').mock;
  await signIn.signInByCode(phoneNumber);
  assert.deepEqual(revocations.calls[0].arguments, [uid]);
});

test('a withdrawn invitation joins nobody', async () => {
  const { chain, signIn, identifier, inviteStaff } = await setUpChain();
  const { invitationId } = await inviteStaff(chain.manager);
  await chain.manager.execute('cancelInvitation', { invitationId });
  assert.equal((await signIn.signInByCode(identifier)).customClaims, undefined);
});

test('an invitation lapses after fourteen days', async () => {
  const { chain, signIn, identifier, inviteStaff } = await setUpChain();
  await inviteStaff(chain.manager);
  chain.clock.advance(14 * DAY_MS);
  assert.equal((await signIn.signInByCode(identifier)).customClaims, undefined);
  assert.equal((await chain.manager.query('listInvitations')).items[0].isValid, false);
});

test('sending a lapsed invitation again renews it', async () => {
  const { chain, signIn, identifier, inviteStaff } = await setUpChain();
  await inviteStaff(chain.manager);
  chain.clock.advance(14 * DAY_MS);
  await inviteStaff(chain.manager);
  assert.equal((await signIn.signInByCode(identifier)).customClaims.roleId, 'cashier');
});

test('an invitation lapses when its sender is deactivated', async () => {
  const { chain, signIn, identifier, inviteStaff } = await setUpChain();
  await inviteStaff(chain.manager);
  await chain.owner.execute('deactivateStaff', { userId: chain.manager.id });
  assert.equal((await signIn.signInByCode(identifier)).customClaims, undefined);
});

test('a manager cannot invite an owner', async () => {
  const { chain, inviteStaff } = await setUpChain();
  await assert.rejects(inviteStaff(chain.manager, { roleId: 'owner' }), { reason: 'PERMISSION_DENIED' });
});

test('a manager cannot invite to another store', async () => {
  const { chain, inviteStaff } = await setUpChain();
  await assert.rejects(inviteStaff(chain.manager, { storeIds: [chain.otherStoreId] }), { reason: 'PERMISSION_DENIED' });
});

test("a manager can neither see, replace nor withdraw another store's invitation", async () => {
  const { chain, inviteStaff } = await setUpChain();
  const { invitationId } = await inviteStaff(chain.otherManager, { storeIds: [chain.otherStoreId] });
  assert.deepEqual((await chain.manager.query('listInvitations')).items, []);
  await assert.rejects(inviteStaff(chain.manager), { reason: 'PERMISSION_DENIED' });
  await assert.rejects(chain.manager.execute('cancelInvitation', { invitationId }), { reason: 'PERMISSION_DENIED' });
});

test('an invitation needs a store', async () => {
  const { chain, inviteStaff } = await setUpChain();
  await assert.rejects(inviteStaff(chain.manager, { storeIds: [] }), { message: /storeIds: STORE_REQUIRED/ });
});

test('an invitation to a store that does not exist is refused', async () => {
  const { chain, inviteStaff } = await setUpChain();
  await assert.rejects(inviteStaff(chain.owner, { storeIds: ['missing'] }), { reason: 'NOT_FOUND' });
});

test('someone on the staff cannot be invited again', async () => {
  const { chain, inviteStaff } = await setUpChain();
  await assert.rejects(inviteStaff(chain.owner, { identifier: chain.coach.email }), { reason: 'ALREADY_ON_STAFF' });
});

test('without an SMS gateway invitations go by e-mail only', async () => {
  const { chain, inviteStaff } = await setUpChain();
  chain.services.smsService = { isConfigured: () => false };
  await assert.rejects(inviteStaff(chain.manager, { identifier: createUniquePhone() }), { reason: 'SMS_UNAVAILABLE' });
});

test('an invitation whose message fails is kept and reported as undelivered', async (context) => {
  context.mock.method(process.stderr, 'write', () => true);
  const { chain, inviteStaff } = await setUpChain();
  chain.services.emailService = { send: () => Promise.reject(new Error('mailbox full')) };
  assert.equal((await inviteStaff(chain.manager)).isDelivered, false);
  assert.equal((await chain.manager.query('listInvitations')).items.length, 1);
});

test('replaying an invitation reports its delivery and sends no second message', async () => {
  const { chain, signIn, identifier } = await setUpChain();
  const input = { identifier, name: 'Chen Yu', roleId: 'cashier', storeIds: [chain.storeId] };
  await chain.manager.execute('inviteStaff', input, { requestId: 'invite-1' });
  const { isDelivered } = await chain.manager.execute('inviteStaff', input, { requestId: 'invite-1' });
  assert.deepEqual({ isDelivered, messageCount: signIn.printedLines.length }, { isDelivered: true, messageCount: 1 });
});

test("another chain's invitation does not take an active staff member", async () => {
  const { chain, signIn, inviteStaff } = await setUpChain();
  const employer = await createTestChain({ tableCount: 0 });
  await inviteStaff(chain.owner, { identifier: employer.cashier.email });
  assert.equal((await signIn.signInByCode(employer.cashier.email)).customClaims.chainId, employer.chainId);
});

test('someone who left one chain can join another, and the first cannot take them back', async () => {
  const { chain, signIn, inviteStaff } = await setUpChain();
  const formerEmployer = await createTestChain({ tableCount: 0 });
  const { id: userId, email } = formerEmployer.cashier;
  await formerEmployer.owner.execute('deactivateStaff', { userId });
  await inviteStaff(chain.owner, { identifier: email });
  await signIn.signInByCode(email);
  assert.equal((await loadStaffActor(chain.services, chain.chainId, userId)).name, 'Chen Yu');
  await assert.rejects(formerEmployer.owner.execute('reactivateStaff', { userId }), { reason: 'ALREADY_STAFF' });
});

test("an invitation to one store does not finish another store's set-up", async () => {
  const { chain, inviteStaff } = await setUpChain();
  const { storeId } = await chain.owner.execute('createStore', {
    name: 'West Lake',
    openHour: 6,
    timezone: 'Asia/Shanghai',
  });
  await inviteStaff(chain.owner);
  assert.equal((await chain.owner.query('getSetupProgress', { storeId })).staff, false);
});

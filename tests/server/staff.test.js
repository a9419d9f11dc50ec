import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadStaffActor } from '../../dev/server/createActor.js';
import { runChainTransaction } from '../../server/core/chainDocuments.js';
import { buildStaffUser } from '../../server/staff/buildStaffUser.js';
import { createTestChain, TEST_START_TIME } from '../support/createTestChain.js';

const PERMISSION_DENIED = { reason: 'PERMISSION_DENIED' };

function updateStaff(chain, actor, target, changes) {
  return actor.execute('updateStaff', {
    userId: target.id,
    name: target.name,
    roleId: target.auth.token.roleId,
    storeIds: [chain.storeId],
    ...changes,
  });
}

async function listStaffNames(actor, input) {
  return (await actor.query('listStaff', input)).items.map(({ name }) => name);
}

test('the owner lists everyone, by name', async () => {
  const chain = await createTestChain();
  assert.deepEqual(await listStaffNames(chain.owner), ['Li Na', 'Lin Feng', 'Wang Jing', 'Xu Lei', 'Zhou Wei']);
});

test('a manager lists only the owners and the staff of their own stores', async () => {
  const chain = await createTestChain();
  assert.deepEqual(await listStaffNames(chain.otherManager), ['Xu Lei', 'Zhou Wei']);
});

test('the list can be narrowed to one store', async () => {
  const chain = await createTestChain();
  assert.deepEqual(await listStaffNames(chain.owner, { storeId: chain.otherStoreId }), ['Xu Lei', 'Zhou Wei']);
});

test("the chain's list comes in pages", async () => {
  const chain = await createTestChain();
  const role = await chain.documents.get('roles/coach');
  await runChainTransaction(chain.services.firestore, chain.chainId, (documents) => {
    for (let number = 10; number < 40; number += 1) {
      documents.create(
        `users/coach${number}`,
        buildStaffUser({ name: `Coach ${number}`, role, storeIds: [chain.storeId], createdAt: 0 }),
      );
    }
  });
  const { items, nextCursor: cursor } = await chain.owner.query('listStaff');
  assert.equal(items.length, 30);
  assert.deepEqual(await listStaffNames(chain.owner, { cursor }), [
    'Li Na',
    'Lin Feng',
    'Wang Jing',
    'Xu Lei',
    'Zhou Wei',
  ]);
});

for (const actorName of ['owner', 'manager']) {
  test(`the ${actorName} sees Chinese names in pinyin order and deactivated staff last`, async () => {
    const chain = await createTestChain();
    await updateStaff(chain, chain.owner, chain.coach, { name: '陈林' });
    await chain.owner.execute('deactivateStaff', { userId: chain.cashier.id });
    const names = await listStaffNames(chain[actorName]);
    assert.deepEqual([names[0], names.at(-1)], ['陈林', 'Li Na']);
  });

  test(`the ${actorName} finds staff by a changed name and by e-mail address`, async () => {
    const chain = await createTestChain();
    await chain.coach.execute('updateProfile', { name: 'Gao Yan' });
    for (const searchText of ['yan', chain.coach.email]) {
      assert.deepEqual(await listStaffNames(chain[actorName], { searchText }), ['Gao Yan']);
    }
  });
}

test('the audit log names the staff member whom an action concerned', async () => {
  const { owner, cashier } = await createTestChain();
  await owner.execute('deactivateStaff', { userId: cashier.id });
  const { items } = await owner.query('listAuditEntries', { commandName: 'deactivateStaff' });
  assert.deepEqual(items[0].staffNames, { [cashier.id]: 'Li Na' });
});

test("a manager cannot open another store's staff member", async () => {
  const chain = await createTestChain();
  await assert.rejects(chain.otherManager.query('getStaffMember', { userId: chain.cashier.id }), {
    reason: 'NOT_FOUND',
  });
});

test('a new role and stores reach the claims', async () => {
  const chain = await createTestChain();
  await updateStaff(chain, chain.owner, chain.coach, { roleId: 'cashier', storeIds: [chain.otherStoreId] });
  const { roleId, storeIds, permissions } = (await chain.services.auth.getUser(chain.coach.id)).customClaims;
  assert.deepEqual(
    [roleId, storeIds, permissions],
    ['cashier', [chain.otherStoreId], chain.cashier.auth.token.permissions],
  );
});

test('a token from before a change stops working at once', async () => {
  const chain = await createTestChain();
  await updateStaff(chain, chain.owner, chain.manager, { roleId: 'coach' });
  await assert.rejects(chain.manager.query('listStaff'), { reason: 'STALE_TOKEN' });
});

test('a manager cannot make themselves an owner', async () => {
  const chain = await createTestChain();
  await assert.rejects(updateStaff(chain, chain.manager, chain.manager, { roleId: 'owner' }), PERMISSION_DENIED);
});

test('a manager cannot take a role with a permission that they lack', async () => {
  const chain = await createTestChain();
  const { roleId } = await chain.owner.execute('saveRole', { name: 'Accountant', permissions: ['payroll.manage'] });
  await assert.rejects(updateStaff(chain, chain.manager, chain.manager, { roleId }), PERMISSION_DENIED);
});

test('a manager cannot give themselves another store', async () => {
  const chain = await createTestChain();
  const storeIds = [chain.storeId, chain.otherStoreId];
  await assert.rejects(updateStaff(chain, chain.manager, chain.manager, { storeIds }), PERMISSION_DENIED);
});

test('a manager cannot edit someone who also works at another store', async () => {
  const chain = await createTestChain();
  await updateStaff(chain, chain.owner, chain.cashier, { storeIds: [chain.storeId, chain.otherStoreId] });
  await assert.rejects(updateStaff(chain, chain.manager, chain.cashier), PERMISSION_DENIED);
});

test('a manager cannot deactivate the owner', async () => {
  const chain = await createTestChain();
  await assert.rejects(chain.manager.execute('deactivateStaff', { userId: chain.owner.id }), PERMISSION_DENIED);
});

test('the last owner can be neither demoted nor deactivated', async () => {
  const chain = await createTestChain();
  await assert.rejects(updateStaff(chain, chain.owner, chain.owner, { roleId: 'manager' }), { reason: 'LAST_OWNER' });
  await assert.rejects(chain.owner.execute('deactivateStaff', { userId: chain.owner.id }), { reason: 'LAST_OWNER' });
});

test('two owners who step down at once leave one', async () => {
  const chain = await createTestChain();
  await updateStaff(chain, chain.owner, chain.manager, { roleId: 'owner' });
  const owners = [chain.owner, await loadStaffActor(chain.services, chain.chainId, chain.manager.id)];
  const outcomes = await Promise.allSettled(
    owners.map((owner) => owner.execute('deactivateStaff', { userId: owner.id })),
  );
  assert.deepEqual(outcomes.map(({ reason }) => reason?.reason ?? 'deactivated').sort(), ['LAST_OWNER', 'deactivated']);
});

test('a deactivated user is refused at once', async () => {
  const chain = await createTestChain();
  await chain.manager.execute('deactivateStaff', { userId: chain.cashier.id });
  await assert.rejects(chain.cashier.query('getServerTime'), PERMISSION_DENIED);
});

test('deactivating records when, and reactivating clears it and restores the claims', async () => {
  const chain = await createTestChain();
  const userId = chain.cashier.id;
  await chain.manager.execute('deactivateStaff', { userId });
  assert.equal((await chain.documents.get(`users/${userId}`)).deactivatedAt, TEST_START_TIME);
  await chain.manager.execute('reactivateStaff', { userId });
  assert.equal((await chain.documents.get(`users/${userId}`)).deactivatedAt, null);
  assert.equal((await chain.services.auth.getUser(userId)).customClaims.roleId, 'cashier');
});

test("the coach list follows a coach's name and stores", async () => {
  const chain = await createTestChain();
  await chain.owner.execute('saveCoach', { userId: chain.coach.id, rate: '120', active: true });
  await updateStaff(chain, chain.owner, chain.coach, { name: 'Coach Lin', storeIds: [chain.otherStoreId] });
  const { name, storeIds } = await chain.documents.get(`coaches/${chain.coach.id}`);
  assert.deepEqual({ name, storeIds }, { name: 'Coach Lin', storeIds: [chain.otherStoreId] });
});

for (const isOffered of [true, false]) {
  test(`a deactivated coach is not offered, and returns as ${isOffered ? 'offered' : 'not offered'} as before`, async () => {
    const chain = await createTestChain();
    const userId = chain.coach.id;
    await chain.owner.execute('saveCoach', { userId, rate: '120', active: isOffered });
    await chain.owner.execute('deactivateStaff', { userId });
    assert.equal((await chain.documents.get(`coaches/${userId}`)).active, false);
    await chain.owner.execute('reactivateStaff', { userId });
    assert.equal((await chain.documents.get(`coaches/${userId}`)).active, isOffered);
  });
}

test('editing the profile changes the name and nothing else', async () => {
  const chain = await createTestChain();
  await chain.coach.execute('updateProfile', { name: 'Coach Lin', roleId: 'owner' });
  const { name, roleId } = await chain.documents.get(`users/${chain.coach.id}`);
  assert.deepEqual({ name, roleId }, { name: 'Coach Lin', roleId: 'coach' });
});

test('more stores than a token holds are refused', async () => {
  const chain = await createTestChain();
  const storeIds = Array.from({ length: 70 }, (_, index) => `store${index}`);
  const batch = chain.services.firestore.batch();
  for (const id of storeIds) batch.set(chain.services.firestore.doc(`chains/${chain.chainId}/stores/${id}`), {});
  await batch.commit();
  await assert.rejects(updateStaff(chain, chain.owner, chain.manager, { storeIds }), { reason: 'TOO_MANY_STORES' });
});

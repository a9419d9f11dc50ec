import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadStaffActor } from '../../dev/server/createActor.js';
import { createTestChain } from '../support/createTestChain.js';

const PERMISSION_DENIED = { reason: 'PERMISSION_DENIED' };

/** A chain whose Riverside manager may edit roles. */
async function createChainWithRoleEditor() {
  const chain = await createTestChain();
  const permissions = [...chain.manager.auth.token.permissions, 'role.manage'];
  await chain.owner.execute('saveRole', { roleId: 'manager', permissions });
  return { chain, permissions, editor: await loadStaffActor(chain.services, chain.chainId, chain.manager.id) };
}

test('changing a role changes the claims of everyone who holds it', async () => {
  const chain = await createTestChain();
  await chain.owner.execute('saveRole', { roleId: 'manager', permissions: ['report.view'] });
  for (const { id } of [chain.manager, chain.otherManager]) {
    assert.deepEqual((await chain.services.auth.getUser(id)).customClaims.permissions, ['report.view']);
  }
});

test('a revoked permission stops working with the old token and the new', async () => {
  const chain = await createTestChain();
  await chain.owner.execute('saveRole', { roleId: 'manager', permissions: [] });
  await assert.rejects(chain.manager.query('listStaff'), { reason: 'STALE_TOKEN' });
  const manager = await loadStaffActor(chain.services, chain.chainId, chain.manager.id);
  await assert.rejects(manager.query('listStaff'), PERMISSION_DENIED);
});

test('a role change leaves the holders of other roles alone', async () => {
  const chain = await createTestChain();
  await chain.owner.execute('saveRole', { roleId: 'coach', permissions: ['stock.view'] });
  assert.equal((await chain.documents.get(`users/${chain.cashier.id}`)).claimsVersion, 1);
});

test('the owner role cannot be changed', async () => {
  const chain = await createTestChain();
  await assert.rejects(chain.owner.execute('saveRole', { roleId: 'owner', permissions: [] }), PERMISSION_DENIED);
});

test('a manager cannot edit roles by default', async () => {
  const chain = await createTestChain();
  await assert.rejects(chain.manager.execute('saveRole', { roleId: 'coach', permissions: [] }), PERMISSION_DENIED);
});

test('a role editor cannot grant a permission that they lack', async () => {
  const { editor } = await createChainWithRoleEditor();
  await assert.rejects(
    editor.execute('saveRole', { roleId: 'coach', permissions: ['payroll.manage'] }),
    PERMISSION_DENIED,
  );
});

test('a role editor cannot change a role that is held at a store they lack', async () => {
  const { editor } = await createChainWithRoleEditor();
  await assert.rejects(editor.execute('saveRole', { roleId: 'manager', permissions: [] }), PERMISSION_DENIED);
});

test('a role editor may change a role within their own access', async () => {
  const { chain, editor } = await createChainWithRoleEditor();
  await editor.execute('saveRole', { roleId: 'coach', permissions: ['stock.view'] });
  assert.deepEqual((await chain.documents.get(`users/${chain.coach.id}`)).permissions, ['stock.view']);
});

test('an unknown permission is invalid input', async () => {
  const chain = await createTestChain();
  await assert.rejects(chain.owner.execute('saveRole', { name: 'Bar', permissions: ['owner'] }), {
    reason: 'INVALID_INPUT',
  });
});

test('a new role needs a name', async () => {
  const chain = await createTestChain();
  await assert.rejects(chain.owner.execute('saveRole', { name: ' ', permissions: [] }), { reason: 'REQUIRED' });
});

test('two roles cannot share a name', async () => {
  const chain = await createTestChain();
  await chain.owner.execute('saveRole', { name: 'Bar', permissions: [] });
  await assert.rejects(chain.owner.execute('saveRole', { name: 'bar', permissions: [] }), {
    reason: 'ROLE_NAME_TAKEN',
  });
});

test('an unused role can be deleted', async () => {
  const chain = await createTestChain();
  const { roleId } = await chain.owner.execute('saveRole', { name: 'Bar', permissions: [] });
  await chain.owner.execute('deleteRole', { roleId });
  assert.equal(await chain.documents.get(`roles/${roleId}`), null);
});

test('a role that someone holds cannot be deleted', async () => {
  const chain = await createTestChain();
  const { roleId } = await chain.owner.execute('saveRole', { name: 'Bar', permissions: [] });
  await chain.owner.execute('updateStaff', {
    userId: chain.coach.id,
    name: 'Lin Feng',
    roleId,
    storeIds: [chain.storeId],
  });
  await assert.rejects(chain.owner.execute('deleteRole', { roleId }), { reason: 'ROLE_IN_USE' });
});

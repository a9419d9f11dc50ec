import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createActor } from '../../dev/server/createActor.js';
import { queryStoreTables } from '../../domain/queries/core.js';
import { runChainTransaction } from '../../server/core/chainDocuments.js';
import { createTestChain } from '../support/createTestChain.js';

const REQUEST = { requestId: 'request-1' };

async function arrangeChain() {
  const chain = await createTestChain({ tableCount: 0 });
  return {
    ...chain,
    input: { storeId: chain.storeId, prefix: 'S', firstNumber: 1, tableCount: 1, rate: '90' },
    countTables: async () => (await chain.documents.list(queryStoreTables(chain))).length,
    updateManager: (fields) =>
      runChainTransaction(chain.services.firestore, chain.chainId, (documents) =>
        documents.update(`users/${chain.manager.id}`, fields),
      ),
  };
}

test('a repeated requestId returns the first result and runs once', async () => {
  const { manager, input, countTables } = await arrangeChain();
  const firstResult = await manager.execute('createTables', input, REQUEST);
  assert.deepEqual(await manager.execute('createTables', input, REQUEST), firstResult);
  assert.equal(await countTables(), 1);
});

test('a retry returns the first result after the user lost the permission', async () => {
  const { manager, input, updateManager } = await arrangeChain();
  const firstResult = await manager.execute('createTables', input, REQUEST);
  await updateManager({ permissions: [], claimsVersion: 2 });
  assert.deepEqual(await manager.execute('createTables', input, REQUEST), firstResult);
});

test('a requestId with other input is refused', async () => {
  const { manager, input } = await arrangeChain();
  await manager.execute('createTables', input, REQUEST);
  await assert.rejects(manager.execute('createTables', { ...input, rate: '1' }, REQUEST), {
    reason: 'REQUEST_ID_REUSED',
  });
});

test("another user's requestId is refused", async () => {
  const { manager, owner, input } = await arrangeChain();
  await manager.execute('createTables', input, REQUEST);
  await assert.rejects(owner.execute('createTables', input, REQUEST), { reason: 'REQUEST_ID_REUSED' });
});

test('a deactivated user is refused while their token is still valid', async () => {
  const { manager, input, updateManager } = await arrangeChain();
  await updateManager({ active: false });
  await assert.rejects(manager.execute('createTables', input), { reason: 'PERMISSION_DENIED' });
});

test('a token from before a change of access is stale', async () => {
  const { manager, input, updateManager } = await arrangeChain();
  await updateManager({ claimsVersion: 2 });
  await assert.rejects(manager.execute('createTables', input), { reason: 'STALE_TOKEN' });
});

test("another chain's store id is not found, even for an owner", async () => {
  const [{ owner }, { input }] = await Promise.all([arrangeChain(), arrangeChain()]);
  await assert.rejects(owner.execute('createTables', input), { reason: 'NOT_FOUND' });
});

test('invalid input names its field and cause, and writes nothing', async () => {
  const { manager, input, countTables } = await arrangeChain();
  const { values } = await manager.execute('createTables', { ...input, rate: '1,250' }).catch((error) => error);
  assert.deepEqual(
    values.issues.map(({ field, reason }) => [field, reason]),
    [['rate', 'AMOUNT_AMBIGUOUS']],
  );
  assert.equal(await countTables(), 0);
});

test('an oversized request is refused', async () => {
  const { manager, input } = await arrangeChain();
  await assert.rejects(manager.execute('createTables', { ...input, prefix: 'x'.repeat(70_000) }), {
    reason: 'REQUEST_TOO_LARGE',
  });
});

test('a name inherited from Object is not a command', async () => {
  const { manager } = await arrangeChain();
  await assert.rejects(manager.execute('constructor', {}), { reason: 'UNKNOWN_OPERATION' });
});

test('the audit log records who ran a command, where and when', async () => {
  const { manager, input, documents, storeId, clock } = await arrangeChain();
  await manager.execute('createTables', input, REQUEST);
  const { commandName, userName, ...entry } = await documents.get('auditLog/request-1');
  assert.deepEqual(
    [commandName, userName, entry.storeId, entry.at],
    ['createTables', 'Wang Jing', storeId, clock.getTime()],
  );
});

test('a retry returns the first result after deactivation removed the claims', async () => {
  const { manager, input, updateManager, services } = await arrangeChain();
  const firstResult = await manager.execute('createTables', input, REQUEST);
  await updateManager({ active: false });
  const actorWithoutClaims = createActor(services, { uid: manager.id, token: {} });
  assert.deepEqual(await actorWithoutClaims.execute('createTables', input, REQUEST), firstResult);
});

test('a request that arrives after its final attempt was refused takes no effect', async () => {
  const { manager, input, updateManager, countTables, documents } = await arrangeChain();
  const { permissions } = await documents.get(`users/${manager.id}`);
  await updateManager({ permissions: [] });
  await assert.rejects(manager.execute('createTables', input, { ...REQUEST, isFinalAttempt: true }), {
    reason: 'PERMISSION_DENIED',
  });
  await updateManager({ permissions });
  await assert.rejects(manager.execute('createTables', input, REQUEST), { reason: 'PERMISSION_DENIED' });
  assert.equal(await countTables(), 0);
});

test('a final attempt with a stale token can be repeated', async () => {
  const { manager, input, updateManager, countTables } = await arrangeChain();
  await updateManager({ claimsVersion: 2 });
  await assert.rejects(manager.execute('createTables', input, { ...REQUEST, isFinalAttempt: true }), {
    reason: 'STALE_TOKEN',
  });
  await updateManager({ claimsVersion: 1 });
  await manager.execute('createTables', input, REQUEST);
  assert.equal(await countTables(), 1);
});

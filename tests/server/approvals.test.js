import assert from 'node:assert/strict';
import { test } from 'node:test';
import { requestLeave } from '../support/approvalFixtures.js';
import { createTestChain } from '../support/createTestChain.js';

async function listInboxKeys(chain, actor) {
  return (await chain.documents.list({ path: `users/${actor.id}/inbox` })).map(({ title }) => title.key);
}

test("a request is pushed to its store's reviewers and nobody else", async () => {
  const chain = await createTestChain();
  await requestLeave(chain);
  const [{ userIds }] = await chain.documents.list({ path: 'devPushes' });
  assert.deepEqual(userIds.sort(), [chain.owner.id, chain.manager.id].sort());
});

test('the requester hears of the result', async () => {
  const chain = await createTestChain();
  await chain.manager.execute('reviewRequest', { ...(await requestLeave(chain)), decision: 'rejected' });
  assert.deepEqual(await listInboxKeys(chain, chain.coach), ['notifications.rejected.leave.title']);
});

test('of two reviewers acting together, one decides', async () => {
  const chain = await createTestChain();
  const input = await requestLeave(chain);
  const outcomes = await Promise.allSettled([
    chain.manager.execute('reviewRequest', { ...input, decision: 'approved' }),
    chain.owner.execute('reviewRequest', { ...input, decision: 'rejected' }),
  ]);
  assert.deepEqual(outcomes.map(({ status, reason }) => reason?.reason ?? status).sort(), [
    'ALREADY_REVIEWED',
    'fulfilled',
  ]);
});

test('a manager cannot review their own request', async () => {
  const chain = await createTestChain();
  const input = await requestLeave(chain, chain.manager);
  await assert.rejects(chain.manager.execute('reviewRequest', { ...input, decision: 'approved' }), {
    reason: 'OWN_REQUEST',
  });
});

test('the owner can review their own request', async () => {
  const chain = await createTestChain();
  const input = await requestLeave(chain, chain.owner);
  await chain.owner.execute('reviewRequest', { ...input, decision: 'approved' });
  assert.equal((await chain.documents.get(`requests/${input.requestId}`)).status, 'approved');
});

test("another store's manager cannot review it through their own store", async () => {
  const chain = await createTestChain();
  const input = { ...(await requestLeave(chain)), storeId: chain.otherStoreId, decision: 'approved' };
  await assert.rejects(chain.otherManager.execute('reviewRequest', input), { reason: 'NOT_FOUND' });
});

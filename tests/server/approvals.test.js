import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decideRequest, withdrawRequest } from '../support/approvalFixtures.js';
import { requestLeaveDates } from '../support/attendanceFixtures.js';
import { createTestChain } from '../support/createTestChain.js';
import { openSale } from '../support/saleFixtures.js';
import { changeSession } from '../support/sessionFixtures.js';

function requestLeave(chain, actor) {
  return requestLeaveDates(chain, '2027-01-20', '2027-01-20', { actor });
}

function getRequest(chain, { requestId }) {
  return chain.documents.get(`requests/${requestId}`);
}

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
  await decideRequest(chain, await requestLeave(chain), 'rejected');
  assert.deepEqual(await listInboxKeys(chain, chain.coach), ['notifications.rejected.leave.title']);
});

test('of two reviewers acting together, one decides', async () => {
  const chain = await createTestChain();
  const request = await requestLeave(chain);
  const outcomes = await Promise.allSettled([
    decideRequest(chain, request, 'approved', chain.manager),
    decideRequest(chain, request, 'rejected', chain.owner),
  ]);
  assert.deepEqual(outcomes.map(({ status, reason }) => reason?.reason ?? status).sort(), [
    'ALREADY_REVIEWED',
    'fulfilled',
  ]);
});

test('a manager cannot review their own request', async () => {
  const chain = await createTestChain();
  await assert.rejects(decideRequest(chain, await requestLeave(chain, chain.manager)), { reason: 'OWN_REQUEST' });
});

test('the owner can review their own request', async () => {
  const chain = await createTestChain();
  const request = await requestLeave(chain, chain.owner);
  await decideRequest(chain, request, 'approved', chain.owner);
  assert.equal((await getRequest(chain, request)).status, 'approved');
});

test("another store's manager cannot review it through their own store", async () => {
  const chain = await createTestChain();
  const input = { ...(await requestLeave(chain)), storeId: chain.otherStoreId, decision: 'approved' };
  await assert.rejects(chain.otherManager.execute('reviewRequest', input), { reason: 'NOT_FOUND' });
});

test('a withdrawn request cannot be approved', async () => {
  const chain = await createTestChain();
  const request = await requestLeave(chain);
  await withdrawRequest(chain, request);
  await assert.rejects(decideRequest(chain, request), { reason: 'REQUEST_WITHDRAWN' });
});

test('the dates of a withdrawn leave can be requested again', async () => {
  const chain = await createTestChain();
  await withdrawRequest(chain, await requestLeave(chain));
  assert.equal((await getRequest(chain, await requestLeave(chain))).status, 'pending');
});

test('a reviewed request cannot be withdrawn', async () => {
  const chain = await createTestChain();
  const request = await requestLeave(chain);
  await decideRequest(chain, request);
  await assert.rejects(withdrawRequest(chain, request), { reason: 'ALREADY_REVIEWED' });
});

test("nobody withdraws another user's request", async () => {
  const chain = await createTestChain();
  await assert.rejects(withdrawRequest(chain, await requestLeave(chain), chain.manager), {
    reason: 'PERMISSION_DENIED',
  });
});

test('a withdrawn discount no longer waits on its bill', async () => {
  const chain = await createTestChain();
  const { sessionId } = await openSale(chain, '100.00');
  const request = await changeSession(chain, sessionId, 'applyDiscount', { amount: '50', reason: 'Regular' });
  await withdrawRequest(chain, request, chain.cashier);
  assert.equal((await chain.documents.get(`sessions/${sessionId}`)).pendingReduction, null);
});

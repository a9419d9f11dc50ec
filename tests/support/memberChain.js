import assert from 'node:assert/strict';
import { queryMemberCardChanges } from '../../domain/queries/members.js';
import { settleWith } from './checkoutFixtures.js';
import { createTestChain } from './createTestChain.js';
import { createMember } from './memberFixtures.js';
import { addGoods, openRetailSession } from './sessionFixtures.js';

// Set-up and look-ups that the server tests of members, promotions and the portal share.

/** A chain with one member. `target` is the `{ storeId, memberId }` that member commands take. */
export async function createMemberChain(memberOptions) {
  const chain = await createTestChain();
  const memberId = await createMember(chain, memberOptions);
  return {
    chain,
    memberId,
    target: { storeId: chain.storeId, memberId },
    getMember: () => chain.documents.get(`members/${memberId}`),
  };
}

/** Oldest first. */
export async function listCardChanges(chain, memberId) {
  return (await chain.documents.list(queryMemberCardChanges({ memberId }))).reverse();
}

/** Settles a counter sale of `amount` for a member and returns its session id. */
export async function sellToMember(chain, memberId, { amount, method = 'cash', storeId = chain.storeId, pin }) {
  const actor = chain.owner;
  const sessionId = await openRetailSession(chain, { actor, storeId });
  await actor.execute('setSessionMember', { storeId, sessionId, memberId });
  await addGoods(chain, sessionId, { actor, storeId, name: `Goods for ${sessionId}`, price: amount });
  await settleWith(chain, sessionId, [{ method, amount }], { actor, pin });
  return sessionId;
}

/** Asserts that `promise` is refused for `reason`, by the schema or the handler, in a way that names `field`. */
export async function assertFieldError(promise, field, reason) {
  await assert.rejects(promise, (error) => {
    const issue = error.values.issues?.[0] ?? { field: error.values.field, reason: error.reason };
    assert.deepEqual([issue.field, issue.reason], [field, reason]);
    return true;
  });
}

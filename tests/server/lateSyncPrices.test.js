import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../../domain/time.js';
import { createTestChain } from '../support/createTestChain.js';
import { openTable } from '../support/sessionFixtures.js';

/** The session of a table that was opened offline with `input` just before `changePrice`, and synced after it. */
async function openBeforeChange(chain, input, changePrice) {
  const occurredAt = chain.clock.getTime();
  chain.clock.advance(10 * MINUTE_MS);
  await changePrice();
  return chain.documents.get(`sessions/${await openTable(chain, { ...input, occurredAt })}`);
}

test('a table opened offline keeps the rate of that moment', async () => {
  const chain = await createTestChain();
  const table = { storeId: chain.storeId, tableId: chain.tableIds[0], label: 'T1', rate: '90', active: true };
  const session = await openBeforeChange(chain, {}, () => chain.owner.execute('updateTable', table));
  assert.equal(session.rateCentsPerHour, 6000);
});

test('a coach started offline keeps the price of that moment', async () => {
  const chain = await createTestChain();
  const saveRate = (rate) => chain.owner.execute('saveCoach', { userId: chain.coach.id, rate, active: true });
  await saveRate('120');
  const session = await openBeforeChange(chain, { coachId: chain.coach.id }, () => saveRate('150'));
  assert.equal(session.lines[0].rateCentsPerHour, 12000);
});

test('a package chosen offline keeps the price of that moment', async () => {
  const chain = await createTestChain();
  const terms = { name: '2 hours', minutes: 120, price: '98' };
  const { packageId } = await chain.owner.execute('savePackage', terms);
  const session = await openBeforeChange(chain, { packageId }, () =>
    chain.owner.execute('savePackage', { ...terms, packageId, price: '128' }),
  );
  assert.equal(session.package.price, '98.00');
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createActor } from '../../dev/server/createActor.js';
import { getIsolatedServices } from '../../dev/server/emulatorServices.js';
import { settleInCash } from '../support/checkoutFixtures.js';
import { createTestChain } from '../support/createTestChain.js';
import { openTable } from '../support/sessionFixtures.js';
import { HOUR_MS } from '../../domain/time.js';

const CHAIN_SETTINGS = { name: 'Cue Club', country: 'CN', currency: 'CNY', discountLimitPct: 15 };
const STORE_SETTINGS = { name: 'Harbour', openHour: 6, timezone: 'Asia/Urumqi' };
const OWNER_EMAIL = 'owner@baize.test';

function createChainAs(auth, chainId = randomUUID()) {
  const services = { ...getIsolatedServices(), isAllowedOwner: (email) => email === OWNER_EMAIL };
  return createActor(services, auth).execute('createChain', { ...CHAIN_SETTINGS, chainId, ownerName: 'Zhou Wei' });
}

function deactivateStore(chain, storeId) {
  return chain.owner.execute('updateStore', { ...STORE_SETTINGS, storeId, active: false });
}

test('an address that is not on the owner list cannot create a chain', async () => {
  const token = { email: 'guest@baize.test', email_verified: true };
  await assert.rejects(createChainAs({ uid: randomUUID(), token }), { reason: 'OWNER_NOT_ALLOWED' });
});

test('an unverified address cannot create a chain', async () => {
  const token = { email: OWNER_EMAIL, email_verified: false };
  await assert.rejects(createChainAs({ uid: randomUUID(), token }), { reason: 'OWNER_NOT_ALLOWED' });
});

test('an existing chain cannot be created again', async () => {
  const { chainId } = await createTestChain();
  const token = { email: OWNER_EMAIL, email_verified: true };
  await assert.rejects(createChainAs({ uid: randomUUID(), token }, chainId), { reason: 'ALREADY_STAFF' });
});

test('the owner changes the chain settings', async () => {
  const chain = await createTestChain();
  await chain.owner.execute('updateChain', { ...CHAIN_SETTINGS, currency: 'HKD' });
  const { id, createdAt, ...settings } = await chain.documents.get('');
  assert.deepEqual(settings, { ...CHAIN_SETTINGS, currency: 'HKD' });
});

test('the currency is fixed once money has been taken', async () => {
  const chain = await createTestChain();
  const sessionId = await openTable(chain);
  chain.clock.advance(HOUR_MS);
  await settleInCash(chain, sessionId);
  await assert.rejects(chain.owner.execute('updateChain', { ...CHAIN_SETTINGS, currency: 'HKD' }), {
    reason: 'CURRENCY_IN_USE',
  });
});

test('the owner changes a store', async () => {
  const chain = await createTestChain();
  await chain.owner.execute('updateStore', { ...STORE_SETTINGS, storeId: chain.storeId, active: true });
  const { name, openHour, timezone } = await chain.documents.get(`stores/${chain.storeId}`);
  assert.deepEqual({ name, openHour, timezone }, STORE_SETTINGS);
});

test('an unknown time zone is invalid input', async () => {
  const chain = await createTestChain();
  await assert.rejects(chain.owner.execute('createStore', { ...STORE_SETTINGS, timezone: 'Asia/Nowhere' }), {
    message: /timezone: INVALID_VALUE/,
  });
});

test('a deactivated store keeps its tables', async () => {
  const chain = await createTestChain();
  await deactivateStore(chain, chain.storeId);
  assert.equal((await chain.documents.get(`stores/${chain.storeId}`)).active, false);
  assert.equal((await chain.documents.list({ path: 'tables' })).length, chain.tableIds.length);
});

test('a store with an open bill cannot be deactivated', async () => {
  const chain = await createTestChain();
  await openTable(chain);
  await assert.rejects(deactivateStore(chain, chain.storeId), { reason: 'STORE_HAS_BILLS' });
});

test('the last active store cannot be deactivated', async () => {
  const chain = await createTestChain();
  await deactivateStore(chain, chain.otherStoreId);
  await assert.rejects(deactivateStore(chain, chain.storeId), { reason: 'LAST_STORE' });
});

test('the checklist reports what a store has and lacks', async () => {
  const chain = await createTestChain();
  const { storeId } = await chain.owner.execute('createStore', STORE_SETTINGS);
  await chain.owner.execute('saveGoods', { name: 'Cola', price: '5' });
  const progress = await chain.owner.query('getSetupProgress', { storeId });
  assert.deepEqual(progress, { store: true, tables: false, goods: true, staff: false });
});

import assert from 'node:assert/strict';
import fs from 'node:fs';
import { after, before, test } from 'node:test';
import { assertFails, assertSucceeds, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { DEFAULT_ROLE_PERMISSIONS } from '../../domain/permissions.js';
import { buildClaims } from '../../domain/staff/staffUser.js';
import { buildStaffUser } from '../../server/staff/buildStaffUser.js';
import { DOCUMENTS, TOP_LEVEL_PATHS } from './collections.js';

const ROLE_IDS = Object.keys(DEFAULT_ROLE_PERMISSIONS);

function describeStaff(id, roleId, { chainId = 'own', storeId = 'riverside', ...changesSinceToken } = {}) {
  const role = { id: roleId, permissions: DEFAULT_ROLE_PERMISSIONS[roleId] };
  const user = buildStaffUser({ name: id, role, storeIds: [storeId], createdAt: 0 });
  return { id, chainId, claims: buildClaims(chainId, user), user: { ...user, ...changesSinceToken } };
}

const STAFF = [
  ...ROLE_IDS.map((roleId) => describeStaff(roleId, roleId)),
  ...ROLE_IDS.filter((roleId) => roleId !== 'owner').map((roleId) =>
    describeStaff(`otherStore-${roleId}`, roleId, { storeId: 'oldTown' }),
  ),
  ...ROLE_IDS.map((roleId) => describeStaff(`otherChain-${roleId}`, roleId, { chainId: 'other' })),
  describeStaff('deactivated', 'owner', { active: false }),
  describeStaff('staleToken', 'owner', { claimsVersion: 2 }),
];

let environment;
const clients = {};

before(async () => {
  // The SDK logs every refused write, and these tests make hundreds.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-baize-rules',
    firestore: { rules: fs.readFileSync('firestore.rules', 'utf8') },
  });
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    const batch = firestore.batch();
    for (const { id, chainId, user } of STAFF) batch.set(firestore.doc(`chains/${chainId}/users/${id}`), user);
    for (const { path, fields } of DOCUMENTS) batch.set(firestore.doc(`chains/own/${path}`), fields);
    for (const path of TOP_LEVEL_PATHS) batch.set(firestore.doc(path), { chainId: 'own' });
    await batch.commit();
  });
  for (const { id, claims } of STAFF) clients[id] = environment.authenticatedContext(id, claims).firestore();
  clients.member = environment.authenticatedContext('member').firestore();
  clients.signedOut = environment.unauthenticatedContext().firestore();
});

after(() => environment.cleanup());

/** The ids of the clients for which `operation(firestore)` is allowed. */
async function listAllowedClients(operation) {
  const outcomes = await Promise.allSettled(Object.values(clients).map(operation));
  for (const { reason } of outcomes.filter(({ status }) => status === 'rejected'))
    assert.equal(reason.code, 'permission-denied');
  return Object.keys(clients)
    .filter((_, index) => outcomes[index].status === 'fulfilled')
    .sort();
}

async function assertNoClientWrites(path) {
  assert.deepEqual(
    await listAllowedClients((firestore) => firestore.doc(path).update({ storeId: 'riverside', balance: '9.00' })),
    [],
  );
  assert.deepEqual(
    await listAllowedClients((firestore) => firestore.doc(path).parent.add({ storeId: 'riverside', userId: 'coach' })),
    [],
  );
  assert.deepEqual(await listAllowedClients((firestore) => firestore.doc(path).delete()), []);
}

for (const { path, readers, isChainWide } of DOCUMENTS) {
  const name = path || 'the chain document';
  test(`${name} is read by ${readers.join(', ') || 'no client'}`, async () => {
    const otherStoreReaders = isChainWide
      ? readers.filter((roleId) => roleId !== 'owner').map((roleId) => `otherStore-${roleId}`)
      : [];
    assert.deepEqual(
      await listAllowedClients((firestore) => firestore.doc(`chains/own/${path}`).get()),
      [...readers, ...otherStoreReaders].sort(),
    );
  });
  test(`${name} is written by no client`, () => assertNoClientWrites(`chains/own/${path}`));
}

for (const path of TOP_LEVEL_PATHS) {
  test(`${path} is read by no client`, async () =>
    assert.deepEqual(await listAllowedClients((firestore) => firestore.doc(path).get()), []));
  test(`${path} is written by no client`, () => assertNoClientWrites(path));
}

test('a user document is read by its subject alone', async () => {
  assert.deepEqual(await listAllowedClients((firestore) => firestore.doc('chains/own/users/cashier').get()), [
    'cashier',
  ]);
});

test('a user document, which holds the role, is written by no client', () =>
  assertNoClientWrites('chains/own/users/cashier'));

test('a deactivated user can still read their own user document', () =>
  assertSucceeds(clients.deactivated.doc('chains/own/users/deactivated').get()));

test('only its owner marks an inbox message as read', async () => {
  assert.deepEqual(
    await listAllowedClients((firestore) => firestore.doc('chains/own/users/coach/inbox/m').update({ readAt: 1 })),
    ['coach'],
  );
});

test('the owner of an inbox message changes no other field', () =>
  assertFails(clients.coach.doc('chains/own/users/coach/inbox/m').update({ readAt: 2, route: '/x' })));

test('only the owner lists the requests of every store', async () => {
  assert.deepEqual(await listAllowedClients((firestore) => firestore.collection('chains/own/requests').get()), [
    'owner',
  ]);
});

test("a cashier cannot list a store's sessions without leaving out the settled ones", () =>
  assertFails(clients.cashier.collection('chains/own/sessions').where('storeId', '==', 'riverside').get()));

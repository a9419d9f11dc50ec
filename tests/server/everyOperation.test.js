import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createActor, loadStaffActor } from '../../dev/server/createActor.js';
import { MAX_REQUEST_BYTES } from '../../domain/commands.js';
import { DomainError } from '../../domain/errors.js';
import { ACCESS, PERMISSIONS } from '../../domain/permissions.js';
import { getChainReference } from '../../server/core/chainDocuments.js';
import { parseInput } from '../../server/core/parseRequest.js';
import { commands, queries } from '../../server/operations.js';
import { buildStaffUser } from '../../server/staff/buildStaffUser.js';
import { buildSampleInput } from '../support/buildSampleInput.js';
import { createTestChain } from '../support/createTestChain.js';
import { createMember } from '../support/memberFixtures.js';
import { openTable } from '../support/sessionFixtures.js';
import { createGoods, createWarehouse } from '../support/stockFixtures.js';

// Appears in the names of the target chain's records, so that a reply which leaks one can be recognised.
const MARKER = 'Confidential';
const MALFORMED_VALUES = [null, '', ' ', 'text?', '../users', '-1', -1, 0.5, 1e21, true, [], [null], [{}], {}];
const STORE_RECORD_FIELDS = ['sessionId', 'tableId', 'warehouseId', 'fromWarehouseId'];

/** The ids of real records in the chain's first store, by the input field that names them. */
async function createRecords(chain) {
  const { chainId, storeId, tableIds, cashier } = chain;
  const memberId = await createMember(chain, { name: MARKER, balance: '100' });
  const warehouseId = await createWarehouse(chain, MARKER);
  return {
    chainId,
    storeId,
    storeIds: [storeId],
    userId: cashier.id,
    memberId,
    tableId: tableIds[0],
    sessionId: await openTable(chain, { memberId }),
    goodsId: await createGoods(chain, { name: MARKER, qty: 5 }),
    warehouseId,
    fromWarehouseId: warehouseId,
  };
}

const [chain, otherChain, scratchChain] = await Promise.all([createTestChain(), createTestChain(), createTestChain()]);
const [records, scratchRecords] = await Promise.all([createRecords(chain), createRecords(scratchChain)]);

/** A staff member who is not the owner. By default they hold every permission in the chain's first store. */
async function createUser({ permissions = PERMISSIONS, storeIds = [chain.storeId], active = true }) {
  const { services, chainId } = chain;
  const userId = services.generateId();
  const user = buildStaffUser({ name: 'Tester', role: { id: 'custom', permissions }, storeIds, createdAt: 0 });
  await getChainReference(services.firestore, chainId, `users/${userId}`).set({ ...user, active });
  return loadStaffActor(services, chainId, userId);
}

const signedOutActor = createActor(chain.services, undefined);
const accountActor = createActor(chain.services, { uid: 'account-without-a-role', token: {} });
const deactivatedUser = await createUser({ active: false });
const otherStoreUser = await createUser({ storeIds: [chain.otherStoreId] });

/** The result of `operation`, or null if it is refused. A crash propagates. */
async function getResultOrNull(operation) {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof DomainError) return null;
    throw error;
  }
}

function listMalformedInputs(input) {
  return Object.keys(input).flatMap((name) => MALFORMED_VALUES.map((value) => ({ ...input, [name]: value })));
}

function testMalformedInput({ schema, maxBytes = MAX_REQUEST_BYTES }, input, callOperation) {
  test('refuses an input that is not an object', () =>
    assert.rejects(callOperation(chain.owner, 'text'), { reason: 'INVALID_INPUT' }));

  test('refuses an oversized input', () =>
    assert.rejects(callOperation(chain.owner, { ...input, padding: 'x'.repeat(maxBytes) }), {
      reason: 'REQUEST_TOO_LARGE',
    }));

  for (const name of Object.keys(input).filter((fieldName) => fieldName.endsWith('Id'))) {
    test(`refuses a path as ${name}`, () =>
      assert.rejects(callOperation(chain.owner, { ...input, [name]: '../users/x' }), { reason: 'INVALID_INPUT' }));
  }

  test('validates a malformed value in any field without crashing', async () => {
    for (const malformedInput of listMalformedInputs(input)) {
      await assert.doesNotReject(
        getResultOrNull(() => parseInput(schema, malformedInput, maxBytes)),
        JSON.stringify(malformedInput),
      );
    }
  });
}

function testStaffAccess({ access, schema }, input, callOperation, isCommand) {
  const expectDenied = (actor) => assert.rejects(callOperation(actor, input), { reason: 'PERMISSION_DENIED' });
  test('refuses an account that is not staff', () => expectDenied(accountActor));
  test('refuses a deactivated user', () => expectDenied(deactivatedUser));

  if (![access].flat().includes(ACCESS.staff)) {
    const permissions = PERMISSIONS.filter((permission) => ![access].flat().includes(permission));
    test('refuses a user with every permission but its own', async () =>
      expectDenied(await createUser({ permissions })));
  }

  if (input.storeId || input.storeIds) test('refuses a user of another store', () => expectDenied(otherStoreUser));

  if (STORE_RECORD_FIELDS.some((name) => input[name])) {
    test("keeps a store's records from a user who names their own store", async () => {
      const disguisedInput = buildSampleInput(schema, { ...records, storeId: chain.otherStoreId });
      const result = await getResultOrNull(() => callOperation(otherStoreUser, disguisedInput));
      if (isCommand) assert.equal(result, null);
      else assert.doesNotMatch(JSON.stringify(result), new RegExp(`${MARKER}|${chain.cashier.name}`));
    });
  }

  if (input.storeId) {
    test('refuses the owner of another chain', () =>
      assert.rejects(callOperation(otherChain.owner, input), { reason: 'NOT_FOUND' }));
  }

  test("shows the owner of another chain none of this chain's records", async () => {
    const { chainId, storeId } = otherChain;
    const disguisedInput = buildSampleInput(schema, { ...records, chainId, storeId, storeIds: [storeId] });
    const result = await getResultOrNull(() => callOperation(otherChain.owner, disguisedInput));
    assert.doesNotMatch(JSON.stringify(result), new RegExp(MARKER));
  });
}

function testOperation(name, definition, methodName) {
  const { access, schema } = definition;
  const input = buildSampleInput(schema, records);
  const callOperation = (actor, callInput) => actor[methodName](name, callInput);

  test('refuses a signed-out caller', () =>
    assert.rejects(callOperation(signedOutActor, input), { reason: 'UNAUTHENTICATED' }));
  testMalformedInput(definition, input, callOperation);
  if (access === ACCESS.member) {
    test('refuses an account that is no member', () =>
      assert.rejects(callOperation(chain.owner, input), { reason: 'PERMISSION_DENIED' }));
  } else if (access !== ACCESS.account) {
    testStaffAccess(definition, input, callOperation, methodName === 'execute');
  }
  test('answers or refuses a well-formed input without crashing', () =>
    assert.doesNotReject(
      getResultOrNull(() => callOperation(scratchChain.owner, buildSampleInput(schema, scratchRecords))),
    ));
}

const initialAuditLog = await chain.documents.list({ path: 'auditLog' });

for (const [name, definition] of Object.entries(commands))
  describe(`command ${name}`, () => testOperation(name, definition, 'execute'));
for (const [name, definition] of Object.entries(queries))
  describe(`query ${name}`, () => testOperation(name, definition, 'query'));

test('none of these calls was applied to the target chain', async () => {
  assert.deepEqual(await chain.documents.list({ path: 'auditLog' }), initialAuditLog);
});

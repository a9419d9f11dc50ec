import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import { HOUR_MS } from '../../domain/time.js';
import { buildExportArchive } from '../../lib/audit/buildExportArchive.js';
import { DOCUMENTS } from '../rules/collections.js';
import { settleInCash } from '../support/checkoutFixtures.js';
import { createTestChain } from '../support/createTestChain.js';
import { openTable } from '../support/sessionFixtures.js';

async function listActions(chain, filters) {
  const { items } = await chain.owner.query('listAuditEntries', filters);
  return items.map(({ commandName, userName }) => `${userName} ${commandName}`);
}

async function createChainWithActivity() {
  const chain = await createTestChain({ tableCount: 0 });
  const tableRow = { prefix: 'T', firstNumber: 1, tableCount: 1, rate: '60' };
  for (const [actor, commandName, input] of [
    [chain.manager, 'createTables', { ...tableRow, storeId: chain.storeId }],
    [chain.otherManager, 'createTables', { ...tableRow, storeId: chain.otherStoreId }],
    [chain.manager, 'updateProfile', { name: 'Wang Jing' }],
  ]) {
    chain.clock.advance(1);
    await actor.execute(commandName, input);
  }
  return chain;
}

/** The export's files as text, by name. */
async function exportFiles({ owner }) {
  const bytes = await buildExportArchive({
    ...(await owner.execute('startDataExport', {})),
    loadPage: (input) => owner.query('getExportPage', input),
    onProgress() {},
  });
  return Object.fromEntries(Object.entries(unzipSync(bytes)).map(([name, content]) => [name, strFromU8(content)]));
}

function parseRecords(jsonLines) {
  return jsonLines.trimEnd().split('\n').map(JSON.parse);
}

async function writeDocuments({ services: { firestore }, chainId }, collectionName, documentCount, fields) {
  const writer = firestore.bulkWriter({ throttling: false });
  for (let index = 0; index < documentCount; index += 1) {
    writer.set(firestore.doc(`chains/${chainId}/${collectionName}/id${index}`), fields);
  }
  await writer.close();
}

test("the audit log lists one staff member's actions, newest first", async () => {
  const chain = await createChainWithActivity();
  assert.deepEqual(await listActions(chain, { userId: chain.manager.id }), [
    'Wang Jing updateProfile',
    'Wang Jing createTables',
  ]);
});

test('the audit log is searchable by store', async () => {
  const chain = await createChainWithActivity();
  assert.deepEqual(await listActions(chain, { storeId: chain.otherStoreId }), ['Xu Lei createTables']);
});

test('the audit log is searchable by action', async () => {
  const chain = await createChainWithActivity();
  assert.deepEqual(await listActions(chain, { commandName: 'createTables' }), [
    'Xu Lei createTables',
    'Wang Jing createTables',
  ]);
});

test('a manager can neither read the audit log nor export', async () => {
  const { manager } = await createTestChain();
  await assert.rejects(manager.query('listAuditEntries'), { reason: 'PERMISSION_DENIED' });
  await assert.rejects(manager.query('getExportPage', { collectionName: 'users' }), { reason: 'PERMISSION_DENIED' });
});

test('the export holds a settled bill with its lines, payments, ledger entry and summary', async () => {
  const chain = await createTestChain();
  const sessionId = await openTable(chain);
  chain.clock.advance(HOUR_MS);
  await settleInCash(chain, sessionId);
  const files = await exportFiles(chain);
  for (const name of ['sessions', 'orderLines', 'payments', 'ledgerEntries', 'dailySummaries']) {
    assert.equal(parseRecords(files[`${name}.jsonl`]).length, 1, name);
  }
  assert.equal(parseRecords(files['payments.jsonl'])[0].fields.amount, '60.00');
});

test('the export names every collection under a store', async () => {
  const { collectionNames } = await (await createTestChain()).owner.execute('startDataExport', {});
  const storeCollectionNames = DOCUMENTS.flatMap(({ path }) => /^stores\/\w+\/(\w+)/.exec(path)?.[1] ?? []);
  assert.deepEqual(
    storeCollectionNames.filter((name) => !collectionNames.includes(name)),
    [],
  );
});

test("the export holds nothing of a chain whose id starts with this chain's", async () => {
  const chain = await createTestChain();
  await writeDocuments({ ...chain, chainId: `${chain.chainId}-2` }, 'tables', 1, {});
  const records = parseRecords((await exportFiles(chain))['tables.jsonl']);
  assert.deepEqual(records.map(({ id }) => id).sort(), [...chain.tableIds].sort());
});

test('the export holds neither a PIN nor its hash', async () => {
  const chain = await createTestChain();
  await chain.cashier.execute('createMember', {
    storeId: chain.storeId,
    name: 'Chen Yu',
    phone: '13800138000',
    pin: '918273',
  });
  assert.doesNotMatch(Object.values(await exportFiles(chain)).join(''), /"918273"|hash"|"salt"/i);
  await assert.rejects(chain.owner.query('getExportPage', { collectionName: 'memberPins' }), {
    reason: 'PERMISSION_DENIED',
  });
});

test('a collection longer than a page is exported whole', async () => {
  const chain = await createTestChain();
  await writeDocuments(chain, 'punches', 1001, {});
  const records = parseRecords((await exportFiles(chain))['punches.jsonl']);
  assert.equal(new Set(records.map(({ id }) => id)).size, 1001);
  assert.equal(records.length, 1001);
});

test('a page of large documents ends at its size limit', async () => {
  const chain = await createTestChain();
  await writeDocuments(chain, 'archivedSessions', 6, { recordsJson: 'x'.repeat(450_000) });
  const { recordCount, nextCursor } = await chain.owner.query('getExportPage', { collectionName: 'archivedSessions' });
  assert.deepEqual({ recordCount, nextCursor }, { recordCount: 5, nextCursor: 'archivedSessions/id4' });
});

test('the audit log records an export', async () => {
  const chain = await createTestChain();
  await chain.owner.execute('startDataExport', {});
  assert.deepEqual(await listActions(chain, { commandName: 'startDataExport' }), ['Zhou Wei startDataExport']);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../../domain/time.js';
import { archiveChain } from '../../server/archive/archiveChain.js';
import { groupIntoChunks, MAX_CHUNK_RECORD_BYTES } from '../../server/archive/archiveChunks.js';
import { ARCHIVE_SOURCES } from '../../server/archive/archiveSources.js';
import { findArchivedSession } from '../../server/archive/findArchivedSession.js';
import { listArchivedEntries } from '../../server/archive/listArchivedEntries.js';
import { listArchivedMemberVisits } from '../../server/archive/listArchivedMemberVisits.js';
import { commitChunk, stageChunk } from '../../server/archive/moveToArchive.js';
import { getChainReference } from '../../server/core/chainDocuments.js';
import { settleInCash, settleWith } from '../support/checkoutFixtures.js';
import { createTestChain, TEST_DATE, TEST_START_TIME } from '../support/createTestChain.js';
import { createMember } from '../support/memberFixtures.js';
import { listAllRows, sellGoods } from '../support/reportFixtures.js';
import { addGoods, openTable } from '../support/sessionFixtures.js';

const LAST_ARCHIVED_TIME = Date.parse('2025-11-30T14:00:00+08:00');
const FIRST_LIVE_TIME = Date.parse('2025-12-01T14:00:00+08:00');
const WHOLE_PERIOD = { preset: 'custom', startDate: '2025-11-01', endDate: TEST_DATE };
const [, LEDGER_SOURCE] = ARCHIVE_SOURCES;

function createOldChain() {
  return createTestChain({ startTime: LAST_ARCHIVED_TIME });
}

function runArchive(chain, options) {
  chain.clock.setTime(TEST_START_TIME);
  return archiveChain(chain.services, chain.chainId, options);
}

function listDocuments(chain, path) {
  return chain.documents.list({ path });
}

function getScope({ services, chainId }) {
  return { firestore: services.firestore, chainId };
}

function updateDocument({ services, chainId }, path, fields) {
  return getChainReference(services.firestore, chainId, path).update(fields);
}

async function listAmounts(chain, input) {
  chain.clock.setTime(TEST_START_TIME);
  return (await listAllRows(chain, { period: WHOLE_PERIOD, ...input })).map(({ amount }) => amount);
}

async function openMemberBill(chain, memberOptions) {
  const memberId = await createMember(chain, memberOptions);
  const sessionId = await openTable(chain, { memberId });
  await addGoods(chain, sessionId, { price: '30' });
  return { memberId, sessionId };
}

test('a bill before the cutoff moves and one on the cutoff date stays', async () => {
  const chain = await createOldChain();
  await sellGoods(chain, '10');
  chain.clock.setTime(FIRST_LIVE_TIME);
  const { sessionId } = await sellGoods(chain, '20');
  await runArchive(chain);
  assert.deepEqual(
    (await listDocuments(chain, 'sessions')).map(({ id }) => id),
    [sessionId],
  );
  assert.deepEqual(
    (await listDocuments(chain, 'ledgerEntries')).map(({ amount }) => amount),
    ['20.00'],
  );
});

test('an archived session keeps its fields, order lines and payments, which leave the live collections', async () => {
  const chain = await createOldChain();
  const { sessionId } = await sellGoods(chain, '10');
  const sessionPath = `sessions/${sessionId}`;
  const expectedSession = {
    ...(await chain.documents.get(sessionPath)),
    orderLines: await listDocuments(chain, `${sessionPath}/orderLines`),
    payments: await listDocuments(chain, `${sessionPath}/payments`),
    isArchived: true,
  };
  await runArchive(chain);
  assert.deepEqual(await findArchivedSession(chain, sessionId), expectedSession);
  assert.deepEqual(await listDocuments(chain, `${sessionPath}/payments`), []);
});

test('an archived session is not found from another store', async () => {
  const chain = await createOldChain();
  const { sessionId } = await sellGoods(chain, '10');
  await runArchive(chain);
  assert.equal(await findArchivedSession({ ...chain, store: { id: chain.otherStoreId } }, sessionId), null);
});

test('an archived bill can be read and not reversed', async () => {
  const chain = await createOldChain();
  const { sessionId } = await sellGoods(chain, '10');
  await runArchive(chain);
  const key = { storeId: chain.storeId, sessionId };
  assert.equal((await chain.owner.query('getBill', key)).session.receipt.amountDue, '10.00');
  await assert.rejects(chain.owner.execute('reverseSettlement', { ...key, reason: 'Test' }), { reason: 'NOT_FOUND' });
});

test('a held bill stays live', async () => {
  const chain = await createOldChain();
  const { sessionId } = await sellGoods(chain, '10');
  await chain.owner.execute('reverseSettlement', { storeId: chain.storeId, sessionId, reason: 'Test' });
  await runArchive(chain);
  assert.equal((await chain.documents.get(`sessions/${sessionId}`)).status, 'held');
});

test('card changes and unpaid vouchers stay live', async () => {
  const chain = await createOldChain();
  const { sessionId } = await openMemberBill(chain, { balance: '100' });
  const voucher = { code: 'MT100', platform: 'meituan', faceValue: '10', settleValue: '9' };
  await chain.manager.execute('addVoucher', { storeId: chain.storeId, ...voucher });
  await settleWith(chain, sessionId, [
    { method: 'member_card', amount: '20.00' },
    { method: 'voucher', amount: '10.00', voucherCode: 'MT100' },
  ]);
  await runArchive(chain);
  assert.equal((await listDocuments(chain, 'cardChanges')).length, 2);
  assert.equal((await chain.documents.get('vouchers/MT100')).status, 'redeemed');
});

test("a member's visits reach into the archive", async () => {
  const chain = await createOldChain();
  const { memberId, sessionId } = await openMemberBill(chain, { balance: '100' });
  await settleInCash(chain, sessionId);
  await sellGoods(chain, '10');
  await runArchive(chain);
  const { items } = await listArchivedMemberVisits(chain, { memberId });
  assert.deepEqual(
    items.map((entry) => entry.sessionId),
    [sessionId],
  );
});

test('a search reaches into the archive', async () => {
  const chain = await createOldChain();
  await settleInCash(chain, (await openMemberBill(chain, { name: 'Emma Clarke' })).sessionId);
  await sellGoods(chain, '10');
  await runArchive(chain);
  assert.deepEqual(await listAmounts(chain, { searchText: 'emma' }), ['30.00']);
});

test('a run that stops after each chunk loses and repeats no row, and resumes to the end', async () => {
  const chain = await createOldChain();
  await sellGoods(chain, '20');
  chain.clock.setTime(LAST_ARCHIVED_TIME - 24 * 60 * MINUTE_MS);
  await sellGoods(chain, '10');
  const completions = [];
  while (!completions.at(-1)) {
    let chunkCount = 0;
    completions.push((await runArchive(chain, { shouldStop: () => chunkCount++ > 0 })).isComplete);
    assert.deepEqual(await listAmounts(chain), ['20.00', '10.00']);
  }
  assert.deepEqual(completions, [false, false, false, true]);
});

test('a chunk left unverified by a crash is replaced by the next run', async () => {
  const chain = await createOldChain();
  await sellGoods(chain, '10');
  await stageChunk(getScope(chain), LEDGER_SOURCE, await listDocuments(chain, 'ledgerEntries'));
  await runArchive(chain);
  const chunks = await listDocuments(chain, 'archivedLedgerEntries');
  assert.deepEqual(
    chunks.map(({ isVerified }) => isVerified),
    [true],
  );
});

test('nothing is deleted when the chunk read back differs from the live documents', async () => {
  const chain = await createOldChain();
  await sellGoods(chain, '10');
  const [entry] = await listDocuments(chain, 'ledgerEntries');
  const chunkPath = await stageChunk(getScope(chain), LEDGER_SOURCE, [{ ...entry, amount: '1.00' }]);
  assert.equal(await commitChunk(getScope(chain), LEDGER_SOURCE, chunkPath), 0);
  assert.deepEqual(await listDocuments(chain, 'ledgerEntries'), [entry]);
});

test('a second run that staged the same records late leaves the verified chunk alone', async () => {
  const chain = await createOldChain();
  await sellGoods(chain, '10');
  const entries = await listDocuments(chain, 'ledgerEntries');
  await runArchive(chain);
  await commitChunk(getScope(chain), LEDGER_SOURCE, await stageChunk(getScope(chain), LEDGER_SOURCE, entries));
  assert.deepEqual(await listAmounts(chain), ['10.00']);
});

test('a record too large for a chunk stays live and does not block the others', async () => {
  const chain = await createOldChain();
  const { sessionId } = await sellGoods(chain, '10');
  await sellGoods(chain, '20');
  await updateDocument(chain, `sessions/${sessionId}`, { note: 'x'.repeat(MAX_CHUNK_RECORD_BYTES) });
  await runArchive(chain);
  assert.deepEqual(
    (await listDocuments(chain, 'sessions')).map(({ id }) => id),
    [sessionId],
  );
});

test('records of one date are split when their bytes exceed the limit of a chunk', async () => {
  const record = { businessDate: TEST_DATE, note: '球'.repeat(MAX_CHUNK_RECORD_BYTES / 7) };
  const groupSizes = [];
  for await (const group of groupIntoChunks(Array(5).fill(record))) groupSizes.push(group.length);
  assert.deepEqual(groupSizes, [2, 2, 1]);
});

test('entries of one date in many chunks are paged newest first', async () => {
  const chain = await createOldChain();
  const prices = Array.from({ length: 12 }, (_, index) => `${index + 1}.00`);
  for (const price of prices) {
    chain.clock.advance(MINUTE_MS);
    await sellGoods(chain, price);
  }
  for (const entry of await listDocuments(chain, 'ledgerEntries')) {
    await commitChunk(getScope(chain), LEDGER_SOURCE, await stageChunk(getScope(chain), LEDGER_SOURCE, [entry]));
  }
  const filters = { storeId: chain.storeId };
  const firstPage = await listArchivedEntries(chain.documents, filters, { pageSize: 8 });
  const lastPage = await listArchivedEntries(chain.documents, filters, { pageSize: 8, cursor: firstPage.nextCursor });
  assert.deepEqual(
    [...firstPage.items, ...lastPage.items].map(({ amount }) => amount),
    prices.toReversed(),
  );
});

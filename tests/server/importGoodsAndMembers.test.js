import assert from 'node:assert/strict';
import { test } from 'node:test';
import { IMPORT_BATCH_SIZE } from '../../domain/imports/importKinds.js';
import { assertRefused, getDailySummary, getStockQty } from '../support/billFixtures.js';
import { createTestChain } from '../support/createTestChain.js';
import {
  buildMembersCsv,
  finishImport,
  importFile,
  readSample,
  summarizeIssues,
  uploadFile,
} from '../support/importFixtures.js';
import { createMember } from '../support/memberFixtures.js';

function listDocuments(chain, path) {
  return chain.documents.list({ path });
}

async function findByName(chain, path, name) {
  return (await listDocuments(chain, path)).find((document) => document.name === name);
}

async function startMembersImport(memberCount) {
  const chain = await createTestChain();
  const input = await uploadFile(chain, 'members', buildMembersCsv(memberCount));
  await chain.manager.execute('startImport', input);
  return { chain, input };
}

test('the Loyverse sample gives goods with barcode, stock and warning level', async () => {
  const chain = await createTestChain();
  const { counts } = await importFile(chain, 'goods', readSample('goods-loyverse.csv'));
  const { id, price, barcode, warnLevel, categoryId } = await findByName(chain, 'goods', 'Iced tea');
  assert.deepEqual(counts, { added: 2 });
  assert.deepEqual([price, barcode, warnLevel, await getStockQty(chain, id)], ['8.00', '0012345678905', 12, 48]);
  assert.equal(categoryId, (await findByName(chain, 'categories', 'Drinks')).id);
});

test('the Square sample refuses its variable price', async () => {
  const chain = await createTestChain();
  const { issues } = await importFile(chain, 'goods', readSample('goods-square.csv'));
  const { id, price, warnLevel } = await findByName(chain, 'goods', 'Craft lager');
  assert.deepEqual([price, warnLevel, await getStockQty(chain, id)], ['15.00', 6, 36]);
  assert.deepEqual(summarizeIssues(issues), ['3 INVALID_AMOUNT']);
});

test('the semicolon sample keeps a decimal member price and refuses one above the price', async () => {
  const chain = await createTestChain();
  const { issues } = await importFile(chain, 'goods', readSample('goods-semicolon.csv'));
  const { price, memberPrice } = await findByName(chain, 'goods', 'Café crème');
  assert.deepEqual([price, memberPrice], ['15.00', '12.50']);
  assert.deepEqual(summarizeIssues(issues), ['6 MEMBER_PRICE_ABOVE_PRICE']);
});

test('importing goods again changes nothing and adds no stock', async () => {
  const chain = await createTestChain();
  await importFile(chain, 'goods', readSample('goods-loyverse.csv'));
  const { counts } = await importFile(chain, 'goods', readSample('goods-loyverse.csv'));
  assert.deepEqual(counts, { unchanged: 2 });
  assert.equal((await listDocuments(chain, 'stockMoves')).length, 2);
});

test('goods found by barcode take the new name and price and keep what the file leaves blank', async () => {
  const chain = await createTestChain();
  await importFile(chain, 'goods', readSample('goods-loyverse.csv'));
  const { counts } = await importFile(chain, 'goods', 'Name,Price,Barcode,Low stock\nLemon tea,9,0012345678905,');
  const { price, warnLevel, categoryId } = await findByName(chain, 'goods', 'Lemon tea');
  assert.deepEqual([counts, price, warnLevel], [{ changed: 1 }, '9.00', 12]);
  assert.notEqual(categoryId, null);
});

test('a new price below the stored member price is refused', async () => {
  const chain = await createTestChain();
  await chain.manager.execute('saveGoods', { name: 'Tea', price: '15', memberPrice: '12' });
  const { issues } = await importFile(chain, 'goods', 'Name,Price\nTea,10');
  assert.deepEqual(summarizeIssues(issues), ['2 MEMBER_PRICE_ABOVE_PRICE']);
});

test('two rows that lead to the same goods change it once', async () => {
  const chain = await createTestChain();
  await chain.manager.execute('saveGoods', { name: 'Tea', price: '8', barcode: '690123' });
  const { issues } = await importFile(chain, 'goods', 'Name,Price,Barcode\nIced tea,9,690123\nTea,10,');
  assert.deepEqual(summarizeIssues(issues), ['3 ROW_REPEATS']);
});

test('the GBK sample gives members with their balances and refuses a repeated phone number', async () => {
  const chain = await createTestChain();
  const { counts, issues } = await importFile(chain, 'members', readSample('members-gbk.csv'));
  const { phone, balance, bonusBalance, points } = await findByName(chain, 'members', '测试会员甲');
  assert.deepEqual([phone, balance, bonusBalance, points], ['+8613800000001', '1200.50', '200.00', 340]);
  assert.deepEqual(counts, { added: 2, refused: 1 });
  assert.deepEqual(
    [issues[0].rowNumber, issues[0].issue.field, issues[0].issue.values],
    [4, 'phone', { rowNumber: 2 }],
  );
});

test('an opening balance is a CardChange and a ledger adjustment', async () => {
  const chain = await createTestChain();
  await importFile(chain, 'members', readSample('members-gbk.csv'));
  const cardChanges = await listDocuments(chain, 'cardChanges');
  assert.deepEqual(
    cardChanges.map(({ type, amount, bonusAmount, balanceAfter }) => [type, amount, bonusAmount, balanceAfter]),
    [['adjust', '1200.50', '200.00', '1200.50']],
  );
  assert.equal((await getDailySummary(chain)).totals.adjustmentCents, 120050);
});

test('a member who exists keeps their balance', async () => {
  const chain = await createTestChain();
  const memberId = await createMember(chain, { phone: '13800000001', balance: '30' });
  const { counts } = await importFile(chain, 'members', buildMembersCsv(1));
  assert.deepEqual(counts, { unchanged: 1 });
  assert.equal((await chain.documents.get(`members/${memberId}`)).balance, '30.00');
});

test('a preview counts and totals the rows and writes nothing', async () => {
  const chain = await createTestChain();
  const preview = await chain.manager.query(
    'previewImport',
    await uploadFile(chain, 'members', readSample('members-gbk.csv')),
  );
  assert.deepEqual([preview.counts, preview.totalAmount], [{ added: 2, refused: 1 }, '1200.50']);
  assert.deepEqual(await listDocuments(chain, 'members'), []);
});

test('columns that the user corrects are the ones imported', async () => {
  const chain = await createTestChain();
  await importFile(chain, 'goods', 'Preis;Artikel\n8,50;Tee', { columns: { name: 1, price: 0 } });
  assert.equal((await findByName(chain, 'goods', 'Tee')).price, '8.50');
});

test('a required field without a column is refused', async () => {
  const chain = await createTestChain();
  const input = await uploadFile(chain, 'goods', 'Name,Preis\nTee,8');
  await assert.rejects(
    chain.manager.execute('startImport', input),
    (error) => error.values.issues[0].field === 'columns.price',
  );
});

test('an interrupted import resumes, even if it is started again, and adds nothing twice', async () => {
  const { chain, input } = await startMembersImport(250);
  await chain.manager.execute('importNextBatch', input);
  await chain.manager.execute('startImport', input);
  await finishImport(input, chain.manager);
  assert.deepEqual((await chain.documents.get(`imports/${input.importId}`)).counts, { added: 250 });
  assert.equal((await getDailySummary(chain)).totals.adjustmentCents, 250 * 10_000);
});

test('two devices running one import add each member once', async () => {
  const { chain, input } = await startMembersImport(10);
  await Promise.all([finishImport(input, chain.manager), finishImport(input, chain.owner)]);
  assert.equal((await listDocuments(chain, 'cardChanges')).length, 10);
});

test('neither the file nor its rows are kept after the import', async () => {
  const { chain, input } = await startMembersImport(1);
  await finishImport(input, chain.manager);
  for (const name of ['importParts', 'importBatches']) {
    assert.deepEqual(await listDocuments(chain, `imports/${input.importId}/${name}`), []);
  }
  assert.ok((await listDocuments(chain, 'auditLog')).every((entry) => !('contentBase64' in entry.input)));
});

test('an import that was not confirmed does not run', async () => {
  const chain = await createTestChain();
  const input = await uploadFile(chain, 'members', buildMembersCsv(1));
  await assertRefused(chain.manager.execute('importNextBatch', input), 'IMPORT_NOT_STARTED');
});

test('a cashier cannot import', async () => {
  const chain = await createTestChain();
  await assertRefused(uploadFile(chain, 'members', buildMembersCsv(1), { actor: chain.cashier }), 'PERMISSION_DENIED');
});

test("another store's manager cannot read an import", async () => {
  const { chain, input } = await startMembersImport(1);
  await assertRefused(
    chain.otherManager.query('listImportIssues', { ...input, storeId: chain.otherStoreId }),
    'NOT_FOUND',
  );
});

test('a stopped import keeps its imported batch and discards the rest', async () => {
  const chain = await createTestChain();
  const input = await uploadFile(chain, 'members', buildMembersCsv(IMPORT_BATCH_SIZE + 1));
  for (const commandName of ['startImport', 'importNextBatch', 'stopImport', 'importNextBatch']) {
    await chain.manager.execute(commandName, input);
  }
  assert.equal((await chain.documents.list({ path: 'members' })).length, IMPORT_BATCH_SIZE);
  assert.deepEqual(await chain.documents.list({ path: `imports/${input.importId}/importBatches` }), []);
});

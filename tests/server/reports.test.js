import assert from 'node:assert/strict';
import { test } from 'node:test';
import readExcelFile from 'read-excel-file/node';
import { MAX_STORES_PER_QUERY } from '../../domain/queries/reports.js';
import { MINUTE_MS } from '../../domain/time.js';
import { getChainReference } from '../../server/core/chainDocuments.js';
import { loadAllReportRows, loadReportRows } from '../../server/reports/loadReportRows.js';
import { loadStoreRanges } from '../../server/reports/loadStoreRanges.js';
import { settleInCash, settleWith } from '../support/checkoutFixtures.js';
import { createTestChain, TEST_DATE } from '../support/createTestChain.js';
import { createMember } from '../support/memberFixtures.js';
import { queryReport, sellGoods } from '../support/reportFixtures.js';
import { addGoods, openTable } from '../support/sessionFixtures.js';

const EXPORT_INPUT = {
  sheetNames: { summary: 'Summary', details: 'Details' },
  labels: { 'reports.columns.memberName': '会员', 'reports.figures.revenueCents': 'Revenue' },
};

async function sellToMember(chain, name) {
  const sessionId = await openTable(chain, { memberId: await createMember(chain, { name }) });
  await addGoods(chain, sessionId, { price: '12.50' });
  return settleInCash(chain, sessionId);
}

async function exportSheets(chain, input) {
  const { base64 } = await queryReport(chain, 'exportReport', { ...EXPORT_INPUT, ...input });
  const [summary, details] = await readExcelFile(Buffer.from(base64, 'base64'));
  return { summaryRows: summary.data, detailRows: details.data };
}

async function loadSelection(chain, storeIds) {
  const context = { documents: chain.documents, now: chain.clock.getTime() };
  const storeRanges = await loadStoreRanges(context, { storeIds, period: { preset: 'today' } });
  return { context, selection: { type: 'revenue', storeRanges, searchText: '' } };
}

function assertInvalid(promise, reason) {
  return assert.rejects(
    promise,
    (error) => error.reason === 'INVALID_INPUT' && error.values.issues[0].reason === reason,
  );
}

test('cash is reported as what was kept, without the change', async () => {
  const chain = await createTestChain();
  const sessionId = await openTable(chain);
  chain.clock.advance(97 * MINUTE_MS);
  const payments = [
    { method: 'mobile', amount: '50.00' },
    { method: 'cash', amount: '47.00' },
  ];
  await settleWith(chain, sessionId, payments, { cashTendered: '50.00' });
  const { groups } = await queryReport(chain, 'getReport');
  const { summaryRows } = await exportSheets(chain, { labels: { 'paymentMethods.cash': 'Cash' } });
  assert.equal(groups.method.find(({ id }) => id === 'cash').revenueCents, 4700);
  assert.equal(summaryRows.find(([name]) => name === 'Cash')[1], 47);
});

test("today is each store's own business date", async () => {
  const chain = await createTestChain({ store: { timezone: 'America/Chicago' } });
  await sellGoods(chain, '10');
  await sellGoods(chain, '5', { actor: chain.otherManager, storeId: chain.otherStoreId });
  const { groups } = await queryReport(chain, 'getReport', { storeIds: [chain.storeId, chain.otherStoreId] });
  assert.deepEqual(
    groups.day.map(({ id, revenueCents }) => [id, revenueCents]),
    [
      [TEST_DATE, 500],
      ['2027-01-07', 1000],
    ],
  );
});

test('a row after midnight has its calendar date beside the business date that it counts on', async () => {
  const chain = await createTestChain({ startTime: Date.parse('2027-01-09T01:30:00+08:00') });
  await sellGoods(chain, '10');
  const [{ businessDate, date, time }] = (await queryReport(chain, 'listReportRows')).items;
  assert.deepEqual([businessDate, date, time], [TEST_DATE, '2027-01-09', '01:30']);
});

test('groups carry the names of their staff member and store', async () => {
  const chain = await createTestChain();
  await sellGoods(chain, '10');
  const { groups } = await queryReport(chain, 'getReport');
  assert.deepEqual([groups.staff[0].name, groups.store[0].name], ['Li Na', 'Riverside']);
});

test('a store named twice is counted once', async () => {
  const chain = await createTestChain();
  await sellGoods(chain, '10');
  const { figures } = await queryReport(chain, 'getReport', { storeIds: [chain.storeId, chain.storeId] });
  assert.equal(figures.revenueCents, 1000);
});

test('a range with no sales has zero figures and no groups', async () => {
  const { figures, groups } = await queryReport(await createTestChain(), 'getReport');
  assert.equal(figures.revenueCents, 0);
  assert.deepEqual(Object.values(groups).flat(), []);
});

test('the rows of more stores than one query serves are merged newest first', async () => {
  const chain = await createTestChain();
  const storeIds = [];
  for (let index = 0; index <= MAX_STORES_PER_QUERY; index += 1) {
    const store = { name: `Store ${index}`, openHour: 10, timezone: 'Asia/Shanghai' };
    storeIds.push((await chain.owner.execute('createStore', store)).storeId);
  }
  for (const storeId of [storeIds.at(0), storeIds.at(-1), storeIds.at(1)]) {
    await sellGoods(chain, '10', { actor: chain.owner, storeId });
    chain.clock.advance(MINUTE_MS);
  }
  const { items } = await queryReport(chain, 'listReportRows', { storeIds });
  assert.deepEqual(
    items.map(({ storeName }) => storeName),
    ['Store 1', 'Store 15', 'Store 0'],
  );
});

test('the member report counts the members who joined in the range', async () => {
  const chain = await createTestChain();
  await createMember(chain);
  const countNewMembers = async (preset) =>
    (await queryReport(chain, 'getReport', { type: 'members', period: { preset } })).figures.newMemberCount;
  assert.deepEqual([await countNewMembers('today'), await countNewMembers('yesterday')], [1, 0]);
});

test('the reconciliation shows a balance that changed outside the ledger', async () => {
  const chain = await createTestChain();
  const memberId = await createMember(chain, { balance: '100' });
  const memberReference = getChainReference(chain.services.firestore, chain.chainId, `members/${memberId}`);
  await memberReference.update({ balance: '125.00', balanceCents: 12500 });
  const { figures } = await queryReport(chain, 'getReport', { type: 'balances' });
  assert.equal(figures.differenceCents, 2500);
});

test("the reconciliation keeps the chain's total from a store manager", async () => {
  const chain = await createTestChain();
  await createMember(chain, { balance: '100' });
  const { figures } = await queryReport(chain, 'getReport', { type: 'balances', actor: chain.manager });
  assert.equal(figures.memberBalanceCents, null);
});

test('pages across stores hold every row once, newest first', async () => {
  const chain = await createTestChain();
  for (const price of [1, 2, 3, 4, 5]) {
    chain.clock.advance(MINUTE_MS);
    await sellGoods(chain, String(price), {
      actor: chain.owner,
      storeId: price % 2 ? chain.storeId : chain.otherStoreId,
    });
  }
  const { context, selection } = await loadSelection(chain, [chain.storeId, chain.otherStoreId]);
  const firstPage = await loadReportRows(context, { ...selection, pageSize: 3 });
  const lastPage = await loadReportRows(context, { ...selection, pageSize: 3, cursor: firstPage.nextCursor });
  const amounts = [...firstPage.items, ...lastPage.items].map(({ amount }) => amount);
  assert.deepEqual(amounts, ['5.00', '4.00', '3.00', '2.00', '1.00']);
  assert.equal(lastPage.nextCursor, null);
});

test('a search finds a row that is not on the first page', async () => {
  const chain = await createTestChain();
  const { sessionId } = await sellToMember(chain, 'Emma Clarke');
  chain.clock.advance(MINUTE_MS);
  await sellGoods(chain, '1');
  const { context, selection } = await loadSelection(chain, [chain.storeId]);
  const { items } = await loadReportRows(context, { ...selection, searchText: 'CLAR', pageSize: 1 });
  assert.equal(items[0].sessionId, sessionId);
});

test('a search finds a bill by its receipt number', async () => {
  const chain = await createTestChain();
  const { receiptNumber } = await sellGoods(chain, '1');
  await sellGoods(chain, '2');
  const { items } = await queryReport(chain, 'listReportRows', { searchText: receiptNumber });
  assert.deepEqual(
    items.map(({ amount }) => amount),
    ['1.00'],
  );
});

for (const name of ['=SUM(A1:A9)', '007']) {
  test(`the member name ${name} stays text in an export`, async () => {
    const chain = await createTestChain();
    await sellToMember(chain, name);
    const [headings, row] = (await exportSheets(chain)).detailRows;
    assert.equal(row[headings.indexOf('会员')], name);
  });
}

test('an export holds amounts as numbers', async () => {
  const chain = await createTestChain();
  await sellGoods(chain, '12.50');
  const { summaryRows, detailRows } = await exportSheets(chain);
  assert.equal(summaryRows.find(([name]) => name === 'Revenue')[1], 12.5);
  assert.equal(detailRows[1].at(-1), 12.5);
});

test('an export of the reconciliation runs from the opening to the closing balance', async () => {
  const chain = await createTestChain();
  await createMember(chain, { balance: '100' });
  const { summaryRows } = await exportSheets(chain, { type: 'balances' });
  const getFigure = (name) => summaryRows.find(([key]) => key === `reports.figures.${name}`)[1];
  assert.deepEqual(['openingCents', 'topupCents', 'closingCents'].map(getFigure), [0, 100, 100]);
});

test('an export over the row limit is refused with the limit', async () => {
  const chain = await createTestChain();
  await sellGoods(chain, '1');
  await sellGoods(chain, '2');
  const { context, selection } = await loadSelection(chain, [chain.storeId]);
  await assert.rejects(loadAllReportRows(context, selection, 1), { reason: 'REPORT_TOO_LARGE', values: { limit: 1 } });
});

for (const queryName of ['getReport', 'listReportRows', 'exportReport']) {
  test(`${queryName} refuses a cashier, and a manager of another store`, async () => {
    const chain = await createTestChain();
    for (const actor of [chain.cashier, chain.otherManager]) {
      await assert.rejects(queryReport(chain, queryName, { ...EXPORT_INPUT, actor }), { reason: 'PERMISSION_DENIED' });
    }
  });
}

test('a store of another chain is not found', async () => {
  const [chain, otherChain] = await Promise.all([createTestChain(), createTestChain()]);
  await assert.rejects(queryReport(chain, 'getReport', { storeIds: [otherChain.storeId] }), { reason: 'NOT_FOUND' });
});

test('a range that ends before it starts is refused', async () => {
  const period = { preset: 'custom', startDate: '2027-01-02', endDate: '2027-01-01' };
  await assertInvalid(queryReport(await createTestChain(), 'getReport', { period }), 'REPORT_RANGE_REVERSED');
});

test('a range of more than three years is refused', async () => {
  const period = { preset: 'custom', startDate: '2024-01-01', endDate: '2027-01-01' };
  await assertInvalid(queryReport(await createTestChain(), 'getReport', { period }), 'REPORT_RANGE_TOO_LONG');
});

test('a sheet name that a spreadsheet cannot hold is refused', async () => {
  const input = { ...EXPORT_INPUT, sheetNames: { summary: 'a/b', details: 'Details' } };
  await assertInvalid(queryReport(await createTestChain(), 'exportReport', input), 'INVALID_VALUE');
});

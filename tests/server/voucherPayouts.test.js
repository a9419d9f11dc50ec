import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumAmounts } from '../../domain/money.js';
import { DAY_MS } from '../../domain/time.js';
import { buildVoucher } from '../../domain/vouchers/voucher.js';
import { runChainTransaction } from '../../server/core/chainDocuments.js';
import { assertRefused, listByKind } from '../support/billFixtures.js';
import { createTestChain, TEST_DATE, TEST_START_TIME } from '../support/createTestChain.js';
import { addRedeemedVoucher, addVoucher, VOUCHER_TERMS } from '../support/voucherFixtures.js';

/** Meituan owes 55.71 from 20 days ago and 55.71 from today; Douyin owes 40.00 from today. MT3 is unused. */
async function createReceivables() {
  const chain = await createTestChain();
  await addRedeemedVoucher(chain, 'MT000001');
  chain.clock.advance(20 * DAY_MS);
  await addRedeemedVoucher(chain, 'MT000002');
  await addRedeemedVoucher(chain, 'DY1', { platform: 'douyin', settleValue: '40' });
  await addVoucher(chain, 'MT3');
  return chain;
}

function recordPayout(chain, input) {
  const payout = { platform: 'meituan', endDate: TEST_DATE, expectedAmount: '55.71', amount: '55.71' };
  return chain.manager.execute('recordPayout', { storeId: chain.storeId, ...payout, ...input });
}

async function listCodes(chain, input) {
  const { items } = await chain.manager.query('listVouchers', { storeId: chain.storeId, ...input });
  return items.map(({ id }) => id).sort();
}

async function getReceivables(chain) {
  return (await chain.manager.query('getReceivables', { storeId: chain.storeId })).platforms;
}

test('receivables are totalled by platform, with their age', async () => {
  assert.deepEqual(await getReceivables(await createReceivables()), [
    { platform: 'meituan', receivableCents: 11142, receivableCount: 2, oldestAgeDays: 20, overdueCount: 1 },
    { platform: 'douyin', receivableCents: 4000, receivableCount: 1, oldestAgeDays: 0, overdueCount: 0 },
  ]);
});

test('the list filters by platform, status and date', async () => {
  const chain = await createReceivables();
  assert.deepEqual(await listCodes(chain, { platform: 'douyin' }), ['DY1']);
  assert.deepEqual(await listCodes(chain, { filter: 'unused' }), ['MT3']);
  assert.deepEqual(await listCodes(chain, { startDate: TEST_DATE, endDate: TEST_DATE }), ['MT000001']);
});

test('the list is searched by the start of a code or its last four digits', async () => {
  const chain = await createReceivables();
  assert.deepEqual(await listCodes(chain, { searchText: 'mt-00' }), ['MT000001', 'MT000002']);
  assert.deepEqual(await listCodes(chain, { searchText: '0002' }), ['MT000002']);
});

test('only a user of all stores can list without a store', async () => {
  const chain = await createTestChain();
  await addVoucher(chain, 'A1', { storeId: chain.otherStoreId });
  assert.equal((await chain.owner.query('listVouchers', {})).items.length, 1);
  await assertRefused(chain.manager.query('listVouchers', {}), 'PERMISSION_DENIED');
  await assertRefused(chain.manager.query('getReceivables', {}), 'PERMISSION_DENIED');
});

test("a payout covers its platform's vouchers up to its date", async () => {
  const chain = await createReceivables();
  await recordPayout(chain);
  assert.deepEqual(await listCodes(chain, { filter: 'receivable' }), ['DY1', 'MT000002']);
});

test('a short payout clears the receivable and posts what was received', async () => {
  const chain = await createReceivables();
  await recordPayout(chain, { endDate: '2027-01-28', expectedAmount: '111.42', amount: '100.01' });
  const [entry] = await listByKind(chain, 'ledgerEntries', 'payout');
  assert.deepEqual([entry.amount, entry.payments.map(({ amount }) => amount)], ['100.01', ['50.01', '50.00']]);
  assert.deepEqual(
    (await getReceivables(chain)).map(({ platform }) => platform),
    ['douyin'],
  );
});

test('a payout is refused when the receivable is no longer what the user saw', async () => {
  await assertRefused(recordPayout(await createReceivables(), { endDate: '2027-01-28' }), 'RECEIVABLE_CHANGED');
});

test('the same vouchers cannot be paid out twice', async () => {
  const chain = await createReceivables();
  await recordPayout(chain);
  await assertRefused(recordPayout(chain), 'NOTHING_RECEIVABLE');
  await assertRefused(
    chain.manager.execute('recordVoucherPayout', { storeId: chain.storeId, code: 'MT000001', amount: '1' }),
    'VOUCHER_NOT_RECEIVABLE',
  );
});

test('a voucher that the platform will not pay is cleared with a payout of nothing', async () => {
  const chain = await createTestChain();
  await addRedeemedVoucher(chain, 'A1');
  await chain.manager.execute('recordVoucherPayout', { storeId: chain.storeId, code: 'A1', amount: '0' });
  assert.deepEqual(await getReceivables(chain), []);
});

test('a large payout is posted in entries of at most 200 vouchers', async () => {
  const chain = await createTestChain();
  const store = await chain.documents.get(`stores/${chain.storeId}`);
  await runChainTransaction(chain.services.firestore, chain.chainId, async (documents) => {
    for (let index = 0; index < 201; index += 1) {
      const voucher = buildVoucher({ ...VOUCHER_TERMS, code: `A${index}`, store, at: TEST_START_TIME });
      documents.create(`vouchers/${voucher.code}`, { ...voucher, status: 'redeemed' });
    }
  });
  await recordPayout(chain, { expectedAmount: '11197.71', amount: '11000' });
  const entries = await listByKind(chain, 'ledgerEntries', 'payout');
  assert.deepEqual(new Set(entries.map(({ payments }) => payments.length)), new Set([200, 1]));
  assert.equal(sumAmounts(entries.map(({ amount }) => amount)), '11000.00');
});

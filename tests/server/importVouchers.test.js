import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../domain/time.js';
import { assertRefused, listByKind } from '../support/billFixtures.js';
import { createTestChain } from '../support/createTestChain.js';
import { importFile, readSample, summarizeIssues } from '../support/importFixtures.js';
import { addRedeemedVoucher, addVoucher, saveDeal } from '../support/voucherFixtures.js';

const MEITUAN = { platform: 'meituan' };

function getVoucher(chain, code) {
  return chain.documents.get(`vouchers/${code}`);
}

function importStatement(chain, rows) {
  return importFile(chain, 'statement', ['Code,Amount', ...rows].join('\n'), MEITUAN);
}

test('a code with leading zeros is kept whole, and a rounded one is refused with its row', async () => {
  const chain = await createTestChain();
  const text = 'Code,Face value,Settle value\n001234567890,50,45\n1.23457E+17,50,45';
  const { issues } = await importFile(chain, 'vouchers', text, MEITUAN);
  assert.equal((await getVoucher(chain, '001234567890')).status, 'unused');
  assert.deepEqual(summarizeIssues(issues), ['3 CODE_ROUNDED']);
});

test('a row that names a saved deal takes its values and package', async () => {
  const chain = await createTestChain();
  const { packageId } = await chain.manager.execute('savePackage', { name: '2 hours', minutes: 120, price: '98' });
  await saveDeal(chain, { packageId });
  const { issues } = await importFile(chain, 'vouchers', 'Code,Deal\nA1,pool NIGHT\nA2,Darts', MEITUAN);
  const voucher = await getVoucher(chain, 'A1');
  assert.deepEqual([voucher.faceValue, voucher.settleValue, voucher.packageId], ['59.90', '55.71', packageId]);
  assert.deepEqual(summarizeIssues(issues), ['3 VOUCHER_VALUE_MISSING']);
});

test('importing a redeemed code does not make it unused again', async () => {
  const chain = await createTestChain();
  await addRedeemedVoucher(chain, 'A1');
  await importFile(chain, 'vouchers', 'Code,Face value,Settle value\nA1,50,45', MEITUAN);
  assert.equal((await getVoucher(chain, 'A1')).status, 'redeemed');
});

test('a statement needs its platform', async () => {
  await assertRefused(importFile(await createTestChain(), 'statement', 'Code,Amount\nA1,5'), 'INVALID_INPUT');
});

test('the Meituan sample pays one voucher and nets the reversed one to nothing', async () => {
  const chain = await createTestChain();
  await addRedeemedVoucher(chain, '001234567890');
  await addRedeemedVoucher(chain, '101234567891');
  const { counts, issues } = await importFile(chain, 'statement', readSample('statement-meituan.csv'));
  assert.deepEqual(counts, { paid: 1, refused: 1 });
  assert.equal((await getVoucher(chain, '001234567890')).paidAmount, '55.71');
  assert.deepEqual(
    [issues[0].label, issues[0].amount, issues[0].issue.reason],
    ['101234567891', '0.00', 'STATEMENT_REVERSED'],
  );
});

test('the Douyin sample pays one voucher and refuses the rounded code', async () => {
  const chain = await createTestChain();
  await addRedeemedVoucher(chain, '123456789012345', { platform: 'douyin', faceValue: '49.90', settleValue: '47.40' });
  const { issues } = await importFile(chain, 'statement', readSample('statement-douyin.csv'));
  assert.equal((await getVoucher(chain, '123456789012345')).paidAmount, '47.40');
  assert.deepEqual(summarizeIssues(issues), ['3 CODE_ROUNDED']);
});

test('importing a statement again posts no second payout', async () => {
  const chain = await createTestChain();
  await addRedeemedVoucher(chain, 'A1');
  await importStatement(chain, ['A1,55.71']);
  assert.deepEqual((await importStatement(chain, ['A1,55.71'])).counts, { unchanged: 1 });
  assert.equal((await listByKind(chain, 'ledgerEntries', 'payout')).length, 1);
});

test('a different amount is paid out as received, and listed', async () => {
  const chain = await createTestChain();
  await addRedeemedVoucher(chain, 'A1');
  const { issues } = await importStatement(chain, ['A1,50']);
  assert.deepEqual(issues[0].issue.values, { amount: '50.00', expectedAmount: '55.71' });
  assert.equal((await listByKind(chain, 'ledgerEntries', 'payout'))[0].amount, '50.00');
});

test('each code that cannot be matched has its own cause', async () => {
  const chain = await createTestChain();
  await addVoucher(chain, 'UNUSED');
  await addVoucher(chain, 'OLDTOWN', { storeId: chain.otherStoreId });
  await addRedeemedVoucher(chain, 'DOUYIN', { platform: 'douyin' });
  const { issues } = await importStatement(chain, ['UNKNOWN,5', 'UNUSED,5', 'OLDTOWN,5', 'DOUYIN,5']);
  assert.deepEqual(summarizeIssues(issues), [
    '2 STATEMENT_UNKNOWN_CODE',
    '3 STATEMENT_NOT_REDEEMED',
    '4 VOUCHER_AT_OTHER_STORE',
    '5 STATEMENT_OTHER_PLATFORM',
  ]);
});

test('a voucher that the statement leaves out is listed, unless it was redeemed after the days covered', async () => {
  const chain = await createTestChain();
  await addRedeemedVoucher(chain, 'PAID');
  await addRedeemedVoucher(chain, 'OMITTED');
  chain.clock.advance(DAY_MS);
  await addRedeemedVoucher(chain, 'LATER');
  const { issues } = await importStatement(chain, ['PAID,55.71']);
  assert.deepEqual(
    issues.map(({ label, action }) => [label, action]),
    [['OMITTED', 'missing']],
  );
});

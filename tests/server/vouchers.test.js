import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, listByKind } from '../support/billFixtures.js';
import { createTestChain, TEST_START_TIME } from '../support/createTestChain.js';
import { openTable } from '../support/sessionFixtures.js';
import { addRedeemedVoucher, addVoucher, payWithVoucher, saveDeal, VOUCHER_TERMS } from '../support/voucherFixtures.js';

const PACKAGE = { name: '2 hours', minutes: 120, price: '98' };

function checkVoucher(chain, code) {
  return chain.cashier.query('checkVoucher', { storeId: chain.storeId, code });
}

function refundVoucher(chain, code, actor = chain.manager) {
  return actor.execute('refundVoucher', { storeId: chain.storeId, code, reason: 'Cancelled by the guest' });
}

function recordCounterVoucher(chain, input) {
  return chain.cashier.execute('recordCounterVoucher', { storeId: chain.storeId, code: 'C1', ...input });
}

async function createTimeVoucher() {
  const chain = await createTestChain();
  const { packageId } = await chain.manager.execute('savePackage', PACKAGE);
  await addVoucher(chain, 'POOL1', { dealId: await saveDeal(chain, { packageId }) });
  return { chain, packageId };
}

test('checking a code shows its value and leaves it unused', async () => {
  const chain = await createTestChain();
  await addVoucher(chain, 'MT001');
  assert.equal((await checkVoucher(chain, 'mt-0 01')).faceValue, '59.90');
  assert.equal((await chain.documents.get('vouchers/MT001')).status, 'unused');
});

test('a code without its leading zeros is unknown', async () => {
  const chain = await createTestChain();
  await addVoucher(chain, '001234');
  await assertRefused(checkVoucher(chain, '1234'), 'VOUCHER_UNKNOWN');
});

test('a redeemed code says when and where, also at another store', async () => {
  const chain = await createTestChain();
  await addRedeemedVoucher(chain, 'A1');
  await assert.rejects(chain.otherManager.query('checkVoucher', { storeId: chain.otherStoreId, code: 'A1' }), {
    reason: 'ALREADY_REDEEMED',
    values: { code: 'A1', storeName: 'Riverside', redeemedAt: TEST_START_TIME },
  });
});

test("another store's code names that store", async () => {
  const chain = await createTestChain();
  await addVoucher(chain, 'A1', { storeId: chain.otherStoreId });
  await assert.rejects(checkVoucher(chain, 'A1'), {
    reason: 'VOUCHER_OTHER_STORE',
    values: { code: 'A1', storeName: 'Old Town' },
  });
});

test('a refunded voucher cannot pay', async () => {
  const chain = await createTestChain();
  await addVoucher(chain, 'A1');
  await refundVoucher(chain, 'A1');
  await assertRefused(payWithVoucher(chain, 'A1'), 'VOUCHER_REFUNDED');
});

test('a voucher pays no more than its face value', async () => {
  const chain = await createTestChain();
  await addVoucher(chain, 'A1');
  await assertRefused(payWithVoucher(chain, 'A1', '59.91'), 'VOUCHER_VALUE_EXCEEDED');
});

test('a redeemed voucher cannot be refunded or corrected', async () => {
  const chain = await createTestChain();
  await addRedeemedVoucher(chain, 'A1');
  await assertRefused(refundVoucher(chain, 'A1'), 'ALREADY_REDEEMED');
  await assertRefused(
    chain.manager.execute('correctVoucher', { storeId: chain.storeId, code: 'A1', ...VOUCHER_TERMS }),
    'ALREADY_REDEEMED',
  );
});

test('an unused voucher can be corrected', async () => {
  const chain = await createTestChain();
  await addVoucher(chain, 'A1');
  await chain.manager.execute('correctVoucher', {
    storeId: chain.storeId,
    code: 'A1',
    ...VOUCHER_TERMS,
    faceValue: '80',
  });
  assert.equal((await checkVoucher(chain, 'A1')).faceValue, '80.00');
});

test('a code cannot be added twice, in any spelling', async () => {
  const chain = await createTestChain();
  await addVoucher(chain, 'MT001');
  await assertRefused(addVoucher(chain, 'mt-001'), 'VOUCHER_EXISTS');
});

test('a settle value above the face value is refused beside its field', async () => {
  await assert.rejects(
    addVoucher(await createTestChain(), 'A1', { settleValue: '60' }),
    ({ values }) => values.issues[0].field === 'settleValue',
  );
});

test('a value that is blank or no amount is invalid input', async () => {
  const chain = await createTestChain();
  for (const fields of [{ faceValue: '' }, { faceValue: 'free' }, { settleValue: ' ' }, { settleValue: '-1' }]) {
    await assertRefused(addVoucher(chain, 'A1', fields), 'INVALID_INPUT');
  }
});

test('a cashier cannot add or refund a voucher', async () => {
  const chain = await createTestChain();
  await assertRefused(
    chain.cashier.execute('addVoucher', { storeId: chain.storeId, code: 'A1', ...VOUCHER_TERMS }),
    'PERMISSION_DENIED',
  );
  await assertRefused(refundVoucher(chain, 'A1', chain.cashier), 'PERMISSION_DENIED');
});

test("a counter entry takes the deal's values, whatever the cashier sends", async () => {
  const chain = await createTestChain();
  await recordCounterVoucher(chain, { dealId: await saveDeal(chain), faceValue: '999' });
  const { faceValue, isCounterEntry } = await chain.documents.get('vouchers/C1');
  assert.deepEqual([faceValue, isCounterEntry], ['59.90', true]);
});

test('a counter entry is an exception under the name of the cashier', async () => {
  const chain = await createTestChain();
  await recordCounterVoucher(chain, { dealId: await saveDeal(chain) });
  const [{ userName, subject, amount }] = await listByKind(chain, 'exceptions', 'counter_voucher');
  assert.deepEqual([userName, subject, amount], ['Li Na', 'C1', '59.90']);
});

test('a counter entry cannot renew a redeemed code', async () => {
  const chain = await createTestChain();
  await addRedeemedVoucher(chain, 'C1');
  await assertRefused(recordCounterVoucher(chain, { dealId: await saveDeal(chain) }), 'VOUCHER_EXISTS');
});

test('a deal that is not on sale takes no counter entry', async () => {
  const chain = await createTestChain();
  await assertRefused(
    recordCounterVoucher(chain, { dealId: await saveDeal(chain, { active: false }) }),
    'DEAL_WITHDRAWN',
  );
});

test('a table-time voucher bills its package at the face value, also once the package is withdrawn', async () => {
  const { chain, packageId } = await createTimeVoucher();
  await chain.manager.execute('savePackage', { ...PACKAGE, packageId, active: false });
  const session = await chain.documents.get(`sessions/${await openTable(chain, { voucherCode: 'pool-1' })}`);
  assert.deepEqual(session.package, {
    id: packageId,
    name: '2 hours',
    minutes: 120,
    price: '59.90',
    voucherCode: 'POOL1',
  });
});

test('a table-time voucher does not pay for goods', async () => {
  const { chain } = await createTimeVoucher();
  await assertRefused(payWithVoucher(chain, 'POOL1'), 'VOUCHER_FOR_TABLE_TIME');
});

test('a voucher for an amount cannot be the package of a table', async () => {
  const chain = await createTestChain();
  await addVoucher(chain, 'A1');
  await assertRefused(openTable(chain, { voucherCode: 'A1' }), 'VOUCHER_NOT_FOR_TABLE_TIME');
});

test('a withdrawn package cannot be sold', async () => {
  const chain = await createTestChain();
  const { packageId } = await chain.manager.execute('savePackage', { ...PACKAGE, active: false });
  await assertRefused(openTable(chain, { packageId }), 'PACKAGE_WITHDRAWN');
});

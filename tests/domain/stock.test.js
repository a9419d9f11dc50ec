import assert from 'node:assert/strict';
import { test } from 'node:test';
import { validateInput } from '../../domain/schemas.js';
import { findGoodsByBarcode } from '../../domain/stock/barcode.js';
import { calculatePurchaseTotal } from '../../domain/stock/calculatePurchaseTotal.js';
import { buildPriceHistory, applyPricesAt } from '../../domain/priceHistory.js';
import { receivePurchaseSchema, saveGoodsSchema } from '../../domain/stock/schemas.js';
import { getStockStatus, mapReserveQuantities, sumGoodsLines } from '../../domain/stock/stockLevels.js';

function listReasons(schema, input) {
  return validateInput(schema, input).issues.map(({ field, reason }) => `${field}: ${reason}`);
}

function changePrice(goods, price, changedAt) {
  const prices = { price, memberPrice: null };
  return { ...prices, priceHistory: buildPriceHistory(goods, prices, changedAt) };
}

const COLA = { price: '5.00', memberPrice: '4.50', priceHistory: [] };

test('a price typed as 12,50 is 12.50', () => {
  assert.equal(saveGoodsSchema.parse({ name: 'Cola', price: '12,50' }).price, '12.50');
});

test('a member price may equal the price', () => {
  assert.deepEqual(listReasons(saveGoodsSchema, { name: 'Cola', price: '15', memberPrice: '15.00' }), []);
});

for (const [fields, expectedReason] of [
  [{ memberPrice: '15.01' }, 'memberPrice: MEMBER_PRICE_ABOVE_PRICE'],
  [{ memberPrice: '12.505' }, 'memberPrice: AMOUNT_TOO_PRECISE'],
  [{ price: 'free', memberPrice: '1' }, 'price: INVALID_AMOUNT'],
  [{ name: '  ' }, 'name: REQUIRED'],
  [{ warnLevel: '2.5' }, 'warnLevel: NOT_INTEGER'],
  [{ warnLevel: -1 }, 'warnLevel: TOO_SMALL'],
  [{ barcode: '69/01' }, 'barcode: INVALID_BARCODE'],
  [{ openingQty: 3 }, 'storeId: REQUIRED'],
]) {
  test(`goods with ${JSON.stringify(fields)} are refused with ${expectedReason}`, () => {
    assert.deepEqual(listReasons(saveGoodsSchema, { name: 'Cola', price: '15', ...fields }), [expectedReason]);
  });
}

test('a purchase lists each goods item once', () => {
  const line = { goodsId: 'cola', qty: 1 };
  assert.deepEqual(listReasons(receivePurchaseSchema, { storeId: 's', lines: [line, line] }), [
    'lines: DUPLICATE_GOODS',
  ]);
});

test('a purchase total uses the last cost where none is typed and skips incomplete lines', () => {
  const lines = [
    { goodsId: 'cola', qty: '3', unitCost: '2,10' },
    { goodsId: 'tea', qty: '2', unitCost: '' },
    { goodsId: 'beer', qty: '', unitCost: '7' },
  ];
  assert.equal(calculatePurchaseTotal(lines, { cola: '9.00', tea: '3.25' }), '12.80');
});

test('each instant has the prices that were in force then', () => {
  const goods = changePrice(changePrice(COLA, '6.00', 100), '7.00', 200);
  assert.deepEqual(
    [99, 100, 199, 200].map((timestampMs) => applyPricesAt(goods, timestampMs).price),
    ['5.00', '6.00', '6.00', '7.00'],
  );
});

test('an earlier instant keeps its member price', () => {
  assert.equal(applyPricesAt(changePrice(COLA, '5.00', 100), 99).memberPrice, '4.50');
});

test('unchanged prices add no history', () => {
  assert.deepEqual(buildPriceHistory(COLA, COLA, 100), []);
});

test('the price history keeps the last ten changes', () => {
  const changeTimes = Array.from({ length: 12 }, (_, index) => index + 1);
  const goods = changeTimes.reduce((previous, changedAt) => changePrice(previous, `${changedAt}.10`, changedAt), COLA);
  assert.deepEqual(
    goods.priceHistory.map(({ endedAt }) => endedAt),
    changeTimes.slice(2),
  );
});

test('the stock status changes at the warning level, at zero and below it', () => {
  assert.deepEqual(
    [6, 5, 0, -1].map((qty) => getStockStatus({ tracksStock: true, warnLevel: 5 }, qty)),
    ['ok', 'low', 'out', 'negative'],
  );
});

test('lines of the same goods are summed and coach lines are left out', () => {
  const line = { kind: 'goods', refId: 'cola', name: 'Cola', qty: 2 };
  assert.deepEqual(sumGoodsLines([line, { kind: 'coach', refId: 'lin' }, line]), [
    { goodsId: 'cola', name: 'Cola', qty: 4 },
  ]);
});

test('the reserve is the sum of every warehouse but the sales warehouse', () => {
  const levels = ['sales', 'cellar', 'loft'].map((warehouseId) => ({ warehouseId, goodsId: 'cola', qty: 3 }));
  assert.equal(mapReserveQuantities(levels, 'sales').get('cola'), 6);
});

test('leading zeros of a barcode count', () => {
  assert.equal(findGoodsByBarcode([{ barcode: '0012345' }], '12345'), null);
});

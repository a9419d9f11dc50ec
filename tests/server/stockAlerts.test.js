import assert from 'node:assert/strict';
import { test } from 'node:test';
import { closeDay } from '../support/closingFixtures.js';
import { createStockedChain } from '../support/createStockedChain.js';
import { listLowStockPushes, receiveGoods, sellGoods } from '../support/stockFixtures.js';

function setWarnLevel(chain, goodsId, warnLevel) {
  return chain.manager.execute('saveGoods', { goodsId, name: 'Peanuts', price: '8', warnLevel });
}

async function listAlertedQuantities(chain) {
  const messages = await chain.documents.list({ path: `users/${chain.manager.id}/inbox` });
  return messages.map(({ body }) => body.params.qty).sort();
}

/** Sells from 6 down to the warning level of 5 while the push service fails. */
async function createChainWithFailedAlert(testContext) {
  const { chain, goodsId } = await createStockedChain({ qty: 6, warnLevel: 5 });
  testContext.mock.method(chain.services.logger, 'error', () => {});
  testContext.mock.method(chain.services.pushService, 'send', async () => {
    throw new Error('push service is unavailable');
  });
  await sellGoods(chain, goodsId);
  testContext.mock.restoreAll();
  return { chain, goodsId };
}

test("reaching the warning level alerts the store's stock managers", async () => {
  const { chain, goodsId } = await createStockedChain({ qty: 6, warnLevel: 5 });
  await sellGoods(chain, goodsId);
  const [{ userIds, body }] = await listLowStockPushes(chain);
  assert.deepEqual(new Set(userIds), new Set([chain.owner.id, chain.manager.id]));
  assert.deepEqual(body.params, { name: 'Peanuts', qty: 5, store: 'Riverside' });
});

test('a sale that stays above the warning level alerts nobody', async () => {
  const { chain, goodsId } = await createStockedChain({ qty: 7, warnLevel: 5 });
  await sellGoods(chain, goodsId);
  assert.deepEqual(await listLowStockPushes(chain), []);
});

test('a sale that leaves none says that the goods are out of stock', async () => {
  const { chain, goodsId } = await createStockedChain({ qty: 1 });
  await sellGoods(chain, goodsId, 2);
  const [{ title }] = await chain.documents.list({ path: 'devPushes' });
  assert.equal(title.key, 'notifications.outOfStock.title');
});

test('an increase that leaves goods low alerts nobody', async () => {
  const { chain } = await createStockedChain({ qty: 2, warnLevel: 5 });
  assert.deepEqual(await listLowStockPushes(chain), []);
});

test('concurrent sales below the warning level raise one alert', async () => {
  const { chain, goodsId } = await createStockedChain({ qty: 6, warnLevel: 5 });
  await Promise.all([1, 2, 3].map(() => sellGoods(chain, goodsId)));
  assert.equal((await listLowStockPushes(chain)).length, 1);
});

for (const [receivedQty, expectedAlertCount] of [
  [1, 1],
  [2, 2],
]) {
  test(`restocking to ${4 + receivedQty} at warning level 5 gives ${expectedAlertCount} alerts after another sale`, async () => {
    const { chain, goodsId } = await createStockedChain({ qty: 6, warnLevel: 5 });
    await sellGoods(chain, goodsId, 2);
    await receiveGoods(chain, goodsId, receivedQty);
    await sellGoods(chain, goodsId);
    assert.equal((await listLowStockPushes(chain)).length, expectedAlertCount);
  });
}

test('reaching a lowered warning level raises a second alert', async () => {
  const { chain, goodsId } = await createStockedChain({ qty: 6, warnLevel: 5 });
  await sellGoods(chain, goodsId);
  await setWarnLevel(chain, goodsId, 4);
  await sellGoods(chain, goodsId);
  assert.deepEqual(await listAlertedQuantities(chain), [4, 5]);
});

test('a lowered warning level that leaves goods low raises no second alert', async () => {
  const { chain, goodsId } = await createStockedChain({ qty: 6, warnLevel: 5 });
  await sellGoods(chain, goodsId, 2);
  await setWarnLevel(chain, goodsId, 4);
  await sellGoods(chain, goodsId);
  assert.deepEqual(await listAlertedQuantities(chain), [4]);
});

test('an alert that failed is sent at the next sale', async (testContext) => {
  const { chain, goodsId } = await createChainWithFailedAlert(testContext);
  await sellGoods(chain, goodsId);
  assert.deepEqual(await listAlertedQuantities(chain), [4]);
});

test('an alert that failed is sent at the daily close', async (testContext) => {
  const { chain } = await createChainWithFailedAlert(testContext);
  await closeDay(chain);
  assert.deepEqual(await listAlertedQuantities(chain), [5]);
});

test('the daily close repeats no alert that was received', async () => {
  const { chain, goodsId } = await createStockedChain({ qty: 6, warnLevel: 5 });
  await sellGoods(chain, goodsId);
  await closeDay(chain);
  assert.deepEqual(await listAlertedQuantities(chain), [5]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withdrawRequest } from '../support/approvalFixtures.js';
import { createTestChain } from '../support/createTestChain.js';
import {
  createGoods,
  createWarehouse,
  getSalesWarehouseId,
  getStockQty,
  listLowStockPushes,
  receiveGoods,
  sellGoods,
} from '../support/stockFixtures.js';

/** Riverside holds 10 units, which `requestTransfer` asks to send to Old Town. */
async function createTransferScenario() {
  const chain = await createTestChain();
  const { storeId, otherStoreId } = chain;
  const goodsId = await createGoods(chain, { qty: 10, warnLevel: 2 });
  const route = { fromWarehouseId: getSalesWarehouseId(storeId), toWarehouseId: getSalesWarehouseId(otherStoreId) };
  return {
    chain,
    goodsId,
    route,
    async requestTransfer(qty, input) {
      return (await chain.manager.execute('transferStock', { storeId, ...route, lines: [{ goodsId, qty }], ...input }))
        .requestId;
    },
    reviewTransfer: (requestId, decision = 'approved') =>
      chain.owner.execute('reviewRequest', { storeId, requestId, decision, comment: 'Checked' }),
    getQuantities: () =>
      Promise.all(Object.values(route).map((warehouseId) => getStockQty(chain, goodsId, warehouseId))),
    async listStatusesAtDestination() {
      const { items } = await chain.otherManager.query('listStockMoves', { storeId: otherStoreId });
      return items.map(({ status }) => status);
    },
  };
}

test('a requested transfer is pending and moves nothing', async () => {
  const { requestTransfer, getQuantities, listStatusesAtDestination } = await createTransferScenario();
  await requestTransfer(4);
  assert.deepEqual(await getQuantities(), [10, 0]);
  assert.deepEqual(await listStatusesAtDestination(), ['pending']);
});

test('an approved transfer moves stock across stores', async () => {
  const { requestTransfer, reviewTransfer, getQuantities, listStatusesAtDestination } = await createTransferScenario();
  await reviewTransfer(await requestTransfer(4));
  assert.deepEqual(await getQuantities(), [6, 4]);
  assert.deepEqual(await listStatusesAtDestination(), ['approved']);
});

test('a rejected transfer moves nothing', async () => {
  const { requestTransfer, reviewTransfer, getQuantities, listStatusesAtDestination } = await createTransferScenario();
  await reviewTransfer(await requestTransfer(4), 'rejected');
  assert.deepEqual(await getQuantities(), [10, 0]);
  assert.deepEqual(await listStatusesAtDestination(), ['rejected']);
});

test('a request for more than the source holds names the line and the quantity', async () => {
  const { requestTransfer } = await createTransferScenario();
  await assert.rejects(requestTransfer(11), {
    reason: 'INSUFFICIENT_STOCK',
    values: { field: 'lines.0.qty', name: 'Peanuts', availableQty: 10 },
  });
});

test('the source is checked again on approval', async () => {
  const { chain, goodsId, requestTransfer, reviewTransfer } = await createTransferScenario();
  const requestId = await requestTransfer(10);
  await sellGoods(chain, goodsId);
  await assert.rejects(reviewTransfer(requestId), { reason: 'INSUFFICIENT_STOCK' });
});

test('two transfers approved together never overdraw the source', async () => {
  const { requestTransfer, reviewTransfer, getQuantities } = await createTransferScenario();
  const requestIds = [await requestTransfer(7), await requestTransfer(7)];
  const outcomes = await Promise.allSettled(requestIds.map((requestId) => reviewTransfer(requestId)));
  assert.deepEqual(
    outcomes.filter(({ reason }) => reason).map(({ reason }) => reason.reason),
    ['INSUFFICIENT_STOCK'],
  );
  assert.deepEqual(await getQuantities(), [3, 7]);
});

test("a manager cannot take from another store's warehouse", async () => {
  const { route, requestTransfer } = await createTransferScenario();
  await assert.rejects(
    requestTransfer(1, { fromWarehouseId: route.toWarehouseId, toWarehouseId: route.fromWarehouseId }),
    { reason: 'NOT_FOUND' },
  );
});

test('a transfer into its own source is refused', async () => {
  const { route, requestTransfer } = await createTransferScenario();
  await assert.rejects(requestTransfer(1, { toWarehouseId: route.fromWarehouseId }), /SAME_WAREHOUSE/);
});

test('a transfer that leaves the sales warehouse low raises the alert', async () => {
  const { chain, requestTransfer, reviewTransfer } = await createTransferScenario();
  await reviewTransfer(await requestTransfer(8));
  assert.equal((await listLowStockPushes(chain)).length, 1);
});

test('emptying a reserve warehouse raises no alert', async () => {
  const { chain, goodsId, requestTransfer, reviewTransfer } = await createTransferScenario();
  const warehouseId = await createWarehouse(chain);
  await receiveGoods(chain, goodsId, 5, { warehouseId });
  await reviewTransfer(await requestTransfer(5, { fromWarehouseId: warehouseId }));
  assert.deepEqual(await listLowStockPushes(chain), []);
});

test('a withdrawn transfer is no longer pending at its destination', async () => {
  const { chain, requestTransfer, listStatusesAtDestination } = await createTransferScenario();
  await withdrawRequest(chain, { requestId: await requestTransfer(4) }, chain.manager);
  assert.deepEqual(await listStatusesAtDestination(), ['rejected']);
});

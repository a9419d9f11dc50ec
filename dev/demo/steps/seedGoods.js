import { DAY_MS, HOUR_MS } from '../../../domain/time.js';
import { DEMO_GOODS } from '../demoGoods.js';

async function createGoods(owner) {
  const goods = [];
  for (const [name, categoryGoods] of Object.entries(DEMO_GOODS)) {
    const { categoryId } = await owner.execute('saveCategory', { name });
    for (const { qty, ...fields } of categoryGoods) {
      goods.push({ ...fields, qty, ...(await owner.execute('saveGoods', { ...fields, categoryId })) });
    }
  }
  return goods;
}

/** Goods with stock in each store. Riverside also has a storeroom, two low goods and a transfer awaiting approval. */
export async function seedGoods({ now, clock, staff: { owner, manager }, stores }) {
  clock.setTime(now - 9 * DAY_MS);
  const goods = await createGoods(owner);
  const getGoodsId = (name) => goods.find((item) => item.name === name).goodsId;
  const lines = goods.filter(({ qty }) => qty).map(({ goodsId, qty, cost }) => ({ goodsId, qty, unitCost: cost }));
  for (const store of Object.values(stores)) {
    await owner.execute('receivePurchase', { storeId: store.id, lines, note: 'Huadong Wholesale' });
  }

  const storeId = stores.riverside.id;
  clock.setTime(now - 4 * DAY_MS);
  const { warehouseId } = await manager.execute('saveWarehouse', { storeId, name: 'Storeroom' });
  await manager.execute('receivePurchase', {
    storeId,
    warehouseId,
    lines: ['Craft lager', 'Cola', 'Water', 'Iced tea'].map((name) => ({ goodsId: getGoodsId(name), qty: 120 })),
    note: 'Huadong Wholesale',
  });

  clock.setTime(now - DAY_MS);
  await manager.execute('countStock', {
    storeId,
    lines: [
      { goodsId: getGoodsId('Peanuts'), countedQty: 4 },
      { goodsId: getGoodsId('Tip shaper'), countedQty: 2 },
      { goodsId: getGoodsId('Cue chalk'), countedQty: 80 },
    ],
    note: 'Weekly count',
  });

  clock.setTime(now - 2 * HOUR_MS);
  await manager.execute('transferStock', {
    storeId,
    fromWarehouseId: warehouseId,
    toWarehouseId: stores.oldTown.salesWarehouseId,
    lines: [
      { goodsId: getGoodsId('Craft lager'), qty: 48 },
      { goodsId: getGoodsId('Cola'), qty: 24 },
    ],
    note: 'For the league night at Old Town',
  });
}

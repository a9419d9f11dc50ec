import { addDays, getStoreDate, getTimestamp, HOUR_MS } from '../../../domain/time.js';
import { DEMO_GOODS } from '../demoGoods.js';

const SHORT_DELIVERIES = { Peanuts: 6, 'Tip shaper': 3 };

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
  function setDaysAgo(dayCount, time) {
    const date = addDays(getStoreDate(stores.riverside, now), -dayCount);
    clock.setTime(getTimestamp({ date, time, timezone: stores.riverside.timezone }));
  }

  setDaysAgo(9, '11:20');
  const goods = await createGoods(owner);
  const getGoodsId = (name) => goods.find((item) => item.name === name).goodsId;
  for (const store of Object.values(stores)) {
    const shortDeliveries = store === stores.riverside ? SHORT_DELIVERIES : {};
    const lines = goods
      .filter(({ qty }) => qty)
      .map(({ goodsId, name, qty, cost }) => ({ goodsId, qty: shortDeliveries[name] ?? qty, unitCost: cost }));
    await owner.execute('receivePurchase', { storeId: store.id, lines, note: 'Huadong Wholesale' });
  }

  const storeId = stores.riverside.id;
  setDaysAgo(4, '14:05');
  const { warehouseId } = await manager.execute('saveWarehouse', { storeId, name: 'Storeroom' });
  await manager.execute('receivePurchase', {
    storeId,
    warehouseId,
    lines: ['Craft lager', 'Cola', 'Water', 'Iced tea'].map((name) => ({ goodsId: getGoodsId(name), qty: 120 })),
    note: 'Huadong Wholesale',
  });

  setDaysAgo(1, '10:30');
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

import { queryGoods } from '../../domain/queries/stock.js';
import { createEmptyChainLogin, loginToEmptyChain, pressButtons } from '../scripts/support/sceneSteps.js';

/** A route built from the ids of the demo goods `names`, separated by commas. */
function withGoods(prefix, ...names) {
  return async ({ documents }) => {
    const goods = await documents.list(queryGoods());
    return prefix + names.map((name) => goods.find((item) => item.name === name).id).join(',');
  };
}

function fillFields(valuesByLabel, buttonName) {
  return async (page) => {
    for (const [label, value] of Object.entries(valuesByLabel))
      await page.getByLabel(label, { exact: true }).fill(value);
    if (buttonName) await pressButtons(buttonName)(page);
  };
}

/** A write-off takes goods from stock as a settlement does, and needs no payment. */
async function serveUnreceivedGoods({ actor, storeId }) {
  const session = { storeId, sessionId: 'session' };
  const { goodsId } = await actor.execute('saveGoods', { name: 'Cola', price: '5', warnLevel: 6 });
  await actor.execute('saveGoods', { name: 'Peanuts', price: '8' });
  await actor.execute('createRetailSession', session);
  await actor.execute('addGoodsLine', { ...session, lineId: 'line', goodsId, qty: 2 });
  await actor.execute('writeOffSession', { ...session, reason: 'Walked out' });
}

const negativeStock = { login: createEmptyChainLogin('manager', serveUnreceivedGoods), route: '/stock' };

const managerScenes = [
  { name: 'stock', route: '/stock' },
  { name: 'stock-wide', route: '/stock', width: 1280 },
  { name: 'stock-low', route: '/stock', prepare: pressButtons(/^Low \d/) },
  { name: 'stock-search', route: '/stock', prepare: fillFields({ 'Search goods': 'cue' }) },
  { name: 'stock-search-empty', route: '/stock', prepare: fillFields({ 'Search goods': 'whisky' }) },
  { name: 'stock-empty', login: loginToEmptyChain, route: '/stock' },
  { name: 'stock-offline', route: '/stock', prepare: (page) => page.context().setOffline(true) },
  { name: 'stock-negative', ...negativeStock },
  { name: 'stock-negative-detail', ...negativeStock, prepare: pressButtons(/^Cola, /) },
  { name: 'stock-menu', route: '/stock', prepare: pressButtons('More actions') },
  { name: 'stock-detail', route: withGoods('/goods/', 'Craft lager') },
  { name: 'stock-detail-low', route: withGoods('/goods/', 'Peanuts') },
  { name: 'stock-editor', route: withGoods('/goods/edit?goodsId=', 'Craft lager') },
  {
    name: 'stock-editor-error',
    route: '/goods/edit',
    prepare: fillFields({ Price: '15', 'Member price': '18' }, 'Save'),
  },
  {
    name: 'stock-purchase',
    route: withGoods('/purchases/new?goodsId=', 'Peanuts', 'Cola'),
    prepare: fillFields({ 'Quantity, Peanuts': '48', 'Quantity, Cola': '96', 'Unit cost, Cola': '2.20' }),
  },
  { name: 'stock-picker', route: withGoods('/purchases/new?goodsId=', 'Cola'), prepare: pressButtons('Choose goods') },
  {
    name: 'stock-transfer-error',
    route: withGoods('/transfers/new?goodsId=', 'Cola'),
    async prepare(page) {
      await fillFields({ 'Quantity, Cola': '500' }, 'Ask for approval')(page);
      await page.getByText(/^Not enough/).waitFor();
    },
  },
  { name: 'stock-count', route: withGoods('/stock-counts/new?goodsId=', 'Peanuts', 'Cola') },
  {
    name: 'stock-count-review',
    route: withGoods('/stock-counts/new?goodsId=', 'Peanuts', 'Craft lager'),
    prepare: fillFields({ 'Counted, Peanuts': '4', 'Counted, Craft lager': '160' }, 'Review count'),
  },
  { name: 'stock-history', route: '/stock-history' },
  { name: 'stock-categories', route: '/categories' },
  { name: 'stock-categories-empty', login: loginToEmptyChain, route: '/categories' },
  { name: 'stock-category-add', route: '/categories', prepare: pressButtons('New category') },
  { name: 'stock-warehouses', route: '/warehouses' },
  { name: 'stock-warehouse-edit', route: '/warehouses', prepare: pressButtons(/^Storeroom/) },
];

export const scenes = [
  ...managerScenes.map((scene) => ({ login: 'manager', ...scene })),
  { name: 'stock-cashier', login: 'cashier', route: '/stock' },
];

import { queryStoreTables } from '../../domain/queries/core.js';
import { pressButton, pressButtons } from '../scripts/support/sceneSteps.js';

async function findByField(demo, path, field, value) {
  return (await demo.documents.list({ path })).find((document) => document[field] === value);
}

async function getSettleRoute({ documents, stores }) {
  const tables = await documents.list(queryStoreTables({ storeId: stores.riverside.id }));
  return `/settle/${tables.find(({ label }) => label === 'T1').sessionId}`;
}

/** The route of Riverside's latest bill that satisfies `isMatch`. */
function createBillRoute(isMatch, search = '') {
  return async (demo) => {
    const storeId = demo.stores.riverside.id;
    const spec = { path: 'sessions', where: [['storeId', '==', storeId]], orderBy: [['closedAt', 'desc']], limit: 200 };
    return `/bill/${(await demo.documents.list(spec)).find(isMatch).id}?storeId=${storeId}${search}`;
  };
}

async function enterSplit(page) {
  await pressButton(page, /^4$/);
  await pressButton(page, /^0$/);
  await page.getByLabel('Member card amount').fill('150');
}

function openMenuItem(menuName, itemName) {
  return async (page) => {
    await pressButton(page, menuName);
    await pressButton(page, itemName);
  };
}

function defineSettleScene(name, prepare, options) {
  return { name: `checkout-settle${name}`, login: 'cashier', route: getSettleRoute, prepare, ...options };
}

const memberBillRoute = createBillRoute(({ receipt }) => receipt?.memberSettlement);
const cashBillRoute = createBillRoute(
  ({ receipt, reversal }) => reversal && Number(receipt?.change) > 0,
  '&isNew=true',
);

export const scenes = [
  defineSettleScene(''),
  defineSettleScene('-split', enterSplit),
  defineSettleScene('-wide', enterSplit, { width: 1280 }),
  defineSettleScene('-balance', (page) => page.getByLabel('Member card amount').fill('99999')),
  defineSettleScene('-change', async (page) => {
    await page.getByLabel('Cash amount').fill('500');
    await page.getByLabel('Mobile payment amount').fill('50');
    await pressButton(page, /^Group-buy voucher/);
    await page.getByLabel('Voucher code').fill('MT101');
    await pressButton(page, 'Use this code');
    await page.getByRole('button', { name: 'Remove voucher MT101' }).waitFor();
  }),
  defineSettleScene('-offline', (page) => page.context().setOffline(true)),
  defineSettleScene('-menu', (page) => pressButton(page, 'Coupons and discounts')),
  defineSettleScene('-coupon', pressButtons('Coupons and discounts', 'Use a coupon')),
  defineSettleScene('-discount', async (page) => {
    await openMenuItem('Coupons and discounts', /^Discount/)(page);
    await pressButton(page, '20%');
    await pressButton(page, 'Regular guest');
  }),
  defineSettleScene('-gift', openMenuItem('Coupons and discounts', /^Gift/)),
  defineSettleScene('-gone', undefined, { route: '/settle/unknown' }),
  { name: 'checkout-bill-new', login: 'cashier', route: cashBillRoute },
  { name: 'checkout-bill-member', login: 'manager', route: memberBillRoute },
  { name: 'checkout-bill-written-off', login: 'manager', route: createBillRoute(({ closure }) => closure) },
  {
    name: 'checkout-bill-history',
    login: 'manager',
    route: cashBillRoute,
    prepare: openMenuItem('More actions', 'History'),
  },
  {
    name: 'checkout-bill-reverse',
    login: 'manager',
    route: memberBillRoute,
    prepare: openMenuItem('More actions', /^Reverse/),
  },
  {
    name: 'checkout-bill-correct',
    login: 'manager',
    route: cashBillRoute,
    prepare: openMenuItem('More actions', /^Correct/),
  },
  { name: 'checkout-bills', login: 'manager', route: '/bills' },
  {
    name: 'checkout-bills-no-results',
    login: 'cashier',
    route: '/bills',
    prepare: (page) => page.getByRole('textbox').fill('zzz'),
  },
  {
    name: 'checkout-bills-wide',
    login: 'manager',
    route: '/bills',
    width: 1280,
    prepare: (page) => pressButton(page, /^Table/),
  },
  {
    name: 'checkout-request',
    login: 'manager',
    route: async (demo) => `/approvals/${(await findByField(demo, 'requests', 'kind', 'discount')).id}`,
  },
];

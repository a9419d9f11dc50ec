import { queryStoreTables } from '../../domain/queries/core.js';
import { loginToEmptyChain, pressButton, pressButtons } from '../scripts/support/sceneSteps.js';
import { loadStaffActor } from '../server/createActor.js';
import { createSampleChain } from '../server/createSampleChain.js';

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

/** Signs in to a chain of its own, where the bill `pin-bill` belongs to a member whose card has a PIN. */
async function loginToPinChain({ services, clock }) {
  clock.setTime(Date.now());
  const { chainId, accounts, storeId, tableIds } = await createSampleChain(services);
  const cashier = await loadStaffActor(services, chainId, accounts.cashier.id);
  const member = { name: 'Chen Yu', phone: '13800000001', pin: '482913' };
  const { memberId } = await cashier.execute('createMember', { storeId, ...member });
  await cashier.execute('topUpMember', { storeId, memberId, amount: '200', method: 'cash' });
  await cashier.execute('openSession', { storeId, sessionId: 'pin-bill', tableId: tableIds[0], memberId });
  return cashier.email;
}

async function requestPin(page) {
  await pressButton(page, 'Card', { exact: true });
  await page.getByText('Enter the card PIN').waitFor();
}

async function getPendingSettleRoute(demo) {
  return `/settle/${(await findByField(demo, 'requests', 'kind', 'discount')).payload.sessionId}`;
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
    await pressButtons('Coupons and discounts', /^Discount/)(page);
    await pressButton(page, '20%');
    await pressButton(page, 'Regular guest');
  }),
  defineSettleScene('-gift', pressButtons('Coupons and discounts', /^Gift/)),
  defineSettleScene('-items', pressButtons('Coupons and discounts', /^See what/)),
  defineSettleScene('-pin', requestPin, { login: loginToPinChain, route: '/settle/pin-bill' }),
  defineSettleScene('-pending', pressButtons(/is waiting for a manager/), { route: getPendingSettleRoute }),
  defineSettleScene('-gone', undefined, { route: '/settle/unknown' }),
  { name: 'checkout-bill-new', login: 'cashier', route: cashBillRoute },
  { name: 'checkout-bill-member', login: 'manager', route: memberBillRoute },
  { name: 'checkout-bill-written-off', login: 'manager', route: createBillRoute(({ closure }) => closure) },
  {
    name: 'checkout-bill-history',
    login: 'manager',
    route: cashBillRoute,
    prepare: pressButtons('More actions', 'History'),
  },
  {
    name: 'checkout-bill-reverse',
    login: 'manager',
    route: memberBillRoute,
    prepare: pressButtons('More actions', /^Reverse/),
  },
  {
    name: 'checkout-bill-correct',
    login: 'manager',
    route: cashBillRoute,
    prepare: pressButtons('More actions', /^Correct/),
  },
  {
    name: 'checkout-bill-menu',
    login: 'manager',
    route: cashBillRoute,
    prepare: pressButtons('More actions'),
  },
  {
    name: 'checkout-bill-paper',
    login: 'cashier',
    route: cashBillRoute,
    prepare: pressButtons('More actions', /^Paper width/),
  },
  {
    name: 'checkout-bills-empty',
    login: loginToEmptyChain,
    route: '/bills',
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

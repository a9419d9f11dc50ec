import { createSampleChain } from '../server/createSampleChain.js';
import { pressButton } from '../scripts/support/sceneSteps.js';

const CACHE_WARM_UP_MS = 1500;

function defineScene(name, buttonNames, options) {
  async function pressButtons(page) {
    for (const buttonName of buttonNames) await pressButton(page, buttonName);
  }
  return { name: `counter-${name}`, login: 'manager', route: '/tables', prepare: pressButtons, ...options };
}

async function setOffline(page, isOffline) {
  await page.context().setOffline(isOffline);
  // NetInfo listens to the Network Information API, which Chromium's offline emulation does not always notify.
  await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
}

/** Opens T3 and adds goods with no network, so nothing reaches the demo chain. */
async function workOffline(page) {
  await page.waitForTimeout(CACHE_WARM_UP_MS);
  await setOffline(page, true);
  for (const name of [/^T3,/, 'Start', /^T3, In use/, /^Add Cola/, /^Add Water/, 'Back']) await pressButton(page, name);
}

async function loginToEmptyChain({ services }) {
  return (await createSampleChain(services, { tableCount: 0 })).accounts.manager.email;
}

/** Has another device take T7 while this one, offline, opens it and adds goods. The other bill is voided afterwards. */
async function loseTable(page, { staff, stores, documents, services, clock }) {
  const storeId = stores.riverside.id;
  const table = (await documents.list({ path: 'tables' })).find(
    (item) => item.storeId === storeId && item.label === 'T7',
  );
  await page.waitForTimeout(CACHE_WARM_UP_MS);
  await setOffline(page, true);
  for (const name of [/^T7,/, 'Start', /^T7, In use/, /^Add Cola/, /^Add Water/, 'Back']) await pressButton(page, name);
  const sessionId = services.generateId();
  clock.setTime(Date.now());
  await staff.cashier.execute('openSession', { storeId, sessionId, tableId: table.id });
  await setOffline(page, false);
  await pressButton(page, /3 changes need your attention/);
  await staff.cashier.execute('voidSession', { storeId, sessionId });
}

export const scenes = [
  defineScene('tables', []),
  defineScene('tables-empty', [], { login: loginToEmptyChain }),
  defineScene('tables-offline', [], { prepare: workOffline }),
  defineScene('tables-open', [/^T3,/]),
  defineScene('order', [/^T1,/]),
  defineScene('order-package', [/^T6,/]),
  defineScene('order-paused', [/^T4,/]),
  defineScene('order-menu', [/^T1,/, 'More actions']),
  defineScene('order-transfer', [/^T1,/, 'More actions', 'Move to another table']),
  defineScene('order-void', [/^T1,/, 'More actions', 'Void the bill']),
  defineScene('order-write-off', [/^T1,/, 'More actions', 'Guests left without paying']),
  defineScene('order-member', [/^T2,/, 'More actions', /^Member/]),
  defineScene('order-voucher', [/^T2,/, 'More actions', 'Voucher for table time']),
  defineScene('order-detach', [/^T5,/, 'More actions', 'Move to the counter']),
  defineScene('order-remove', [/^T1,/, 'One less Iced tea', 'Remove']),
  defineScene('order-coaches', [/^T2,/, /^Coach$/]),
  defineScene('order-search', [], {
    async prepare(page) {
      await pressButton(page, /^T2,/);
      await page.getByRole('textbox', { name: 'Search goods' }).fill('peanut');
    },
  }),
  defineScene('order-closed', [], { route: '/order/settled-bill' }),
  defineScene('sale', ['Counter sale']),
  defineScene('held-orders', [/^Held orders,/]),
  defineScene('sync-empty', [], { route: '/sync' }),
  defineScene('sync-waiting', [], {
    async prepare(page) {
      await workOffline(page);
      await pressButton(page, /changes will sync/);
    },
  }),
  defineScene('sync-refused', [], { prepare: loseTable }),
  defineScene('wide', [/^T1,/], { width: 1280 }),
  defineScene('wide-tablet', [/^T1,/], { width: 820 }),
];

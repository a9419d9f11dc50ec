import { pressButton, pressButtonsContaining } from '../scripts/support/sceneSteps.js';
import { loadStaffActor } from '../server/createActor.js';
import { createSampleChain } from '../server/createSampleChain.js';

const CACHE_WARM_UP_MS = 1500;

async function setOffline(page, isOffline) {
  await page.context().setOffline(isOffline);
  // NetInfo listens to the Network Information API, which Chromium's offline emulation does not always notify.
  await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
}

async function openTableOffline(page) {
  await page.waitForTimeout(CACHE_WARM_UP_MS);
  await setOffline(page, true);
  await pressButtonsContaining(/^T3,/, 'Start', /^T3, In use/, /^Add Cola/, /^Add Water/, 'Back')(page);
}

/** Stays offline, so nothing reaches the demo chain. */
function defineOfflineScene(name, ...buttonNames) {
  async function prepareScene(page) {
    await openTableOffline(page);
    await pressButtonsContaining(...buttonNames)(page);
  }
  return { name: `sync-${name}`, login: 'manager', route: '/tables', prepare: prepareScene };
}

/** A scene in a chain of its own, where `arrange(page, { manager, storeId, tableIds })` may change anything. */
function defineSampleScene(name, arrange, ...buttonNames) {
  let hall = null;

  async function loginToSampleChain({ services, clock }) {
    clock.setTime(Date.now());
    const { chainId, accounts, storeId, tableIds } = await createSampleChain(services);
    const manager = await loadStaffActor(services, chainId, accounts.manager.id);
    await manager.execute('saveGoods', { name: 'Cola', price: '5' });
    await manager.execute('saveGoods', { name: 'Water', price: '3' });
    hall = { manager, storeId, tableIds };
    return accounts.cashier.email;
  }

  async function prepareScene(page) {
    await arrange(page, hall);
    await pressButtonsContaining(...buttonNames)(page);
  }
  return { name: `sync-${name}`, login: loginToSampleChain, route: '/tables', prepare: prepareScene };
}

/** Another device takes T3 while this one, offline, opens it and adds goods. */
async function arrangeRejection(page, { manager, storeId, tableIds }) {
  await openTableOffline(page);
  await manager.execute('openSession', { storeId, sessionId: 'other-device', tableId: tableIds[2] });
  await setOffline(page, false);
  await pressButton(page, /3 changes need your attention/);
}

/** Leaves the Settle screen waiting for the outcome of a payment. */
async function arrangeLostReply(page) {
  await pressButtonsContaining('Counter sale', /^Add Cola/, /^Settle ¥5/)(page);
  await page.getByRole('button', { name: 'Mobile', exact: true }).waitFor();
  await page.route('**/baize-executeCommand', (route) => route.abort());
  await pressButton(page, 'Mobile', { exact: true });
  await page.getByText('Checking the payment').waitFor();
}

async function arrangeConfirmedPayment(page) {
  await arrangeLostReply(page);
  await pressButton(page, 'Back');
  await page.unrouteAll();
}

export const scenes = [
  { name: 'sync-empty', login: 'manager', route: '/sync' },
  defineOfflineScene('tables'),
  defineOfflineScene('order', /^T3,/),
  defineOfflineScene('waiting', /changes will sync/),
  defineSampleScene('refused', arrangeRejection),
  defineSampleScene('move', arrangeRejection, 'Move to another bill'),
  defineSampleScene('discard', arrangeRejection, 'Discard'),
  defineSampleScene('outcome-unknown', arrangeLostReply),
  defineSampleScene('payment-unconfirmed', arrangeLostReply, 'Back', /^Checking whether/),
  defineSampleScene('payment-confirmed', arrangeConfirmedPayment, /^A payment has been checked/),
];

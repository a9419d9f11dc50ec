import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startBrowserApp } from '../../dev/scripts/support/browser.js';
import { getEmulatorServices } from '../../dev/server/emulatorServices.js';
import { createTestChain } from '../support/createTestChain.js';

const VIEWPORT = { width: 1280, height: 800 };
const COLA_BARCODE = '6901234500013';
const MAX_TAB_COUNT = 80;
const TIMEOUT_MS = 60_000;
let app;

before(async () => {
  app = await startBrowserApp({ ports: JSON.parse(process.env.EMULATOR_PORTS) });
});
after(() => app.close());

async function openCounter() {
  const chain = await createTestChain({ startTime: Date.now(), baseServices: getEmulatorServices() });
  await chain.owner.execute('saveGoods', { name: 'Cola', price: '5', barcode: COLA_BARCODE });
  await chain.owner.execute('saveGoods', { name: 'Peanuts', price: '8' });
  const page = await app.openPage({ loginEmail: chain.cashier.email, viewport: VIEWPORT });
  page.context().setDefaultTimeout(TIMEOUT_MS);
  return { chain, page };
}

/** Presses Tab until the button `name` has the focus, and then Enter. */
async function activateByKeyboard(page, name) {
  const button = page.getByRole('button', { name, disabled: false }).last();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await button.evaluate((element) => element === document.activeElement)) return page.keyboard.press('Enter');
    await page.keyboard.press('Tab');
  }
  return assert.fail(`button ${name} did not get the focus within ${MAX_TAB_COUNT} presses of Tab`);
}

async function openTableByKeyboard(page) {
  await activateByKeyboard(page, 'T1, Free');
  await activateByKeyboard(page, 'Start');
  await page.getByRole('button', { name: /^Add Cola/ }).waitFor();
}

function countStoredCommands() {
  return Object.keys(localStorage).filter((key) => key.includes('/commands/')).length;
}

test('a table goes from open to receipt by keyboard and scanner', async () => {
  const { chain, page } = await openCounter();
  await openTableByKeyboard(page);
  await page.keyboard.type(`${COLA_BARCODE}\n${COLA_BARCODE}\npenuts\n`);
  await page.getByLabel('2 × Cola').waitFor();
  await page.getByLabel('1 × Peanuts').waitFor();
  await page.keyboard.press('F2');
  // The footer's payment buttons appear once the bill has synced; until then only the Cash row has that name.
  await page.getByRole('button', { name: 'Mobile', exact: true }).waitFor();
  await activateByKeyboard(page, /^Cash$/);
  await page.waitForURL(/\/bill\//);

  const [session] = await chain.documents.list({ path: 'sessions' });
  await page.getByText(session.receipt.number).first().waitFor();
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'T1, Free' }).waitFor();
  assert.equal(session.status, 'settled');
  assert.deepEqual(
    session.lines.map(({ name, qty }) => `${qty} ${name}`),
    ['2 Cola', '1 Peanuts'],
  );
});

test('adding a line does not move the goods tiles', async () => {
  const { page } = await openCounter();
  await openTableByKeyboard(page);
  const tile = page.getByRole('button', { name: /^Add Peanuts/ });
  const initialBox = await tile.boundingBox();
  await page.getByRole('button', { name: /^Add Cola/ }).click();
  await page.getByLabel('1 × Cola').waitFor();
  assert.deepEqual(await tile.boundingBox(), initialBox);
});

test('two tabs share one queue and send each command once', async () => {
  const { chain, page } = await openCounter();
  const context = page.context();
  const secondPage = await context.newPage();
  await secondPage.goto('/tables');
  await secondPage.getByRole('button', { name: 'T1, Free' }).waitFor();
  await context.route('**/baize-executeCommand', (route) => route.abort());

  await openTableByKeyboard(page);
  await page.getByRole('button', { name: /^Add Cola/ }).click();
  await secondPage.getByRole('button', { name: /^T1, In use/ }).click();
  await secondPage.getByRole('button', { name: 'One more Cola' }).click();
  await page.getByLabel('2 × Cola').waitFor();
  assert.equal(await page.evaluate(countStoredCommands), 3);

  await context.unrouteAll();
  await page.waitForFunction(`(${countStoredCommands})() === 0`);
  const sessions = await chain.documents.list({ path: 'sessions' });
  assert.deepEqual(
    sessions.map(({ lines }) => lines.map(({ qty }) => qty)),
    [[2]],
  );
});

import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startBrowserApp } from '../../dev/scripts/support/browser.js';
import { getEmulatorServices } from '../../dev/server/emulatorServices.js';
import { signInByPhone } from '../../dev/scripts/support/signInByPhone.js';
import { getHallRoute } from '../../domain/portal/hallLink.js';
import { addDays, getWallClock } from '../../domain/time.js';
import { createUniquePhone } from '../support/accountFixtures.js';
import { createTestChain } from '../support/createTestChain.js';

let app;

before(async () => {
  app = await startBrowserApp({ ports: JSON.parse(process.env.EMULATOR_PORTS) });
});
after(() => app.close());

test("a guest goes from the hall's link to a booked match", async () => {
  const chain = await createTestChain({ startTime: Date.now(), baseServices: getEmulatorServices() });
  const { date } = getWallClock({ timestampMs: Date.now(), timezone: 'Asia/Shanghai' });
  await chain.manager.execute('saveMatch', {
    storeId: chain.storeId,
    name: 'Nine-ball open',
    slots: [{ date: addDays(date, 2), time: '19:00', capacity: 8 }],
  });
  const page = await app.openPage({ route: getHallRoute(chain.chainId), viewport: { width: 390, height: 844 } });

  await page.getByRole('heading', { name: 'Corner Pocket' }).waitFor();
  await signInByPhone(page, chain, createUniquePhone());
  await page.getByLabel('Your name').fill('Zhao Min');
  await page.getByRole('button', { name: 'Join' }).click();
  await page.getByRole('radio', { name: 'Book' }).click();
  await page.getByRole('button', { name: /19:00, 8 places left/ }).click();
  await page.getByRole('button', { name: 'Book my place' }).click();
  await page.getByRole('heading', { name: 'My bookings' }).waitFor();

  const bookings = await chain.documents.list({ path: 'bookings' });
  assert.deepEqual(
    bookings.map(({ eventName, memberName, status }) => ({ eventName, memberName, status })),
    [{ eventName: 'Nine-ball open', memberName: 'Zhao Min', status: 'booked' }],
  );
});

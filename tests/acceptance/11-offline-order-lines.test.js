import { screen, waitFor } from '@testing-library/react-native';
import { createTestChain } from '../support/app/createTestChain';
import { expectText, pressButton } from '../support/app/interactions';
import { renderApp } from '../support/app/renderApp';
import { waitUntilQueueIsEmpty } from '../support/app/waitUntilQueueIsEmpty';
import { openTable } from '../support/sessionFixtures';

async function openOrder() {
  const chain = await createTestChain();
  await chain.owner.execute('saveGoods', { name: 'Cola', price: '5' });
  const sessionId = await openTable(chain);
  const app = await renderApp({ chain, actor: chain.cashier, route: '/tables' });
  await pressButton(/^T1, In use/);
  await screen.findByRole('button', { name: /^Add Cola/ });

  /** Waits until the server has `qty` colas and nothing waits on the device, then checks the screen. */
  async function expectSyncedColas(qty) {
    await waitFor(async () => {
      const { lines } = await chain.documents.get(`sessions/${sessionId}`);
      expect(lines).toMatchObject([{ name: 'Cola', qty }]);
    });
    await waitUntilQueueIsEmpty();
    expect(await screen.findByLabelText(`${qty} × Cola`)).toBeOnTheScreen();
    expect((await chain.documents.get(`sessions/${sessionId}`)).lines).toMatchObject([{ qty }]);
  }
  return { app, expectSyncedColas };
}

test('a line added offline appears after reconnecting, with no duplicate', async () => {
  const { app, expectSyncedColas } = await openOrder();
  await app.network.goOffline();
  await pressButton(/^Add Cola/);
  await expectText(/1 change will sync/);
  await app.network.goOnline();
  await expectSyncedColas(1);
});

test('lines added offline survive a restart with no network', async () => {
  const { app, expectSyncedColas } = await openOrder();
  await app.network.goOffline();
  await pressButton(/^Add Cola/);
  await expectText(/1 change will sync/);

  const restartedApp = await app.restart({ isOnline: false });
  await expectText(/^Showing data from 8 Jan/);
  await pressButton(/^T1, In use/);
  await pressButton(/^Add Cola/);
  await expectText(/2 changes will sync/);
  await restartedApp.network.goOnline();
  await expectSyncedColas(2);
});

test('a line whose reply was lost after the server committed is added once', async () => {
  const { app, expectSyncedColas } = await openOrder();
  app.network.loseNextReply('addGoodsLine');
  await pressButton(/^Add Cola/);
  await expectSyncedColas(1);
});

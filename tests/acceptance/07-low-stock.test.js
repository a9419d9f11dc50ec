import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createTestChain } from '../support/app/createTestChain';
import { expectText, pressButton, pressTab } from '../support/app/interactions';
import { renderApp } from '../support/app/renderApp';
import { createGoods, listLowStockPushes, sellGoods } from '../support/stockFixtures';

async function openStockAboveWarning() {
  const chain = await createTestChain();
  const goodsId = await createGoods(chain, { warnLevel: 5, qty: 6 });
  const app = await renderApp({ chain, actor: chain.manager, route: '/stock' });
  await screen.findByRole('button', { name: 'Peanuts, ¥8.00, 6 in stock' });
  return { chain, goodsId, ...app };
}

test('selling 1 of 6 at warning level 5 shows the low-stock badge', async () => {
  await openStockAboveWarning();
  expect(screen.queryByText('Low stock')).toBeNull();
  await pressTab('Tables');
  await pressButton('Counter sale');
  await pressButton(/^Add Peanuts/);
  await pressButton('Settle ¥8.00');
  await pressButton('Mobile');
  await expectText('Paid');
  act(() => router.navigate('/stock'));
  expect(await screen.findByRole('button', { name: 'Peanuts, ¥8.00, 5 in stock, Low stock' })).toBeOnTheScreen();
  await expectText('Low stock');
});

test("a cashier's sale sends the manager a push and raises the in-app badge", async () => {
  const { chain, goodsId, notificationPresenter } = await openStockAboveWarning();
  await sellGoods(chain, goodsId);
  expect(await listLowStockPushes(chain)).toMatchObject([{ userIds: expect.arrayContaining([chain.manager.id]) }]);
  await waitFor(() =>
    expect(notificationPresenter.notifications).toMatchObject([
      { title: 'Low stock: Peanuts', body: '5 left at Riverside' },
    ]),
  );
  expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
});

import { screen, waitFor } from '@testing-library/react-native';
import { createTestChain } from '../support/app/createTestChain';
import { expectText } from '../support/app/interactions';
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
  const { chain, goodsId } = await openStockAboveWarning();
  expect(screen.queryByText('Low stock')).toBeNull();
  await sellGoods(chain, goodsId);
  await expectText('Low stock');
  expect(screen.getByRole('button', { name: /^Peanuts, ¥8.00, 5 in stock/ })).toBeOnTheScreen();
});

test('that sale sends the manager a push and raises the in-app badge', async () => {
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

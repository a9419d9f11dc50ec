import { screen } from '@testing-library/react-native';
import { createTestChain } from '../support/app/createTestChain';
import { expectText } from '../support/app/interactions';
import { renderApp } from '../support/app/renderApp';

async function signInAsCashier(route) {
  const chain = await createTestChain();
  return { chain, app: await renderApp({ chain, actor: chain.cashier, route }) };
}

test('a cashier without report.view has no Dashboard tab', async () => {
  await signInAsCashier('/');
  await screen.findByRole('tab', { name: 'Tables', selected: true });
  expect(screen.queryByRole('tab', { name: 'Dashboard' })).toBeNull();
});

test('a link to the Dashboard shows "No permission"', async () => {
  await signInAsCashier('/dashboard');
  await expectText('No permission');
});

test("a direct call for a report with the cashier's token is rejected", async () => {
  const { chain, app } = await signInAsCashier('/');
  await screen.findByRole('tab', { name: 'Tables' });
  const request = {
    queryName: 'getReport',
    input: { type: 'revenue', storeIds: [chain.storeId], period: { preset: 'today' } },
  };
  await expect(chain.manager.query(request.queryName, request.input)).resolves.toHaveProperty('range');
  await expect(app.services.callFunction('executeQuery', request)).rejects.toMatchObject({
    code: 'functions/permission-denied',
    details: { reason: 'PERMISSION_DENIED' },
  });
});

test('a change to the role reaches the signed-in device at once', async () => {
  const { chain } = await signInAsCashier('/me');
  await screen.findByRole('tab', { name: 'Tables' });
  await chain.owner.execute('saveRole', { roleId: 'cashier', permissions: ['report.view'] });
  expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
  expect(screen.queryAllByRole('tab', { name: 'Tables' })).toHaveLength(0);
});

test('a deactivated cashier is shut out at once', async () => {
  const { chain } = await signInAsCashier('/');
  await screen.findByRole('tab', { name: 'Tables' });
  await chain.manager.execute('deactivateStaff', { userId: chain.cashier.id });
  await expectText('Your account is switched off');
});

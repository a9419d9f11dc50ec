import { screen } from '@testing-library/react-native';
import { createTestChain } from '../support/app/createTestChain';
import { expectText, pressButton, pressTab, typeInto } from '../support/app/interactions';
import { renderApp } from '../support/app/renderApp';

test('in a chain with no tables, Tables shows "Add your first table"', async () => {
  const chain = await createTestChain({ tableCount: 0 });
  await renderApp({ chain, actor: chain.manager, route: '/me' });
  await pressTab('Tables');
  await expectText('Add your first table');
});

test('the prompt leads to tables that can be opened', async () => {
  const chain = await createTestChain({ tableCount: 0 });
  await renderApp({ chain, actor: chain.manager, route: '/tables' });
  await pressButton('Add tables');
  await typeInto('Hourly rate', '60');
  await pressButton('Save tables');
  expect(await screen.findByRole('button', { name: 'T1, Free' })).toBeOnTheScreen();
});

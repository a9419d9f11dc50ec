import { screen } from '@testing-library/react-native';
import { createTestChain } from '../support/app/createTestChain';
import { expectText, pressButton } from '../support/app/interactions';
import { renderApp } from '../support/app/renderApp';

function CrashingRoute() {
  throw new Error('render failed');
}

test('a screen that crashes offers a way back into the app', async () => {
  // React reports the error that the boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const chain = await createTestChain();
  const routeOverrides = { './(protected)/crashing.js': CrashingRoute };
  await renderApp({ chain, actor: chain.manager, route: '/crashing', routeOverrides });
  await expectText('This screen stopped working');
  await pressButton('Go to the start');
  expect(await screen.findByRole('tab', { name: 'Tables' })).toBeOnTheScreen();
  consoleError.mockRestore();
});

import { waitFor } from '@testing-library/react-native';
import { MINUTE_MS } from '../../domain/time.js';
import { createTestChain } from '../support/app/createTestChain';
import { expectText, pressButton } from '../support/app/interactions';
import { renderApp } from '../support/app/renderApp';

/** Resolves to the chain's only session once the server's copy satisfies `isReady`. */
function waitForSession(chain, isReady) {
  return waitFor(
    async () => {
      const [session] = await chain.documents.list({ path: 'sessions' });
      expect(session && isReady(session)).toBeTruthy();
      return session;
    },
    { interval: 300 },
  );
}

test('30 minutes at 60.00 an hour with a 5-minute pause is a table fee of 25.00', async () => {
  const chain = await createTestChain();
  await renderApp({ chain, actor: chain.cashier, route: '/tables' });
  await pressButton('T1, Free');
  await pressButton('Start');
  const { startedAt } = await waitForSession(chain, ({ status }) => status === 'open');

  await chain.clock.setTime(startedAt + 10 * MINUTE_MS);
  await pressButton(/^T1, In use/);
  await pressButton('Pause');
  const { pauses } = await waitForSession(chain, (session) => session.pauses.length === 1);
  await chain.clock.setTime(pauses[0].startedAt + 5 * MINUTE_MS);
  await pressButton('Resume');
  const { pausedMs } = await waitForSession(chain, (session) => session.pausedMs > 0);

  // The clock keeps running, so it is set to the start of the 30th minute, which is the 25th of play.
  await chain.clock.setTime(startedAt + pausedMs + 24 * MINUTE_MS + 1000);
  await pressButton('Settle ¥25.00');
  await pressButton('Mobile');

  await expectText('Paid');
  await expectText('25 min × ¥60.00 / h = ¥25.00');
  expect(Math.floor(pausedMs / MINUTE_MS)).toBe(5);
});

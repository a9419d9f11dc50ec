import { waitFor } from '@testing-library/react-native';
import { createTestChain } from '../support/app/createTestChain';
import { expectText, pressButton, typeInto } from '../support/app/interactions';
import { renderApp } from '../support/app/renderApp';
import { createCounterBill } from '../support/app/settleScreen';
import { settleInCash } from '../support/checkoutFixtures.js';

async function openSettledBill(role) {
  const chain = await createTestChain();
  const sessionId = await createCounterBill(chain, { price: '45', name: '<b>Tea & cake</b>' });
  const { receiptNumber } = await settleInCash(chain, sessionId);
  const app = await renderApp({ chain, actor: chain[role], route: '/bills' });
  await pressButton(new RegExp(receiptNumber));
  await expectText('Paid');
  return app;
}

test("a reprint from today's bills fits the chosen paper and escapes the goods' names", async () => {
  const { printHtml } = (await openSettledBill('cashier')).services.documentService;
  await pressButton('More actions');
  await pressButton(/^Paper width/);
  await pressButton('58 mm');
  await expectText('Saved');
  await pressButton('Reprint');
  await waitFor(() => expect(printHtml).toHaveBeenCalled());
  const [{ html }] = printHtml.mock.lastCall;
  expect(html).toContain('width: 48mm');
  expect(html).toContain('&lt;b&gt;Tea &amp; cake&lt;/b&gt;');
});

test('a manager reverses a bill, and its history says so', async () => {
  await openSettledBill('manager');
  await pressButton('More actions');
  await pressButton('Reverse this bill');
  await typeInto('Reason', 'Charged twice');
  await pressButton('Reverse ¥45.00');
  await expectText(/^Wang Jing reversed receipt/);
  await pressButton('More actions');
  await pressButton('History');
  await expectText('Reversed the bill');
});

test('a manager corrects cash to mobile payment', async () => {
  await openSettledBill('manager');
  await pressButton('More actions');
  await pressButton('Correct the payment method');
  await pressButton('Pressed the wrong button');
  await pressButton('Correct it');
  await expectText('Mobile payment');
});

import { screen } from '@testing-library/react-native';
import { createTestChain } from '../support/app/createTestChain';
import { expectText, pressButton, typeInto } from '../support/app/interactions';
import { renderApp } from '../support/app/renderApp';
import { openCashShift } from '../support/cashShiftFixtures';
import { settleSale } from '../support/saleFixtures';

test('the expected cash is shown only after the count', async () => {
  const chain = await createTestChain();
  await openCashShift(chain, '200');
  await settleSale(chain, '47.00');
  await renderApp({ chain, actor: chain.cashier, route: '/cash-shift' });
  await pressButton('Pay out');
  await typeInto('Amount', '12');
  await typeInto('Reason', 'Ice');
  await pressButton('Pay out ¥12.00');
  await expectText('Ice');
  await pressButton('Count and hand over');
  await typeInto('Cash in the drawer', '230');
  expect(screen.queryByText(/235\.00|47\.00/)).toBeNull();
  await pressButton('End shift with ¥230.00');
  await expectText('¥235.00');
  await expectText('¥5.00 short');
});

test('an open shift is counted from the daily close', async () => {
  const chain = await createTestChain();
  await openCashShift(chain, '200');
  await renderApp({ chain, actor: chain.manager, route: '/daily-close' });
  await pressButton('Count the drawer');
  await typeInto('Cash in the drawer', '200');
  await pressButton('End shift with ¥200.00');
  await pressButton('Done');
  await expectText('Close Fri 8 Jan');
});

import { screen } from '@testing-library/react-native';
import { expectText, pressButton, typeInto } from '../support/app/interactions';
import { listPayments, renderSettleScreen } from '../support/app/settleScreen';

const BALANCE_MESSAGE = 'Not enough balance. The card has ¥30.00.';

async function renderBillAboveBalance() {
  const bill = await renderSettleScreen({ price: '35', member: { balance: '30' } });
  await expectText('Balance ¥30.00');
  return bill;
}

test('entering 35.00 on a card with 30.00 is blocked with a balance message', async () => {
  await renderBillAboveBalance();
  await typeInto('Member card amount', '35');
  await expectText(BALANCE_MESSAGE);
  expect(screen.getByRole('button', { name: 'Settle · ¥35.00' })).toBeDisabled();
});

test('paying in full by that card takes nothing and starts a split', async () => {
  const { chain, sessionId } = await renderBillAboveBalance();
  await pressButton('Card');
  await expectText(BALANCE_MESSAGE);
  await expectText('¥5.00 to go');
  expect(await listPayments(chain, sessionId)).toEqual([]);
});

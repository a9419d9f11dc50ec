import { screen } from '@testing-library/react-native';
import { expectText, pressButton, typeInto } from '../support/app/interactions';
import { enterVoucherCode, listPayments, renderSettleScreen } from '../support/app/settleScreen';

test('with 100.00 due, cash 40 and card 50 keep Settle disabled until a voucher of 10 is added', async () => {
  const { chain, sessionId } = await renderSettleScreen({ price: '100', member: { balance: '80' } });
  const voucher = { code: 'MT100', platform: 'meituan', faceValue: '10', settleValue: '9' };
  await chain.manager.execute('addVoucher', { storeId: chain.storeId, ...voucher });

  await pressButton('4');
  await pressButton('0');
  await typeInto('Member card amount', '50');
  expect(await screen.findByRole('button', { name: 'Settle · ¥10.00 to go' })).toBeDisabled();

  await enterVoucherCode('MT100');
  await pressButton('Settle · ¥100.00');
  await expectText('Paid');
  expect((await listPayments(chain, sessionId)).map(({ method, amount }) => [method, amount])).toEqual([
    ['cash', '40.00'],
    ['member_card', '50.00'],
    ['voucher', '10.00'],
  ]);
});

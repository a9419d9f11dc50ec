import { screen } from '@testing-library/react-native';
import { expectText, pressButton } from '../support/app/interactions';
import { createCounterBill, enterVoucherCode, listPayments, renderSettleScreen } from '../support/app/settleScreen';
import { settleWith } from '../support/checkoutFixtures.js';

test('a redeemed code shows "already redeemed" and records no payment', async () => {
  const { chain, sessionId } = await renderSettleScreen({ price: '50' });
  const voucher = { code: 'MT100', platform: 'meituan', faceValue: '50', settleValue: '45' };
  await chain.manager.execute('addVoucher', { storeId: chain.storeId, ...voucher });
  const firstSessionId = await createCounterBill(chain, { price: '50', name: 'Fruit platter' });
  await settleWith(chain, firstSessionId, [{ method: 'voucher', amount: '50.00', voucherCode: 'MT100' }]);

  await enterVoucherCode('MT100');
  await expectText(/already redeemed/i);
  await pressButton('Close');

  expect(screen.getByText('Entered ¥0.00')).toBeOnTheScreen();
  expect(await listPayments(chain, sessionId)).toEqual([]);
});

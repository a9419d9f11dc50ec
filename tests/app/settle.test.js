import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { callEmulatorFunction } from '../../dev/server/callEmulatorFunction.js';
import { MINUTE_MS } from '../../domain/time.js';
import { createTestChain, EMULATOR_PORTS } from '../support/app/createTestChain';
import { expectText, pressButton, typeInto } from '../support/app/interactions';
import { renderApp } from '../support/app/renderApp';
import {
  createCounterBill,
  createTableBill,
  enterVoucherCode,
  listPayments,
  renderSettleScreen,
} from '../support/app/settleScreen';
import { waitUntilQueueIsEmpty } from '../support/app/waitUntilQueueIsEmpty';
import { settleInCash } from '../support/checkoutFixtures.js';
import { issueCoupon } from '../support/memberFixtures.js';
import { addGoods, changeSession } from '../support/sessionFixtures.js';

test('a split typed on a keyboard settles with Enter and shows the change', async () => {
  const { chain, sessionId } = await renderSettleScreen({ price: '97' });
  await typeInto('Mobile payment amount', '50');
  await typeInto('Mobile payment reference (optional)', '4417');
  await typeInto('Cash amount', '50');
  await screen.findByRole('button', { name: 'Settle · ¥3.00 change' });
  fireEvent(screen.getByLabelText('Cash amount'), 'submitEditing');
  await expectText('Give change');
  expect(await listPayments(chain, sessionId)).toMatchObject([{ amount: '47.00' }, { reference: '4417' }]);
});

test('going back from a new receipt returns to the tables', async () => {
  const chain = await createTestChain();
  await createTableBill(chain, { minutes: 30 });
  await renderApp({ chain, actor: chain.cashier, route: '/tables' });
  await pressButton(/^T1, In use/);
  await pressButton(/^Settle ¥/);
  await pressButton('Mobile');
  await expectText('Paid');
  router.back();
  expect(await screen.findByRole('button', { name: 'T1, Free' })).toBeOnTheScreen();
});

test('a card with a PIN is charged once the right PIN is entered', async () => {
  await renderSettleScreen({ price: '40', member: { balance: '100', pin: '482913' } });
  await pressButton('Card');
  await typeInto('Card PIN', '482913');
  await pressButton('Confirm');
  await expectText('Left on card');
  await expectText('¥60.00');
});

test('a line added on another device must be confirmed before the bill can be paid', async () => {
  const { chain, sessionId } = await renderSettleScreen({ price: '60' });
  await addGoods(chain, sessionId, { name: 'Beer', price: '8' });
  await expectText(/The bill changed from ¥60.00 to ¥68.00/);
  expect(screen.queryByRole('button', { name: 'Mobile' })).toBeNull();
  await pressButton('Confirm ¥68.00');
  await pressButton('Mobile');
  await expectText('Paid');
});

test('a bill settled on another device says so', async () => {
  const { chain, sessionId } = await renderSettleScreen({ price: '60' });
  await settleInCash(chain, sessionId, { actor: chain.manager });
  await expectText('This bill is already settled or closed');
});

test('after five minutes the quote refreshes and says so', async () => {
  const { chain } = await renderSettleScreen({ minutes: 30 }, createTableBill);
  await chain.clock.advance(6 * MINUTE_MS);
  await expectText(/The timer ran on/);
});

test('offline, settling says that a connection is needed', async () => {
  const { app } = await renderSettleScreen({ price: '60' });
  await app.network.goOffline();
  expect(await screen.findByRole('button', { name: 'Connection needed' })).toBeDisabled();
});

test('offline, the bill can be held from Settle', async () => {
  const { chain, sessionId, app } = await renderSettleScreen({ price: '60' });
  await app.network.goOffline();
  await pressButton('Hold');
  await expectText('The bill is on hold');
  await app.network.goOnline();
  await waitUntilQueueIsEmpty();
  expect(await chain.documents.get(`sessions/${sessionId}`)).toMatchObject({ status: 'held' });
});

test('a settlement whose reply is lost resolves to its receipt, with one payment', async () => {
  const { chain, sessionId, app } = await renderSettleScreen({ price: '40', member: { balance: '100' } });
  app.network.loseNextReply('settleSession');
  await pressButton('Card');
  await expectText('Paid');
  expect(await listPayments(chain, sessionId)).toHaveLength(1);
});

test('a settlement with an unknown outcome resolves to its receipt after a restart', async () => {
  const chain = await createTestChain();
  const sessionId = await createCounterBill(chain, { price: '40' });
  async function callLosingSettleReplies(name, data) {
    const idToken = await app.services.auth.currentUser.getIdToken();
    const reply = await callEmulatorFunction({ port: EMULATOR_PORTS.functions, name, data, idToken });
    if (data.commandName !== 'settleSession') return reply;
    throw Object.assign(new Error('network request failed'), { code: 'functions/internal' });
  }
  const serviceOverrides = { callFunction: callLosingSettleReplies };
  const app = await renderApp({ chain, actor: chain.cashier, route: `/settle/${sessionId}`, serviceOverrides });
  await pressButton('Mobile');
  await expectText('Checking the payment');

  await app.restart({ serviceOverrides: {} });
  await expectText('Paid');
  expect(await listPayments(chain, sessionId)).toHaveLength(1);
});

test('a coupon that covers the bill settles it with no payment', async () => {
  const { chain } = await renderSettleScreen({ price: '25' });
  await issueCoupon(chain, { value: '30' });
  await pressButton('Coupons and discounts');
  await pressButton('Use a coupon');
  await pressButton(/Welcome back/);
  await pressButton('Settle · ¥0.00');
  await expectText('Paid');
});

test('a discount over the limit comes off the amount once it is approved', async () => {
  const { chain } = await renderSettleScreen({ price: '100' });
  await pressButton('Coupons and discounts');
  await pressButton('Discount');
  await pressButton('20%');
  await pressButton('Regular guest');
  await pressButton('Ask for approval');
  await expectText(/¥20.00 off is waiting for a manager/);
  const [{ id: requestId }] = await chain.documents.list({ path: 'requests' });
  await chain.manager.execute('reviewRequest', { storeId: chain.storeId, requestId, decision: 'approved' });
  expect(await screen.findByLabelText('Amount due ¥80.00')).toBeOnTheScreen();
});

async function createBillBeyondPackage(chain) {
  const { packageId } = await chain.owner.execute('savePackage', { name: 'Two hours', minutes: 120, price: '110' });
  const terms = { platform: 'meituan', faceValue: '99', settleValue: '90' };
  const { dealId } = await chain.owner.execute('saveDeal', { name: 'Two hours', packageId, ...terms });
  await chain.manager.execute('addVoucher', { storeId: chain.storeId, code: 'POOL1', dealId, ...terms });
  const sessionId = await createTableBill(chain, { minutes: 135 });
  const { startedAt } = await chain.documents.get(`sessions/${sessionId}`);
  await changeSession(chain, sessionId, 'holdSession', { occurredAt: startedAt + 134 * MINUTE_MS + 1 });
  return sessionId;
}

test('a two-hour voucher entered at Settle leaves only the extra minutes to pay', async () => {
  await renderSettleScreen({}, createBillBeyondPackage);
  await enterVoucherCode('POOL1');
  await expectText('¥15.00 to go');
  await pressButton(/^Cash, /);
  await pressButton('Settle · ¥114.00');
  await expectText('120 min included in the package');
});

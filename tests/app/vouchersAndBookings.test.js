import { screen } from '@testing-library/react-native';
import { createTestChain } from '../support/app/createTestChain';
import { expectText, pressButton, typeInto } from '../support/app/interactions';
import { renderApp } from '../support/app/renderApp';
import { createMatch, createReservation } from '../support/bookingFixtures';
import { createMember } from '../support/memberFixtures';
import { addGoods, openRetailSession } from '../support/sessionFixtures';
import { addRedeemedVoucher, addVoucher, saveDeal } from '../support/voucherFixtures';

async function openRoute(route, prepare, actorName = 'manager') {
  const chain = await createTestChain();
  await prepare?.(chain);
  await renderApp({ chain, actor: chain[actorName], route });
  return chain;
}

async function enterCodeOnSettle(chain, code) {
  const sessionId = await openRetailSession(chain);
  await addGoods(chain, sessionId, { price: '80.00' });
  await renderApp({ chain, actor: chain.cashier, route: `/settle/${sessionId}` });
  await pressButton(/^Group-buy voucher/);
  await typeInto('Voucher code', code);
  await pressButton('Use this code');
}

test('a QR code with a link and no code says so', async () => {
  await enterCodeOnSettle(await createTestChain(), 'https://shop.test/deal/8841');
  await expectText(/holds a link and no voucher code/);
});

test('a cashier records an unknown code against a saved deal', async () => {
  const chain = await createTestChain();
  await saveDeal(chain);
  await enterCodeOnSettle(chain, 'NEW1');
  await pressButton(/^Pool night/, 'radio');
  await pressButton('Record and use');
  await expectText(/¥20\.10/);
  expect(await chain.documents.get('vouchers/NEW1')).toMatchObject({ isCounterEntry: true, status: 'unused' });
});

test('a voucher added from a deal appears in the list', async () => {
  await openRoute('/platform-orders', saveDeal);
  await pressButton('Add a voucher');
  await typeInto('Voucher code', 'mt-77');
  await pressButton('Deal');
  await pressButton(/^Pool night/);
  await screen.findByDisplayValue('59.90');
  await pressButton('Save');
  await expectText('MT77');
});

test('a voucher is marked as refunded with a reason', async () => {
  await openRoute('/platform-orders', (chain) => addVoucher(chain, 'MT77'));
  await pressButton(/^MT77/);
  await pressButton('Mark as refunded');
  await typeInto('Reason', 'Guest cancelled');
  await pressButton('Confirm the refund');
  await expectText('Guest cancelled');
});

test('a payout names its amount and clears the receivable', async () => {
  await openRoute('/platform-orders', (chain) => addRedeemedVoucher(chain, 'MT77'));
  await pressButton('Record a payout');
  await expectText('Expected for 1 voucher');
  await typeInto('Amount received', '55');
  await pressButton('Review');
  await expectText('¥55.00 from Meituan');
  await expectText('That is ¥0.71 less than expected.');
  await pressButton('Record');
  await expectText('The platforms owe nothing');
});

test('a saved package appears in the list', async () => {
  await openRoute('/packages');
  await pressButton('Add a package');
  await typeInto('Name', 'Happy hours');
  await typeInto('Price', '98');
  await pressButton('Save');
  await expectText('¥49.00 / h');
});

test('an overlapping reservation is explained beside the table', async () => {
  await openRoute('/bookings', (chain) => createReservation(chain, { time: '15:30' }), 'cashier');
  await pressButton('Reserve a table');
  await typeInto("Guest's name", 'Ms Wu');
  await pressButton('Table');
  await pressButton('T1');
  await pressButton('Reserve');
  await expectText('T1 is reserved from 8 Jan 15:30 to 8 Jan 17:30.');
});

test('a new reservation leads to the list of its day', async () => {
  await openRoute('/bookings/reserve?date=2027-01-12', null, 'cashier');
  await typeInto("Guest's name", 'Ms Wu');
  await pressButton('Reserve');
  await expectText('Tuesday 12 January');
  await expectText('Ms Wu');
});

test('a new match appears with its places', async () => {
  await openRoute('/bookings');
  await pressButton('Matches', 'radio');
  await pressButton('New match');
  await typeInto('Name', 'Snooker league');
  await pressButton('Add a slot');
  await pressButton('Done');
  await expectText('16 places');
  await pressButton('Save');
  await expectText('0 of 16 places taken');
});

test('a cashier books a member and marks them as attended', async () => {
  const chain = await createTestChain();
  const { matchId } = await createMatch(chain);
  await createMember(chain);
  await renderApp({ chain, actor: chain.cashier, route: `/bookings/${matchId}` });
  await pressButton('Book a member');
  await pressButton(/^Chen Yu/);
  await expectText('1 place left');
  await pressButton(/^Chen Yu, Signed up/);
  await pressButton('Mark as attended');
  await expectText('Attended');
});

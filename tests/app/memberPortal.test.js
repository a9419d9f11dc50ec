import { screen } from '@testing-library/react-native';
import { createUniquePhone, readLastCode } from '../support/accountFixtures.js';
import { createTestChain } from '../support/app/createTestChain';
import { expectNoText, expectText, pressButton, typeInto } from '../support/app/interactions';
import { pickTime } from '../support/app/pickTime';
import { renderApp } from '../support/app/renderApp';
import { createMember } from '../support/memberFixtures.js';

async function openOwnCard() {
  const chain = await createTestChain();
  const phone = createUniquePhone();
  const memberId = await createMember(chain, { phone, balance: '150' });
  const app = await renderApp({ chain, route: `/hall/${chain.chainId}` });
  await typeInto('Phone number', phone);
  await pressButton('Send code');
  await screen.findByLabelText('Six-digit code');
  await typeInto('Six-digit code', await readLastCode(chain, phone));
  await pressButton('Continue');
  await pressButton('Open my card');
  return { ...app, chain, memberId };
}

test('a member signs in by phone code and sees their balance', async () => {
  await openOwnCard();
  await expectText('¥150.00 paid in · ¥0.00 bonus');
});

test('a member who reopens the app offline gets their card', async () => {
  const { restart } = await openOwnCard();
  await expectText('Top-up');
  await restart({ route: '/', isOnline: false });
  await expectText('¥150.00 paid in · ¥0.00 bonus');
});

test('a member sets their card PIN', async () => {
  const { chain, memberId } = await openOwnCard();
  await pressButton('Card settings');
  await pressButton(/^Set card PIN/);
  await typeInto('New PIN', '4321');
  await typeInto('New PIN again', '4321');
  await pressButton('Save');
  await expectText('PIN saved');
  expect((await chain.documents.get(`members/${memberId}`)).hasPin).toBe(true);
});

test('a member reserves a table and cancels it', async () => {
  await openOwnCard();
  await pressButton('Book', 'radio');
  await pressButton('Reserve a table');
  await pickTime('Time', '20:00');
  await pressButton('Reserve');
  await expectText('Fri 8 Jan 20:00–22:00 · Riverside');
  await pressButton('Cancel');
  await pressButton('Cancel booking');
  await expectNoText('My bookings');
});

test("the printed poster holds the hall's link", async () => {
  const chain = await createTestChain();
  const { services } = await renderApp({ chain, actor: chain.manager, route: '/member-link' });
  await pressButton('Print poster');
  const [{ html }] = services.documentService.printHtml.mock.lastCall;
  expect(html).toContain(`https://baize.test/hall/${chain.chainId}`);
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { DEMO_PASSWORD } from '../../dev/settings';
import { createUniqueEmail, createUniquePhone } from '../support/accountFixtures';
import { createTestChain } from '../support/app/createTestChain';
import { enterCode } from '../support/app/enterCode';
import { expectText, pressButton, pressTab, typeInto } from '../support/app/interactions';
import { renderApp } from '../support/app/renderApp';

const IDENTIFIER_LABEL = 'Phone number or e-mail';

async function signInWithPassword(identifier, password = DEMO_PASSWORD) {
  await typeInto(IDENTIFIER_LABEL, identifier);
  await typeInto('Password', password);
  await pressButton('Sign in');
}

async function signInWithCode(identifier) {
  await pressButton('One-time code', 'radio');
  await typeInto(IDENTIFIER_LABEL, identifier);
  await pressButton('Send code');
  await enterCode(identifier);
  await pressButton('Continue');
}

async function expectSelectedTab(name) {
  expect(await screen.findByRole('tab', { name, selected: true })).toBeOnTheScreen();
}

test('a sign-in by e-mail and password survives a restart', async () => {
  const chain = await createTestChain();
  const app = await renderApp({ chain });
  await signInWithPassword(chain.cashier.email);
  await expectSelectedTab('Tables');
  await app.restart();
  await expectSelectedTab('Tables');
});

test('a wrong password is explained and the address is kept', async () => {
  const chain = await createTestChain();
  await renderApp({ chain });
  await signInWithPassword(chain.cashier.email, 'not-the-password');
  await expectText("Those details don't match. Try again or use a code.");
  expect(screen.getByLabelText(IDENTIFIER_LABEL)).toHaveDisplayValue(chain.cashier.email);
});

test('a user with several stores picks one and lands on the Dashboard', async () => {
  const chain = await createTestChain();
  await renderApp({ chain });
  await signInWithCode(chain.owner.email);
  await pressButton('Old Town');
  await expectSelectedTab('Dashboard');
});

test('an unreachable server offers a retry', async () => {
  const app = await renderApp({ isOnline: false });
  await pressButton('One-time code', 'radio');
  await typeInto(IDENTIFIER_LABEL, createUniqueEmail());
  await pressButton('Send code');
  await expectText("Can't reach the server. Check the connection and try again.");
  await app.network.goOnline();
  await pressButton('Retry');
  expect(await screen.findByLabelText('Six-digit code')).toBeOnTheScreen();
});

test('an account that is staff nowhere is told so', async () => {
  await renderApp();
  await signInWithCode(createUniqueEmail());
  await expectText("You're not on a team yet");
});

test('a forgotten password is replaced with a code', async () => {
  const chain = await createTestChain();
  await renderApp({ chain });
  await typeInto(IDENTIFIER_LABEL, chain.coach.email);
  await pressButton('Forgot password?');
  await pressButton('Send code');
  await enterCode(chain.coach.email);
  await typeInto('New password', 'side-pocket-8');
  await pressButton('Save password');
  await expectSelectedTab('Me');
});

test('a coach invited by phone joins by code, sets a password and signs in with it', async () => {
  const chain = await createTestChain();
  const phone = createUniquePhone();
  await chain.manager.execute('inviteStaff', {
    identifier: phone,
    name: 'Gao Yan',
    roleId: 'coach',
    storeIds: [chain.storeId],
  });
  await renderApp({ chain });
  await signInWithCode(phone);
  await pressButton(/^Password/);
  await pressButton('Send code');
  await enterCode(phone);
  await typeInto('New password', 'side-pocket-8');
  await pressButton('Save password');
  await expectText('Password saved');
  await pressButton('Sign out');
  await expectText('Sign out?');
  await pressButton('Sign out');
  await signInWithPassword(phone, 'side-pocket-8');
  await expectText('Gao Yan');
});

test('signing out first lists the queued commands, then clears what the device stored', async () => {
  const chain = await createTestChain();
  const app = await renderApp({ chain, actor: chain.cashier, route: '/tables' });
  await screen.findByRole('button', { name: 'T1, Free' });
  await app.network.goOffline();
  await pressButton('T1, Free');
  await pressButton('Start');
  await expectText(/1 change will sync/);
  await pressTab('Me');
  await pressButton('Sign out');
  await expectText("1 change hasn't been sent");
  await pressButton('Sign out anyway');
  await screen.findByLabelText(IDENTIFIER_LABEL);
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes(chain.cashier.id))).toEqual([]);
});

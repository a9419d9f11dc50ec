import { fireEvent, screen } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';
import { createUniqueEmail } from '../support/accountFixtures';
import { createTestChain } from '../support/app/createTestChain';
import { expectNoText, expectText, pressButton, pressTab, typeInto } from '../support/app/interactions';
import { renderApp } from '../support/app/renderApp';

async function openFromMeAsOwner(linkName) {
  const chain = await createTestChain();
  const app = await renderApp({ chain, actor: chain.owner, route: '/me' });
  await pressButton('Riverside');
  await pressTab('Me');
  await pressButton(linkName);
  return { chain, app };
}

test('an invitation appears in the staff list', async () => {
  const chain = await createTestChain();
  await renderApp({ chain, actor: chain.manager, route: '/staff' });
  await pressButton('Invite staff');
  await typeInto('Name', 'Zhao Min');
  await typeInto('Phone number or e-mail', createUniqueEmail());
  await pressButton('Cashier');
  await pressButton('Send invitation');
  expect(await screen.findByRole('button', { name: 'Zhao Min, Cashier · Riverside' })).toBeOnTheScreen();
});

test('a manager deactivates a cashier after confirming', async () => {
  const chain = await createTestChain();
  await renderApp({ chain, actor: chain.manager, route: `/staff/${chain.cashier.id}` });
  await pressButton('Deactivate');
  await expectText('Deactivate Li Na?');
  await pressButton('Deactivate');
  await expectText('Li Na is deactivated');
  expect(await chain.documents.get(`users/${chain.cashier.id}`)).toMatchObject({ active: false });
});

test('the role editor saves a permission with the one that it needs', async () => {
  const { chain } = await openFromMeAsOwner('Roles');
  await pressButton(/^Coach,/);
  fireEvent(await screen.findByLabelText('Manage stock'), 'valueChange', true);
  await pressButton('Save');
  await expectText('2 of 21 permissions');
  expect(await chain.documents.get('roles/coach')).toMatchObject({ permissions: ['stock.view', 'stock.manage'] });
});

test('the audit log narrows to one action', async () => {
  await openFromMeAsOwner(/^Audit log/);
  await screen.findByRole('button', { name: /^Set up the chain/ });
  await pressButton('Action');
  await typeInto('Search', 'added a store');
  fireEvent.press(await screen.findByLabelText('Added a store'));
  await expectNoText('Set up the chain');
  expect(await screen.findByRole('button', { name: /^Added a store, .*Zhou Wei\sOld Town/ })).toBeOnTheScreen();
});

test("the owner's export is saved as a ZIP file", async () => {
  const { app } = await openFromMeAsOwner(/^Export all data/);
  await pressButton('Export');
  await expectText(/^Exported \d+ records/);
  const [{ base64 }] = app.services.documentService.saveFile.mock.lastCall;
  const files = unzipSync(new Uint8Array(Buffer.from(base64, 'base64')));
  expect(JSON.parse(strFromU8(files['chain.json']))).toMatchObject({ name: 'Corner Pocket' });
});

test('choosing Chinese translates the app at once', async () => {
  const chain = await createTestChain();
  await renderApp({ chain, actor: chain.coach, route: '/me' });
  await pressButton(/^Language/);
  await pressButton('简体中文');
  await expectText('设置');
});

test('adding a store leads to its set-up', async () => {
  await openFromMeAsOwner(/^Business and stores/);

  await pressButton('Add a store');
  await typeInto('Store name', 'West Lake');
  await pressButton('Save');
  await screen.findByLabelText(/^West Lake, Shanghai/);
  await pressButton('Set it up');

  await expectText('Set up West Lake');
});

import { screen } from '@testing-library/react-native';
import { createUniqueEmail } from '../support/accountFixtures';
import { callHarness, TEST_START_TIME } from '../support/app/createTestChain';
import { enterCode } from '../support/app/enterCode';
import { expectText, pressButton, pressTab, typeInto } from '../support/app/interactions';
import { renderApp } from '../support/app/renderApp';

const JOURNEY_TIMEOUT_MS = 400_000;

async function createChainByCode(email) {
  await pressButton('Set up a new hall');
  await typeInto('E-mail', email);
  await pressButton('Send code');
  await enterCode(email);
  await pressButton('Continue');
  await typeInto('Your name', 'Zhou Wei');
  await typeInto('Business name', 'Cue Club');
  await pressButton('Country or region');
  await typeInto('Search', 'china');
  await pressButton('China, +86');
  await expectText('CNY · ¥');
  await pressButton('Create my hall');
  await expectText('Create your first store');
}

async function createStoreWithTablesAndGoods() {
  await typeInto('Store name', 'Riverside');
  await pressButton('Create store');
  await pressButton(/^Add tables, /);
  await typeInto('Hourly rate', '60');
  await pressButton('Save tables');
  await pressTab('Tables');
  await screen.findByRole('button', { name: 'T1, Free' });
  await pressButton(/^Add goods, /);
  await typeInto('Name', 'Cola');
  await typeInto('Price', '5');
  await pressButton('Save');
}

async function sellTableAndColaForCash() {
  await pressButton('T1, Free');
  await pressButton('Start');
  await pressButton(/^T1, In use/);
  await pressButton(/^Add Cola/);
  await screen.findByLabelText('1 × Cola');
  await pressButton(/^Settle/);
  await pressButton('Cash');
  await screen.findByRole('button', { name: 'Print' });
}

test(
  'a new owner goes from a code to a receipt and sees the revenue on the Dashboard',
  async () => {
    const { services } = await renderApp();
    await createChainByCode(createUniqueEmail());
    const { chainId } = (await services.auth.currentUser.getIdTokenResult()).claims;
    // Mid-afternoon, so that the business date cannot change during the test.
    await callHarness('setClock', { chainId, timestampMs: TEST_START_TIME, setAt: Date.now() });
    await createStoreWithTablesAndGoods();
    await sellTableAndColaForCash();

    // The table costs 1.00 for each started minute that the test took.
    const [{ startedAt, endedAt, receipt }] = await callHarness('listDocuments', {
      chainId,
      spec: { path: 'sessions' },
    });
    const expectedAmount = `${5 + Math.ceil((endedAt - startedAt) / 60_000)}.00`;
    await expectText(new RegExp(receipt.number));
    await expectText(`¥${expectedAmount}`);

    await pressButton('Done');
    await pressTab('Dashboard');
    expect(
      await screen.findByRole('button', { name: new RegExp(`^Revenue.*, ¥${expectedAmount},`) }),
    ).toBeOnTheScreen();
  },
  JOURNEY_TIMEOUT_MS,
);

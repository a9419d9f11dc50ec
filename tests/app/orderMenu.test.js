import { screen } from '@testing-library/react-native';
import { createTestChain } from '../support/app/createTestChain';
import { expectText, pressButton, typeInto } from '../support/app/interactions';
import { renderApp } from '../support/app/renderApp';
import { createMember } from '../support/memberFixtures.js';
import { addGoods, changeSession, openRetailSession, openTable } from '../support/sessionFixtures.js';

/** The manager's Order screen with its menu open, for a bill of two lagers at 15.00, or 12.50 for members. */
async function openOrderMenu({ openBill = openRetailSession, arrange } = {}) {
  const chain = await createTestChain();
  const sessionId = await openBill(chain);
  await addGoods(chain, sessionId, { name: 'Lager', price: '15', memberPrice: '12.50', qty: 2 });
  await arrange?.(chain, sessionId);
  await renderApp({ chain, actor: chain.manager, route: `/order/${sessionId}` });
  await expectText('Lager');
  await pressButton('More actions');
  return { chain, sessionId };
}

async function expectSettleButton(amount) {
  expect(await screen.findByRole('button', { name: `Settle ${amount}` })).toBeOnTheScreen();
}

test('attaching a member applies the member price', async () => {
  await openOrderMenu({ arrange: (chain) => createMember(chain) });
  await pressButton(/^Member/);
  await pressButton(/^Chen Yu/);
  await expectSettleButton('¥25.00');
});

test('a gift takes its goods off the amount due', async () => {
  await openOrderMenu();
  await pressButton('Gift');
  await pressButton('Birthday');
  await pressButton('Give as a gift');
  await expectSettleButton('¥15.00');
});

test('a bill is voided with a reason', async () => {
  const { chain, sessionId } = await openOrderMenu();
  await pressButton('Void the bill');
  await typeInto('Reason', 'Rang up twice');
  await pressButton('Void ¥30.00');
  await expectText('Bill voided');
  expect(await chain.documents.get(`sessions/${sessionId}`)).toMatchObject({ status: 'void' });
});

test('a walk-out is written off as a loss', async () => {
  const { chain } = await openOrderMenu();
  await pressButton('Guests left without paying');
  await typeInto('Reason', 'Left by the back door');
  await pressButton('Write off ¥30.00');
  await expectText('Bill written off');
  expect(await chain.documents.list({ path: 'ledgerEntries' })).toMatchObject([{ kind: 'write_off', amount: '30.00' }]);
});

test('a bill moves to a free table', async () => {
  await openOrderMenu({ openBill: openTable });
  await pressButton('Move to another table');
  await pressButton(/^T3/);
  await expectText('Table T3');
});

test("a bill's history names who paused it", async () => {
  await openOrderMenu({
    openBill: openTable,
    arrange: (chain, sessionId) => changeSession(chain, sessionId, 'pauseSession'),
  });
  await pressButton('History');
  await expectText(/^Paused/);
  await expectText(/Li Na/);
});

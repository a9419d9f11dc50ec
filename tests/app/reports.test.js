import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { DAY_MS } from '../../domain/time.js';
import { createTestChain, TEST_START_TIME } from '../support/app/createTestChain';
import { expectText, pressButton, typeInto } from '../support/app/interactions';
import { renderApp } from '../support/app/renderApp';
import { createMember } from '../support/memberFixtures.js';
import { sellGoods } from '../support/reportFixtures.js';

function findRevenueCard(amount) {
  return screen.findByRole('button', { name: new RegExp(`^Revenue, ¥${amount}`) });
}

/** 30.00 yesterday and 12.50 today at Riverside, and 80.00 today at Old Town. */
async function createTradingChain() {
  const chain = await createTestChain({ startTime: TEST_START_TIME - DAY_MS });
  await sellGoods(chain, '30');
  await chain.clock.setTime(TEST_START_TIME);
  const { receiptNumber } = await sellGoods(chain, '12.50');
  await sellGoods(chain, '80', { actor: chain.otherManager, storeId: chain.otherStoreId });
  return { ...chain, receiptNumber };
}

async function openAsManager(route) {
  const chain = await createTradingChain();
  return { chain, ...(await renderApp({ chain, actor: chain.manager, route })) };
}

test('revenue appears live when another device settles', async () => {
  const { chain } = await openAsManager('/dashboard');
  await findRevenueCard('12.50');
  await sellGoods(chain, '7.50');
  expect(await findRevenueCard('20.00')).toBeOnTheScreen();
});

test('the trend is drawn once its width is known', async () => {
  await openAsManager('/dashboard');
  const chart = await screen.findByLabelText('Trend chart. Highest: ¥12.50, 14:00');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 330, height: 140 } } });
  await expectText('18:00');
});

test('after a restart with no connection the dashboard shows its last figures and their time', async () => {
  const { restart } = await openAsManager('/dashboard');
  await findRevenueCard('12.50');
  await restart({ isOnline: false });
  expect(await findRevenueCard('12.50.*As of 8 Jan 14:')).toBeOnTheScreen();
});

test('an owner sees all stores together and ranked', async () => {
  const chain = await createTradingChain();
  await renderApp({ chain, actor: chain.owner, route: '/dashboard' });
  await pressButton(/^Riverside/);
  await pressButton(/^Switch store/);
  await pressButton('All stores');
  await findRevenueCard('92.50');
  expect(screen.getByRole('button', { name: '1. Old Town, ¥80.00, 1 bill' })).toBeOnTheScreen();
});

test("a card opens its report for the dashboard's range", async () => {
  await openAsManager('/dashboard');
  await pressButton('Yesterday');
  await pressButton(/^Revenue, ¥30.00/);
  await expectText('Riverside · 7 Jan');
  expect(await screen.findByLabelText('Revenue, ¥30.00')).toBeOnTheScreen();
});

test('a report groups by staff member, and a group opens their bills', async () => {
  await openAsManager('/reports/revenue?preset=week');
  await pressButton('Staff');
  await pressButton(/^Li Na, ¥42.50/);

  expect(await screen.findByDisplayValue('Li Na')).toBeOnTheScreen();
  expect(await screen.findAllByRole('button', { name: /^Counter sale/ })).toHaveLength(2);
});

test('a search with no match says so', async () => {
  await openAsManager('/reports/revenue?preset=week');
  await pressButton('Details', 'radio');
  await typeInto('Receipt, table, member or staff', 'nobody');
  await expectText('Nothing matches');
});

test('a row opens its bill', async () => {
  const { chain } = await openAsManager('/reports/revenue');
  await pressButton('Details', 'radio');
  await pressButton(/^Counter sale.*¥12.50$/);
  await expectText(new RegExp(chain.receiptNumber));
});

test('an export hands a spreadsheet to the share sheet', async () => {
  const { services } = await openAsManager('/reports/revenue');
  await pressButton('Export');
  await pressButton('Export spreadsheet');
  await expectText('Spreadsheet exported');
  expect(services.documentService.saveFile).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: 'baize-revenue-2027-01-08-2027-01-08.xlsx' }),
  );
});

test("the reconciliation confirms that the books match the members' cards", async () => {
  const chain = await createTestChain();
  await createMember(chain, { balance: '100' });
  await renderApp({ chain, actor: chain.manager, route: '/reports' });
  await pressButton(/^Balance reconciliation/);
  await expectText("The books match the members' cards across the chain.");
});

test('a wide table sorts days by date, not by their names', async () => {
  const phoneWindow = Dimensions.get('window');
  Dimensions.set({ window: { ...phoneWindow, width: 1280 } });
  try {
    await openAsManager('/reports/revenue?preset=week');
    await expectText('Thu 7 Jan');

    await pressButton('Day');

    expect(screen.getAllByText(/^\w{3} \d Jan$/).map(({ props }) => props.children)).toEqual([
      'Thu 7 Jan',
      'Fri 8 Jan',
    ]);
  } finally {
    await screen.unmountAsync();
    Dimensions.set({ window: phoneWindow });
  }
});

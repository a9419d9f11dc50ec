import { fireEvent, screen } from '@testing-library/react-native';
import { createTestChain } from '../support/app/createTestChain';
import { expectNoText, expectText, pressButton, typeInto } from '../support/app/interactions';
import { renderApp } from '../support/app/renderApp';
import { createGoods, getStockQty } from '../support/stockFixtures';

/** Opens Stock with 10 Peanuts and 30 Cola. */
async function openStock(roleName = 'manager') {
  const chain = await createTestChain();
  const peanutsId = await createGoods(chain, { qty: 10, cost: '3.50' });
  await createGoods(chain, { name: 'Cola', price: '5', qty: 30, barcode: '6901234500013' });
  await renderApp({ chain, actor: chain[roleName], route: '/stock' });
  await expectText('Peanuts');
  return { chain, peanutsId };
}

async function chooseGoods(...names) {
  await pressButton('Choose goods');
  for (const name of names) await pressButton(name, 'checkbox');
  await pressButton('Done');
}

test('a search with a typo leaves the matching goods', async () => {
  await openStock();
  await typeInto('Search goods', 'peenuts');
  await expectNoText('Cola');
  await expectText('Peanuts');
});

test('scanning a barcode opens its goods with their history', async () => {
  await openStock();
  await pressButton('Scan a barcode');
  await typeInto('Barcode', '6901234500013');
  await pressButton('Use this code');
  await expectText('Opening stock');
  await expectText('+30');
});

test('a cashier sees neither the cost nor the stock actions', async () => {
  await openStock('cashier');
  await pressButton(/^Peanuts/);
  await expectText('Opening stock');
  expect(screen.queryByText('Cost')).toBeNull();
  expect(screen.queryByRole('button', { name: /Receive|Edit goods/ })).toBeNull();
});

test('a delivery with two lines raises both quantities in the list', async () => {
  await openStock();
  await pressButton('Receive');
  await chooseGoods('Peanuts', 'Cola');
  await typeInto('Quantity, Peanuts', '20');
  await typeInto('Quantity, Cola', '12');
  await typeInto('Unit cost, Cola', '2');
  await expectText('¥94.00');
  await pressButton('Add to stock');
  expect(await screen.findByRole('button', { name: /^Peanuts.* 30 in stock/ })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^Cola.* 42 in stock/ })).toBeOnTheScreen();
});

test('a transfer of too much is explained, and sent once corrected', async () => {
  const { chain } = await openStock();
  await pressButton('Transfer');
  await pressButton('To');
  await pressButton('Old Town · Sales floor');
  await chooseGoods('Peanuts');
  await typeInto('Quantity, Peanuts', '11');
  await pressButton('Ask for approval');
  await expectText('Not enough Peanuts: 10 in that warehouse.');
  await typeInto('Quantity, Peanuts', '4');
  await pressButton('Ask for approval');
  await expectText('Sent for approval');
  expect(await chain.documents.list({ path: 'requests' })).toMatchObject([
    { status: 'pending', payload: { lines: [{ qty: 4 }] } },
  ]);
});

test("the owner's own transfer opens for approval at once", async () => {
  const chain = await createTestChain();
  const goodsId = await createGoods(chain, { qty: 10 });
  await renderApp({ chain, actor: chain.owner, route: `/transfers/new?goodsId=${goodsId}` });
  await pressButton(/^Riverside/);
  await pressButton('To');
  await pressButton('Old Town · Sales floor');
  await typeInto('Quantity, Peanuts', '4');
  await pressButton('Ask for approval');
  await pressButton('Approve');
  await expectText('Approved by Zhou Wei');
  expect(await getStockQty(chain, goodsId)).toBe(6);
});

test('a count shows its variance before it is saved', async () => {
  const { chain, peanutsId } = await openStock();
  await pressButton('Count');
  await chooseGoods('Peanuts');
  await typeInto('Counted, Peanuts', '7');
  await pressButton('Review count');
  await expectText('−¥10.50');
  expect(await getStockQty(chain, peanutsId)).toBe(10);
  await pressButton('Save count');
  expect(await screen.findByRole('button', { name: /^Peanuts.* 7 in stock/ })).toBeOnTheScreen();
});

test('goods are edited into a new category and keep their cost', async () => {
  const { chain, peanutsId } = await openStock();
  await pressButton(/^Peanuts/);
  await pressButton('Edit goods');
  await pressButton('New category');
  const categoryInput = await screen.findByPlaceholderText('e.g. Drinks');
  fireEvent.changeText(categoryInput, 'Snacks');
  fireEvent(await screen.findByDisplayValue('Snacks'), 'submitEditing');
  await screen.findByRole('button', { name: 'Snacks', selected: true });
  await pressButton('Save');
  await expectText('Snacks · Riverside');
  expect(await chain.documents.get(`goodsCosts/${peanutsId}`)).toMatchObject({ cost: '3.50' });
});

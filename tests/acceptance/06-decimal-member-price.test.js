import { createTestChain } from '../support/app/createTestChain';
import { expectText, pressButton, typeInto } from '../support/app/interactions';
import { renderApp } from '../support/app/renderApp';

async function saveGoodsWithMemberPrice(memberPriceText) {
  const chain = await createTestChain();
  await renderApp({ chain, actor: chain.manager, route: '/stock' });
  await expectText('Add your first goods');
  await pressButton('Add goods');
  await typeInto('Name', 'Craft lager');
  await typeInto('Price', '15');
  await typeInto('Member price', memberPriceText);
  await pressButton('Save');
  return chain;
}

test.each(['12.50', '12,50'])('member price %s on goods priced 15 saves 12.50', async (memberPriceText) => {
  const chain = await saveGoodsWithMemberPrice(memberPriceText);
  await expectText('¥15.00 · Members ¥12.50');
  expect(await chain.documents.list({ path: 'goods' })).toMatchObject([{ price: '15.00', memberPrice: '12.50' }]);
});

test('a member price above the price is explained and not saved', async () => {
  const chain = await saveGoodsWithMemberPrice('15.01');
  await expectText("The member price can't be more than the price.");
  expect(await chain.documents.list({ path: 'goods' })).toEqual([]);
});

import { createTestChain } from './createTestChain.js';
import { createGoods } from './stockFixtures.js';

export async function createStockedChain(goodsFields) {
  const chain = await createTestChain();
  return { chain, goodsId: await createGoods(chain, goodsFields) };
}

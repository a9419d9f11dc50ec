import { getDailyClosePath } from '../../domain/closing/paths.js';
import { createTestChain, TEST_DATE } from './createTestChain.js';
import { settleSale } from './saleFixtures.js';

// Set-up that the server tests of the daily close share.

export async function closeDay(chain, input) {
  const closeInput = { storeId: chain.storeId, date: TEST_DATE, ...input };
  await chain.manager.execute('closeDay', closeInput);
  return chain.documents.get(getDailyClosePath(chain.storeId, closeInput.date));
}

export function reopenDay(chain, { actor = chain.owner, ...input } = {}) {
  return actor.execute('reopenDay', { storeId: chain.storeId, date: TEST_DATE, reason: 'Wrong bill', ...input });
}

export function getDay(chain, date = TEST_DATE) {
  return chain.manager.query('getDailyClose', { storeId: chain.storeId, date });
}

export async function createSettledDay() {
  const chain = await createTestChain();
  return { chain, ...(await settleSale(chain, '200.00')) };
}

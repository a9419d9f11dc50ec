import { MINUTE_MS } from '../../domain/time.js';

/** Opens a cash shift as the cashier. Returns `{ storeId, shiftId }`, the key of its commands. */
export async function openCashShift(chain, openingFloat = '200') {
  const { storeId } = chain;
  return { storeId, ...(await chain.cashier.execute('openCashShift', { storeId, openingFloat })) };
}

export async function countCashShift(chain, shiftKey, countedAmount) {
  await chain.clock.advance(MINUTE_MS);
  return (await chain.cashier.execute('countCashShift', { ...shiftKey, countedAmount })).shift;
}

import { MINUTE_MS } from '../../domain/time.js';
import { settleInCash } from './checkoutFixtures.js';
import { openTable } from './sessionFixtures.js';

export function saveBasePay(chain, actor, basis, amount, effectiveDate) {
  return chain.owner.execute('saveBasePay', { userId: actor.id, basis, amount, effectiveDate });
}

/** Settles a table on which the coach served for `minutes` at 120.00 an hour. Returns the session id. */
export async function settleCoachedTable(chain, minutes, { beforeSettle } = {}) {
  await chain.owner.execute('saveCoach', { userId: chain.coach.id, rate: '120' });
  const sessionId = await openTable(chain, { coachId: chain.coach.id });
  await chain.clock.advance(minutes * MINUTE_MS);
  await beforeSettle?.(sessionId);
  await settleInCash(chain, sessionId);
  return sessionId;
}

export async function finaliseMonth(chain, month) {
  const { totals } = await chain.owner.query('getPayroll', { month });
  return chain.owner.execute('finalisePayroll', { month, expectedTotal: totals.total });
}

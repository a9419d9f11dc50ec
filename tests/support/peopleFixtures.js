import { getTimestamp, MINUTE_MS } from '../../domain/time.js';
import { settleInCash, settleWith } from './checkoutFixtures.js';
import { addGoods, changeSession, openRetailSession, openTable } from './sessionFixtures.js';

/** `wallClockText` is `YYYY-MM-DD HH:mm` at the sample chain's stores. */
export function getHallTime(wallClockText) {
  const [date, time] = wallClockText.split(' ');
  return getTimestamp({ date, time, timezone: 'Asia/Shanghai' });
}

export function setHallTime(chain, wallClockText) {
  return chain.clock.setTime(getHallTime(wallClockText));
}

export async function recordPunchAt(chain, type, wallClockText, actor = chain.coach) {
  await setHallTime(chain, wallClockText);
  return actor.execute('recordPunch', { storeId: chain.storeId, type });
}

export async function recordShift(chain, startText, endText, actor = chain.coach) {
  await recordPunchAt(chain, 'in', startText, actor);
  await recordPunchAt(chain, 'out', endText, actor);
}

export function requestCorrection(chain, type, wallClockText, { actor = chain.coach, ...input } = {}) {
  const [date, time] = wallClockText.split(' ');
  return actor.execute('requestCorrection', { storeId: chain.storeId, type, date, time, reason: 'Forgot', ...input });
}

export function requestLeaveDates(chain, startDate, endDate, { actor = chain.coach, isPaid = true } = {}) {
  return actor.execute('requestLeave', { storeId: chain.storeId, startDate, endDate, isPaid, reason: 'Family' });
}

export function decideRequest(chain, { requestId }, decision = 'approved') {
  return chain.manager.execute('reviewRequest', { storeId: chain.storeId, requestId, decision });
}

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

export function reverseBill(chain, sessionId) {
  return chain.manager.execute('reverseSettlement', { storeId: chain.storeId, sessionId, reason: 'Wrong table' });
}

export async function finaliseMonth(chain, month) {
  const { totals } = await chain.owner.query('getPayroll', { month });
  return chain.owner.execute('finalisePayroll', { month, expectedTotal: totals.total });
}

/** An unsettled counter sale of `amount`. Returns `{ sessionId, goodsId, lineId }`. */
export async function openSale(chain, amount) {
  const sessionId = await openRetailSession(chain);
  return { sessionId, ...(await addGoods(chain, sessionId, { name: `Goods ${sessionId}`, price: amount })) };
}

export async function settleSale(chain, amount, method = 'cash') {
  const sale = await openSale(chain, amount);
  return { ...sale, ...(await settleWith(chain, sale.sessionId, [{ method, amount }])) };
}

export async function holdSale(chain, amount) {
  const sale = await openSale(chain, amount);
  await changeSession(chain, sale.sessionId, 'holdSession');
  return sale;
}

/** Opens a cash shift as the cashier. Returns `{ storeId, shiftId }`, the key of its commands. */
export async function openCashShift(chain, openingFloat = '200') {
  const { storeId } = chain;
  return { storeId, ...(await chain.cashier.execute('openCashShift', { storeId, openingFloat })) };
}

export async function countCashShift(chain, shiftKey, countedAmount) {
  await chain.clock.advance(MINUTE_MS);
  return (await chain.cashier.execute('countCashShift', { ...shiftKey, countedAmount })).shift;
}

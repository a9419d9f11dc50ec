import { setHallTime } from './hallTime.js';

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

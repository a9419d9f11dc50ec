import { getTimestamp } from '../../domain/time.js';

/** `wallClockText` is `YYYY-MM-DD HH:mm` at the sample chain's stores. */
export function getHallTime(wallClockText) {
  const [date, time] = wallClockText.split(' ');
  return getTimestamp({ date, time, timezone: 'Asia/Shanghai' });
}

export function setHallTime(chain, wallClockText) {
  return chain.clock.setTime(getHallTime(wallClockText));
}

/** The time on a clock that showed `timestampMs` at system time `setAt` and runs at `rate` times real speed. */
export function readClockSetting({ timestampMs, setAt, rate = 1 }) {
  return timestampMs + Math.floor((Date.now() - setAt) * rate);
}

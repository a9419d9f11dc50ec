/** A difference below this is measurement noise, and not a wrong or changed clock. */
const TOLERANCE_MS = 5000;

/**
 * Server time: the device's clock plus `offsetMs`, which each server reply measures.
 *
 * `clock.getUptime()` is monotonic, so the device's time minus its uptime, the origin, moves only in a jump. An origin
 * that moves back means that the clock was set back, and the offset absorbs it. One that moves forward means that the
 * clock was set forward or that the device slept, which only the server can tell apart. The offset is therefore
 * unverified after a launch or a jump, until the next reply. `onJump` may request that reply.
 */
export function createServerClock({ clock, storedOffsetMs = 0, onOffsetChange, onJump }) {
  let offsetMs = storedOffsetMs;
  let originMs = clock.getTime() - clock.getUptime();
  let isVerified = false;

  function setOffset(nextOffsetMs) {
    if (Math.round(nextOffsetMs) === offsetMs) return;
    offsetMs = Math.round(nextOffsetMs);
    onOffsetChange(offsetMs);
  }

  /** Returns the device's time, after accounting for any jump since the last call. */
  function readDeviceTime() {
    const deviceTime = clock.getTime();
    const jumpMs = deviceTime - clock.getUptime() - originMs;
    if (Math.abs(jumpMs) < TOLERANCE_MS) return deviceTime;
    originMs += jumpMs;
    isVerified = false;
    if (jumpMs < 0) setOffset(offsetMs - jumpMs);
    onJump();
    return deviceTime;
  }

  return {
    getNow: () => readDeviceTime() + offsetMs,

    isVerified() {
      readDeviceTime();
      return isVerified;
    },

    /** A sample is accurate to `marginMs`, so the offset moves only as far as the sample proves it wrong. */
    applySample({ offsetMs: sampleMs, marginMs }) {
      readDeviceTime();
      setOffset(Math.min(Math.max(offsetMs, sampleMs - marginMs), sampleMs + marginMs));
      isVerified = true;
    },

    /** What `correctTime` needs to date this instant again later, or null when the offset is verified. */
    getUnverifiedReading() {
      const deviceTime = readDeviceTime();
      return isVerified ? null : { deviceTime, originMs, offsetMs };
    },

    /** The server time of `reading` if its offset has proved wrong, and otherwise null. A jump since then hides that. */
    correctTime(reading) {
      const isComparable = Math.abs(reading.originMs - originMs) < TOLERANCE_MS;
      const wasWrong = Math.abs(reading.offsetMs - offsetMs) >= TOLERANCE_MS;
      return isComparable && wasWrong ? reading.deviceTime + offsetMs : null;
    },
  };
}

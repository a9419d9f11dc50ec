export function createFakeClock(initialTime) {
  let time = initialTime;
  return {
    getTime: () => time,
    setTime(nextTime) {
      time = nextTime;
    },
    advance(durationMs) {
      time += durationMs;
    },
  };
}

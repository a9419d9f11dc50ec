import { useEffect, useState } from 'react';
import { useServices } from '../../providers/ServicesProvider';

const SECOND_MS = 1000;

/** Returns `[secondsLeft, restart]`. It follows the clock, so it is right after the user was in their mail app. */
export function useCountdown(durationMs) {
  const { clock } = useServices();
  const [endsAt, setEndsAt] = useState(() => clock.getTime() + durationMs);
  const [secondsLeft, setSecondsLeft] = useState(durationMs / SECOND_MS);

  useEffect(() => {
    const timer = setInterval(
      () => setSecondsLeft(Math.max(0, Math.ceil((endsAt - clock.getTime()) / SECOND_MS))),
      SECOND_MS,
    );
    return () => clearInterval(timer);
  }, [clock, endsAt]);

  function restartCountdown() {
    setEndsAt(clock.getTime() + durationMs);
    setSecondsLeft(durationMs / SECOND_MS);
  }
  return [secondsLeft, restartCountdown];
}

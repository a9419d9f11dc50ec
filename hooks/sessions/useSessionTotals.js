import { useMemo } from 'react';
import { getLastChargeAt } from '../../domain/sessions/sessionClock.js';
import { calculateSessionTotals } from '../../domain/sessions/sessionTotals.js';
import { useClockValue } from '../useNow';

/** The session's running totals. They are priced again when a billed minute starts, and not on each tick. */
export function useSessionTotals(session) {
  const chargeAt = useClockValue((now) => getLastChargeAt(session, now));
  return useMemo(() => calculateSessionTotals(session, chargeAt), [session, chargeAt]);
}

import { countShiftMinutes, isOnShift } from '../../domain/attendance/shifts.js';
import { queryLatestPunch } from '../../domain/queries/attendance.js';
import { MINUTE_MS } from '../../domain/time.js';
import { mapResource } from '../../lib/resourceState';
import { useStaff } from '../../providers/StaffContext';
import { useNow } from '../useNow';
import { useCollection } from '../useSubscription';

function getStatus(latestPunch, now) {
  if (isOnShift(latestPunch, now)) return 'running';
  return latestPunch?.type === 'in' ? 'missing_out' : 'off';
}

/** The signed-in user's `{ status, latestPunch, minutes }` as a live resource. */
export function useShiftStatus() {
  const { user } = useStaff();
  const now = useNow(MINUTE_MS);
  const punches = useCollection(queryLatestPunch({ userId: user.id }), { isCached: true });
  return mapResource(punches, ([latestPunch = null]) => ({
    status: getStatus(latestPunch, now),
    latestPunch,
    minutes: latestPunch ? countShiftMinutes(latestPunch.at, now) : 0,
  }));
}

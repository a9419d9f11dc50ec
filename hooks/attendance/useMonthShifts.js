import { getPairingRange, listShiftsInRange } from '../../domain/attendance/shifts.js';
import { queryPunches } from '../../domain/queries/attendance.js';
import { getMonthRange, MINUTE_MS } from '../../domain/time.js';
import { mapResource } from '../../lib/resourceState';
import { useNow } from '../useNow';
import { useCollection } from '../useSubscription';

/** A user's shifts of `month`, latest first, as a live resource. A manager reads those of `storeId` only. */
export function useMonthShifts({ userId, storeId, month }) {
  const now = useNow(MINUTE_MS);
  const range = getMonthRange(month);
  const punches = useCollection(queryPunches({ userId, storeId, ...getPairingRange(range) }));
  return mapResource(punches, (data) => listShiftsInRange(data, range, now).reverse());
}

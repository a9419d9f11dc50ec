import { useStaff } from '../../providers/StaffContext';
import { useServerQuery } from '../useServerQuery';

/** The selected store's `{ today, closedDates, unclosedDates }`. It never loads for a user without `day.close`. */
export function useClosingStatus() {
  const { store, can } = useStaff();
  return useServerQuery('getClosingStatus', store && can('day.close') ? { storeId: store.id } : null);
}

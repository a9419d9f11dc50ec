import { formatBookingPeriod } from '../../lib/bookings/bookingDisplay';
import { useMembership } from '../../providers/MembershipContext';
import { useFormat } from '../useFormat';

/** `getStoreName(storeId)`, and the `formatPeriod` of a booking on the clock of its own store. */
export function useHallFormat() {
  const format = useFormat();
  const { stores } = useMembership();
  // The membership may be a cached one that predates the store.
  const getStore = (storeId) => stores.find(({ id }) => id === storeId) ?? {};
  return {
    getStoreName: (storeId) => getStore(storeId).name,
    formatPeriod: (period, storeId) => formatBookingPeriod(format, period, getStore(storeId).timezone),
  };
}

import { useMemo } from 'react';
import { mapNextReservations, RESERVATION_GRACE_MS } from '../../domain/bookings/reservation.js';
import { queryReservations } from '../../domain/queries/bookings.js';
import { addDays, getStoreDateStart, MINUTE_MS } from '../../domain/time.js';
import { useStaff } from '../../providers/StaffContext';
import { useNow, useToday } from '../useNow';
import { useCollection } from '../useSubscription';

/** The next reservation of today for each table of the selected store, as `{ [tableId]: reservation }`. */
export function useUpcomingReservations() {
  const { store } = useStaff();
  const today = useToday();
  const now = useNow(MINUTE_MS);
  const { data: reservations } = useCollection(
    queryReservations({
      storeId: store.id,
      status: 'booked',
      fromAt: getStoreDateStart(store, today) - RESERVATION_GRACE_MS,
      untilAt: getStoreDateStart(store, addDays(today, 1)),
    }),
    { isCached: true, dataKey: `reservations/${store.id}` },
  );
  return useMemo(() => mapNextReservations(reservations ?? [], now), [reservations, now]);
}

import { useState } from 'react';
import { queryReservations } from '../../domain/queries/bookings.js';
import { addDays, getStoreDateStart } from '../../domain/time.js';
import { useFormat } from '../../hooks/useFormat';
import { usePagedCollection } from '../../hooks/useSubscription';
import { STATUS_TONES } from '../../lib/bookings/bookingDisplay';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { useStaff } from '../../providers/StaffContext';
import { Badge } from '../ui/Badge';
import { Column } from '../ui/Column';
import { ListRow } from '../ui/ListRow';
import { ResourceList } from '../ui/ResourceList';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { DayChips } from './DayChips';
import { ReservationSheet } from './ReservationSheet';

function ReservationRow({ reservation, date, onPress }) {
  const { t, formatDate, formatInstantDate, formatTime } = useFormat();
  const { guestName, tableLabel, note, startAt, endAt, status } = reservation;
  const period = (
    <Column gap="none" align="flex-end">
      <Text variant="number" color={status === 'cancelled' ? 'muted' : 'text'}>
        {formatTime(startAt)}
      </Text>
      <Text variant="meta" color="muted">
        {formatTime(endAt)}
      </Text>
    </Column>
  );
  // After midnight, a reservation still belongs to the business date `date`.
  const startDateText = formatInstantDate(startAt, 'medium');
  const isAfterMidnight = startDateText !== formatDate(date, 'medium');
  const statusLabel = t(`bookings.statuses.${status}`);
  return (
    <ListRow
      leading={period}
      title={guestName}
      subtitle={joinDetails([isAfterMidnight && startDateText, tableLabel, note])}
      label={[guestName, tableLabel, formatTime(startAt), statusLabel].join(', ')}
      trailing={<Badge label={statusLabel} tone={STATUS_TONES[status]} />}
      hasChevron={false}
      onPress={onPress}
    />
  );
}

/** The reservations that start on the business date `date`. */
export function ReservationList({ date, onDateChange }) {
  const { t, formatDate } = useFormat();
  const { store } = useStaff();
  const [selectedId, setSelectedId] = useState(null);
  const reservations = usePagedCollection(
    queryReservations({
      storeId: store.id,
      fromAt: getStoreDateStart(store, date),
      untilAt: getStoreDateStart(store, addDays(date, 1)),
    }),
  );
  const selectedReservation = reservations.data?.find(({ id }) => id === selectedId);
  return (
    <>
      <DayChips date={date} onChange={onDateChange} />
      <ResourceList
        resource={reservations}
        header={<SectionHeader title={formatDate(date, 'full')} />}
        empty={{ icon: 'calendar', title: t('bookings.noReservations'), message: t('bookings.noReservationsHint') }}
        renderItem={(reservation) => (
          <ReservationRow reservation={reservation} date={date} onPress={() => setSelectedId(reservation.id)} />
        )}
      />
      {selectedReservation && (
        <ReservationSheet reservation={selectedReservation} onClose={() => setSelectedId(null)} />
      )}
    </>
  );
}

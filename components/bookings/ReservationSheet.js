import { useState } from 'react';
import { Linking } from 'react-native';
import { formatPhone } from '../../domain/phone.js';
import { useCommand } from '../../hooks/useCommand';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import { formatBookingPeriod } from '../../lib/bookings/bookingDisplay';
import { useStaff } from '../../providers/StaffContext';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';

export function ReservationSheet({ reservation, onClose }) {
  const format = useFormat();
  const { t } = format;
  const { chain } = useStaff();
  const { showSuccess } = useFeedback();
  const markAttended = useCommand('markReservationAttended');
  const cancelReservation = useCommand('cancelReservation');
  const [isCancelling, setIsCancelling] = useState(false);
  const { id: reservationId, storeId, guestName, tableLabel, phone, note, status } = reservation;

  async function closeReservation(runCommand, successMessage) {
    await runCommand({ storeId, reservationId });
    showSuccess(successMessage);
    onClose();
  }

  const footer = status === 'booked' && (
    <>
      <Button flex={1} variant="danger" label={t('bookings.cancelBooking')} onPress={() => setIsCancelling(true)} />
      <Button
        flex={1}
        label={t('bookings.markArrived')}
        onPress={() => closeReservation(markAttended, t('bookings.arrived', { name: guestName }))}
      />
    </>
  );
  return (
    <Sheet title={guestName} subtitle={t(`bookings.statuses.${status}`)} footer={footer} onClose={onClose}>
      <RowGroup>
        <ListRow
          icon="clock"
          title={formatBookingPeriod(format, reservation)}
          subtitle={t('bookings.tableName', { label: tableLabel })}
        />
        {phone && (
          <ListRow
            icon="phone"
            title={formatPhone(phone, chain.country)}
            subtitle={t('bookings.call')}
            onPress={() => Linking.openURL(`tel:${phone}`)}
          />
        )}
        {note ? <ListRow icon="message-square" tone="neutral" title={t('common.note')} subtitle={note} /> : null}
      </RowGroup>
      {isCancelling && (
        <ConfirmSheet
          title={t('bookings.cancelTitle', { name: guestName })}
          message={t('bookings.cancelReservationHint', { label: tableLabel })}
          confirmLabel={t('bookings.cancelBooking')}
          cancelLabel={t('bookings.keep')}
          isDestructive
          onConfirm={() => closeReservation(cancelReservation, t('bookings.cancelled'))}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </Sheet>
  );
}

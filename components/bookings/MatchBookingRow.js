import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useCommand } from '../../hooks/useCommand';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import { STATUS_TONES } from '../../lib/bookings/bookingDisplay';
import { useStaff } from '../../providers/StaffContext';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListRow } from '../ui/ListRow';
import { OptionSheet } from '../ui/OptionSheet';

export function MatchBookingRow({ booking }) {
  const { t, formatMessage } = useFormat();
  const { can } = useStaff();
  const { showSuccess } = useFeedback();
  const setBookingAttendance = useCommand('setBookingAttendance');
  const cancelBooking = useCommand('cancelBooking');
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const { memberName: name, status } = booking;
  const bookingKey = { storeId: booking.storeId, bookingId: booking.id };

  const [handleSelect] = useAction(async (nextStatus) => {
    if (nextStatus === 'cancelled') return setSheetName('cancel');
    await setBookingAttendance({ ...bookingKey, hasAttended: nextStatus === 'attended' });
    return showSuccess(nextStatus === 'attended' ? t('bookings.arrived', { name }) : t('common.saved'));
  });

  async function handleCancel() {
    await cancelBooking(bookingKey);
    showSuccess(t('bookings.cancelled'));
  }

  const options =
    status === 'attended'
      ? [{ value: 'booked', icon: 'rotate-ccw', tone: 'neutral', label: t('bookings.undoArrived') }]
      : [
          { value: 'attended', icon: 'check', label: t('bookings.markArrived') },
          { value: 'cancelled', icon: 'x', tone: 'danger', label: t('bookings.cancelBooking') },
        ];
  return (
    <>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={formatMessage('bookings.bookedOn', { createdAt: booking.createdAt })}
        trailing={<Badge label={t(`bookings.statuses.${status}`)} tone={STATUS_TONES[status]} />}
        hasChevron={false}
        onPress={status !== 'cancelled' && can('booking.manage') ? () => setSheetName('menu') : undefined}
      />
      {sheetName === 'menu' && (
        <OptionSheet title={name} options={options} onSelect={handleSelect} onClose={closeSheet} />
      )}
      {sheetName === 'cancel' && (
        <ConfirmSheet
          title={t('bookings.cancelTitle', { name })}
          message={t('bookings.cancelBookingHint')}
          confirmLabel={t('bookings.cancelBooking')}
          cancelLabel={t('bookings.keep')}
          isDestructive
          onConfirm={handleCancel}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

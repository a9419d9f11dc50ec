import { router } from 'expo-router';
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

const ACTIONS = [
  { value: 'markArrived', icon: 'check', status: 'booked', access: 'booking.manage' },
  { value: 'undoArrived', icon: 'rotate-ccw', tone: 'neutral', status: 'attended', access: 'booking.manage' },
  { value: 'viewMember', icon: 'user', tone: 'info', access: 'member.view' },
  { value: 'cancelBooking', icon: 'x', tone: 'danger', status: 'booked', access: 'booking.manage' },
];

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

  const [handleSelect] = useAction(async (actionName) => {
    if (actionName === 'viewMember') return router.push(`/member/${booking.memberId}`);
    if (actionName === 'cancelBooking') return setSheetName('cancel');
    const hasAttended = actionName === 'markArrived';
    await setBookingAttendance({ ...bookingKey, hasAttended });
    return showSuccess(hasAttended ? t('bookings.arrived', { name }) : t('common.saved'));
  });

  async function handleCancel() {
    await cancelBooking(bookingKey);
    showSuccess(t('bookings.cancelled'));
  }

  const options = ACTIONS.filter((action) => can(action.access) && (!action.status || action.status === status)).map(
    (action) => ({ ...action, label: t(`bookings.${action.value}`) }),
  );

  return (
    <>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={formatMessage('bookings.bookedOn', { createdAt: booking.createdAt })}
        trailing={<Badge label={t(`bookings.statuses.${status}`)} tone={STATUS_TONES[status]} />}
        hasChevron={false}
        onPress={options.length > 0 ? () => setSheetName('menu') : undefined}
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

import { useChainStore } from '../../hooks/useChainStore';
import { useFormat } from '../../hooks/useFormat';
import { formatShiftTimes } from '../../lib/attendance/formatAttendance';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { ListRow } from '../ui/ListRow';

const STATUS_ICONS = {
  complete: { icon: 'check', tone: 'accent' },
  running: { icon: 'clock', tone: 'info' },
  missing_in: { icon: 'alert-triangle', tone: 'warning' },
  missing_out: { icon: 'alert-triangle', tone: 'warning' },
};

/** With `showsName`, the row is titled with the staff member, for lists that mix several. */
export function ShiftRow({ shift, showsName = false, onPress }) {
  const format = useFormat();
  const { t, formatDate, formatMinutes } = format;
  const { timezone } = useChainStore(shift.storeId);
  const dateText = formatDate(shift.date, 'medium');
  const isCorrected = [shift.clockIn, shift.clockOut].some((punch) => punch?.source === 'correction');
  const details = [
    showsName && dateText,
    formatShiftTimes(format, shift, timezone),
    isCorrected && t('attendance.corrected'),
  ];
  return (
    <ListRow
      {...STATUS_ICONS[shift.status]}
      title={showsName ? shift.userName : dateText}
      subtitle={joinDetails(details)}
      value={shift.status === 'complete' ? formatMinutes(shift.minutes) : undefined}
      onPress={onPress}
    />
  );
}

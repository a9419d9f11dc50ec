import { countShiftMinutes, getPairingDate } from '../../domain/attendance/shifts.js';
import { getTimestamp } from '../../domain/time.js';
import { useFormat } from '../../hooks/useFormat';
import { useFormField } from '../../hooks/useFormField';
import { TimeField } from '../form/TimeField';

/** The `time` of the punch that completes the shift of `punch`. Its date follows from it, and is shown as a hint. */
export function MissingPunchField({ punch, timezone }) {
  const { t, formatDate, formatDateTime, formatMinutes } = useFormat();
  const { value: time } = useFormField('time');

  function describeShift() {
    const date = getPairingDate({ punch, time, timezone });
    const at = getTimestamp({ date, time, timezone });
    const minutes = countShiftMinutes(Math.min(at, punch.at), Math.max(at, punch.at));
    return t('attendance.pairedShift', { date: formatDate(date, 'medium'), duration: formatMinutes(minutes) });
  }

  return (
    <TimeField
      name="time"
      label={t(`attendance.missingTime.${punch.type === 'in' ? 'out' : 'in'}`)}
      hint={
        time ? describeShift() : t(`attendance.punchedAt.${punch.type}`, { time: formatDateTime(punch.at, timezone) })
      }
    />
  );
}

import { CORRECTION_WINDOW_DAYS } from '../../domain/attendance/requestRules.js';
import { PUNCH_TYPES, requestCorrectionSchema } from '../../domain/attendance/schemas.js';
import { addDays, getWallClock } from '../../domain/time.js';
import { useFormat } from '../../hooks/useFormat';
import { useClockValue } from '../../hooks/useNow';
import { useSaveForm } from '../../hooks/useSaveForm';
import { useStaff } from '../../providers/StaffContext';
import { ChoiceField } from '../form/ChoiceField';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';
import { PunchTimeFields } from './PunchTimeFields';

/** Requests a missing punch near the instant `at`, or with `replacesPunchId` a new time for the punch made then. */
export function CorrectionSheet({ storeId, type = 'in', at, replacesPunchId = null, onClose }) {
  const { t, formatDateTime } = useFormat();
  const { timezone } = useStaff().chainStores.find((store) => store.id === storeId);
  const calendarDate = useClockValue((now) => getWallClock({ timestampMs: now, timezone }).date);
  const wallClock = at && getWallClock({ timestampMs: at, timezone });
  const form = useSaveForm({
    commandName: 'requestCorrection',
    schema: requestCorrectionSchema,
    input: { storeId, replacesPunchId },
    initialValues: {
      type,
      date: wallClock ? [wallClock.date, calendarDate].sort()[0] : addDays(calendarDate, -1),
      time: replacesPunchId ? wallClock.time : '',
      reason: '',
    },
    successMessage: t('attendance.requestSent'),
    onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t('attendance.correctPunch')}
      subtitle={
        replacesPunchId
          ? t(`attendance.replaces.${type}`, { time: formatDateTime(at, timezone) })
          : t('attendance.correctionHint', { limit: CORRECTION_WINDOW_DAYS })
      }
      submitLabel={t('attendance.sendRequest')}
      onClose={onClose}
    >
      {!replacesPunchId && (
        <ChoiceField
          name="type"
          label={t('attendance.missedPunch')}
          options={PUNCH_TYPES.map((value) => ({
            value,
            label: t(`attendance.punchTypes.${value}`),
            icon: `log-${value}`,
          }))}
        />
      )}
      <PunchTimeFields minDate={addDays(calendarDate, -CORRECTION_WINDOW_DAYS)} maxDate={calendarDate} />
      <TextField name="reason" label={t('common.reason')} placeholder={t('attendance.correctionReasonExample')} />
    </FormSheet>
  );
}

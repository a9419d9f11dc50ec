import { CORRECTION_WINDOW_DAYS } from '../../domain/attendance/requestRules.js';
import { PUNCH_TYPES, requestCorrectionSchema } from '../../domain/attendance/schemas.js';
import { addDays, getWallClock } from '../../domain/time.js';
import { useChainStore } from '../../hooks/useChainStore';
import { useFormat } from '../../hooks/useFormat';
import { useClockValue } from '../../hooks/useNow';
import { useSaveForm } from '../../hooks/useSaveForm';
import { ChoiceField } from '../form/ChoiceField';
import { DateField } from '../form/DateField';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';
import { TimeField } from '../form/TimeField';

/** Requests a punch at any date and time, or with `replacedPunch` a new time for that one. */
export function CorrectionSheet({ storeId, replacedPunch, onClose }) {
  const { t, formatDateTime } = useFormat();
  const { timezone } = useChainStore(storeId);
  const calendarDate = useClockValue((now) => getWallClock({ timestampMs: now, timezone }).date);
  const { date, time } = replacedPunch
    ? getWallClock({ timestampMs: replacedPunch.at, timezone })
    : { date: addDays(calendarDate, -1), time: '' };
  const form = useSaveForm({
    commandName: 'requestCorrection',
    schema: requestCorrectionSchema,
    input: { storeId, replacesPunchId: replacedPunch?.id ?? null },
    initialValues: { type: replacedPunch?.type ?? 'in', date, time, reason: '' },
    successMessage: t('attendance.requestSent'),
    onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t('attendance.correctPunch')}
      subtitle={
        replacedPunch
          ? t(`attendance.replaces.${replacedPunch.type}`, { time: formatDateTime(replacedPunch.at, timezone) })
          : t('attendance.correctionHint', { limit: CORRECTION_WINDOW_DAYS })
      }
      submitLabel={t('attendance.sendRequest')}
      onClose={onClose}
    >
      {!replacedPunch && (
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
      <DateField
        name="date"
        label={t('common.date')}
        minDate={addDays(calendarDate, -CORRECTION_WINDOW_DAYS)}
        maxDate={calendarDate}
      />
      <TimeField name="time" label={t('attendance.time')} />
      <TextField name="reason" label={t('common.reason')} placeholder={t('attendance.correctionReasonExample')} />
    </FormSheet>
  );
}

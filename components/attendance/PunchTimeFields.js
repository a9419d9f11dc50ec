import { useTranslation } from 'react-i18next';
import { DateField } from '../form/DateField';
import { TimeField } from '../form/TimeField';

/** The `date` and `time` of a punch, on the store's wall clock. */
export function PunchTimeFields({ minDate, maxDate }) {
  const { t } = useTranslation();
  return (
    <>
      <DateField name="date" label={t('common.date')} minDate={minDate} maxDate={maxDate} />
      <TimeField name="time" label={t('attendance.time')} />
    </>
  );
}

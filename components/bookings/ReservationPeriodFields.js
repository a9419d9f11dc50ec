import { useTranslation } from 'react-i18next';
import { MAX_ADVANCE_DAY_COUNT, RESERVATION_DURATIONS } from '../../domain/bookings/reservation.js';
import { addDays } from '../../domain/time.js';
import { ChoiceField } from '../form/ChoiceField';
import { DateField } from '../form/DateField';
import { TimeField } from '../form/TimeField';

/** The form's `date`, `time` and `minutes`. `today` is the first date that can be chosen. */
export function ReservationPeriodFields({ today }) {
  const { t } = useTranslation();
  return (
    <>
      <DateField
        name="date"
        label={t('common.date')}
        minDate={today}
        maxDate={addDays(today, MAX_ADVANCE_DAY_COUNT - 1)}
      />
      <TimeField name="time" label={t('bookings.time')} />
      <ChoiceField
        name="minutes"
        label={t('bookings.duration')}
        options={RESERVATION_DURATIONS.map((value) => ({ value, label: t('bookings.hours', { hours: value / 60 }) }))}
      />
    </>
  );
}

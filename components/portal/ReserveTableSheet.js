import { MAX_ADVANCE_DAY_COUNT, RESERVATION_DURATIONS } from '../../domain/bookings/reservation.js';
import { reserveOwnTableSchema } from '../../domain/portal/schemas.js';
import { addDays, formatHour, getWallClock, HOUR_MS } from '../../domain/time.js';
import { useFeedback } from '../../hooks/useFeedback';
import { useCommandForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { useRuntime } from '../../providers/AccountProvider';
import { useMembership } from '../../providers/MembershipContext';
import { ChoiceField } from '../form/ChoiceField';
import { DateField } from '../form/DateField';
import { FormSheet } from '../form/FormSheet';
import { TimeField } from '../form/TimeField';
import { StoreField } from './StoreField';

export function ReserveTableSheet({ onClose }) {
  const { t } = useFormat();
  const { chainId, homeStore } = useMembership();
  const { showSuccess } = useFeedback();
  const { getNow } = useRuntime();
  const { timezone } = homeStore;
  const { date: today } = getWallClock({ timestampMs: getNow(), timezone });
  const nextHour = getWallClock({ timestampMs: getNow() + HOUR_MS, timezone });
  const form = useCommandForm({
    commandName: 'reserveOwnTable',
    schema: reserveOwnTableSchema,
    input: { chainId },
    initialValues: {
      storeId: homeStore.id,
      date: nextHour.date,
      time: formatHour(Math.max(nextHour.hour, homeStore.openHour)),
      minutes: 120,
    },
    onSuccess({ tableLabel }) {
      showSuccess(t('portal.reserve.success', { label: tableLabel }));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('portal.pages.book.action')}
      submitLabel={t('portal.reserve.submit')}
      onClose={onClose}
    >
      <StoreField />
      <DateField name="date" label={t('common.date')} minDate={today} maxDate={addDays(today, MAX_ADVANCE_DAY_COUNT)} />
      <TimeField name="time" label={t('portal.reserve.time')} />
      <ChoiceField
        name="minutes"
        label={t('portal.reserve.duration')}
        options={RESERVATION_DURATIONS.map((value) => ({
          value,
          label: t('portal.reserve.hours', { hours: value / 60 }),
        }))}
      />
    </FormSheet>
  );
}

import { router } from 'expo-router';
import { DEFAULT_RESERVATION_MINUTES, getSuggestedStart } from '../../domain/bookings/reservation.js';
import { createReservationSchema } from '../../domain/bookings/schemas.js';
import { queryStoreTables } from '../../domain/queries/core.js';
import { getStoreDate, MINUTE_MS } from '../../domain/time.js';
import { useFeedback } from '../../hooks/useFeedback';
import { useCommandForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { useNow, useToday } from '../../hooks/useNow';
import { useCollection } from '../../hooks/useSubscription';
import { useStaff } from '../../providers/StaffContext';
import { FormScreen } from '../form/FormScreen';
import { SelectField } from '../form/SelectField';
import { TextField } from '../form/TextField';
import { SectionHeader } from '../ui/SectionHeader';
import { GuestFields } from './GuestFields';
import { ReservationPeriodFields } from './ReservationPeriodFields';

export function ReserveTableScreen({ initialDate }) {
  const { t, formatMessage } = useFormat();
  const { store } = useStaff();
  const { showSuccess } = useFeedback();
  const today = useToday();
  const now = useNow(MINUTE_MS);
  const tables = useCollection(queryStoreTables({ storeId: store.id })).data ?? [];
  const form = useCommandForm({
    commandName: 'createReservation',
    schema: createReservationSchema,
    initialValues: {
      ...getSuggestedStart({ store, now, businessDate: initialDate }),
      minutes: DEFAULT_RESERVATION_MINUTES,
      tableId: null,
      member: null,
      guestName: '',
      phone: '',
      note: '',
    },
    toInput: ({ member, ...values }) => ({ ...values, storeId: store.id, memberId: member?.id }),
    onSuccess({ tableLabel, startAt }) {
      showSuccess(formatMessage('bookings.reserved', { label: tableLabel, startAt }));
      router.dismissTo({ pathname: '/bookings', params: { date: getStoreDate(store, startAt) } });
    },
  });
  const tableOptions = tables
    .filter(({ active }) => active)
    .map(({ id, label, tableTypeName }) => ({ value: id, label, detail: tableTypeName ?? '' }));

  return (
    <FormScreen
      form={form}
      title={t('bookings.reserve')}
      subtitle={store.name}
      submitLabel={t('bookings.confirmReserve')}
    >
      <GuestFields />
      <SectionHeader title={t('bookings.whenAndWhere')} />
      <ReservationPeriodFields today={today} />
      <SelectField
        name="tableId"
        label={t('bookings.table')}
        options={[{ value: null, label: t('bookings.anyTable') }, ...tableOptions]}
      />

      <TextField name="note" label={t('common.note')} />
    </FormScreen>
  );
}

import { useTranslation } from 'react-i18next';
import { DEFAULT_RESERVATION_MINUTES, getSuggestedMemberStart } from '../../domain/bookings/reservation.js';
import { reserveOwnTableSchema } from '../../domain/portal/schemas.js';
import { getWallClock, MINUTE_MS } from '../../domain/time.js';
import { useNow } from '../../hooks/useNow';
import { useSaveForm } from '../../hooks/useSaveForm';
import { useMembership } from '../../providers/MembershipContext';
import { ReservationPeriodFields } from '../bookings/ReservationPeriodFields';
import { FormSheet } from '../form/FormSheet';
import { HallStoreField } from './HallStoreField';
import { TableTypeField } from './TableTypeField';

export function ReserveTableSheet({ onClose }) {
  const { t } = useTranslation();
  const { chainId, homeStore } = useMembership();
  const now = useNow(MINUTE_MS);
  const form = useSaveForm({
    commandName: 'reserveOwnTable',
    schema: reserveOwnTableSchema,
    input: { chainId },
    initialValues: {
      storeId: homeStore.id,
      tableTypeId: null,
      ...getSuggestedMemberStart({ store: homeStore, now }),
      minutes: DEFAULT_RESERVATION_MINUTES,
    },
    successMessage: ({ tableLabel }) => t('portal.reserve.success', { label: tableLabel }),
    onClose,
  });

  return (
    <FormSheet form={form} title={t('bookings.reserve')} submitLabel={t('bookings.confirmReserve')} onClose={onClose}>
      <HallStoreField onChange={() => form.setFieldValue('tableTypeId', null)} />
      <TableTypeField />
      <ReservationPeriodFields today={getWallClock({ timestampMs: now, timezone: homeStore.timezone }).date} />
    </FormSheet>
  );
}

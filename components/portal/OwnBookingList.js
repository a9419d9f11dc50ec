import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '../../domain/time.js';
import { useHallFormat } from '../../hooks/portal/useHallFormat';
import { useCommand } from '../../hooks/useCommand';
import { useFeedback } from '../../hooks/useFeedback';
import { useNow } from '../../hooks/useNow';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { useMembership } from '../../providers/MembershipContext';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';

/** The member's match places and reserved tables, soonest first. A match place can be cancelled until it starts. */
export function OwnBookingList({ bookings, reservations }) {
  const { t } = useTranslation();
  const { chainId } = useMembership();
  const { showSuccess } = useFeedback();
  const { getStoreName, formatPeriod } = useHallFormat();
  const now = useNow(MINUTE_MS);
  const cancelOwnBooking = useCommand('cancelOwnBooking');
  const cancelOwnReservation = useCommand('cancelOwnReservation');
  const [chosenEntry, setChosenEntry] = useState(null);

  const entries = [
    ...bookings.map(({ id, storeId, eventName, slot }) => ({
      id,
      storeId,
      startAt: slot,
      icon: 'award',
      title: eventName,
      isCancellable: slot > now,
      cancel: () => cancelOwnBooking({ chainId, bookingId: id }),
    })),
    ...reservations.map(({ id, storeId, tableLabel, startAt, endAt }) => ({
      id,
      storeId,
      startAt,
      endAt,
      icon: 'grid',
      title: t('bookings.tableName', { label: tableLabel }),
      isCancellable: true,
      cancel: () => cancelOwnReservation({ chainId, reservationId: id }),
    })),
  ].sort((left, right) => left.startAt - right.startAt);
  if (entries.length === 0) return null;

  const formatDetail = (entry) => joinDetails([formatPeriod(entry, entry.storeId), getStoreName(entry.storeId)]);

  async function handleConfirm() {
    await chosenEntry.cancel();
    showSuccess(t('bookings.cancelled'));
  }

  return (
    <>
      <SectionHeader title={t('portal.bookings.title')} />
      <RowGroup>
        {entries.map((entry) => (
          <ListRow
            key={entry.id}
            icon={entry.icon}
            tone="info"
            title={entry.title}
            subtitle={formatDetail(entry)}
            trailing={
              entry.isCancellable && (
                <Button variant="link" label={t('common.cancel')} onPress={() => setChosenEntry(entry)} />
              )
            }
          />
        ))}
      </RowGroup>
      {chosenEntry && (
        <ConfirmSheet
          title={t('portal.bookings.cancelTitle')}
          message={joinDetails([chosenEntry.title, formatDetail(chosenEntry)])}
          confirmLabel={t('bookings.cancelBooking')}
          cancelLabel={t('bookings.keep')}
          isDestructive
          onConfirm={handleConfirm}
          onClose={() => setChosenEntry(null)}
        />
      )}
    </>
  );
}

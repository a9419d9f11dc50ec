import { router } from 'expo-router';
import { useState } from 'react';
import { findNextSlot, getRemainingCapacity } from '../../domain/bookings/match.js';
import { queryMatchBookings } from '../../domain/queries/bookings.js';
import { getStoreDateStart } from '../../domain/time.js';
import { useCommand } from '../../hooks/useCommand';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { useDocument, usePagedCollection } from '../../hooks/useSubscription';
import { formatBookingPeriod } from '../../lib/bookings/bookingDisplay';
import { sizes } from '../../lib/design/tokens';
import { useStaff } from '../../providers/StaffContext';
import { MemberPickerSheet } from '../members/MemberPickerSheet';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ChipRow } from '../ui/ChipRow';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { ResourceList } from '../ui/ResourceList';
import { ResourceScreen } from '../ui/ResourceScreen';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';
import { MatchBookingRow } from './MatchBookingRow';

function SlotSummary({ slot, note }) {
  const format = useFormat();
  const { t } = format;
  const freeCount = getRemainingCapacity(slot);
  const bookedText = t('bookings.placesTaken', { bookedCount: slot.bookedCount, capacity: slot.capacity });
  return (
    <Card isSubtle>
      <Text variant="label" color="muted">
        {formatBookingPeriod(format, slot)}
      </Text>
      <Text variant="amount">
        {freeCount > 0 ? t('bookings.placesLeft', { count: freeCount }) : t('bookings.full')}
      </Text>
      <ProgressBar fraction={slot.bookedCount / slot.capacity} label={bookedText} />
      <Text variant="meta" color="muted">
        {bookedText}
      </Text>
      {note ? <Text>{note}</Text> : null}
    </Card>
  );
}

function MatchBookings({ match }) {
  const format = useFormat();
  const { t } = format;
  const { can, store } = useStaff();
  const todayStartAt = getStoreDateStart(store, useToday());
  const { showSuccess } = useFeedback();
  const bookMatch = useCommand('bookMatch');
  const [slotId, setSlotId] = useState(null);
  const [isPicking, setIsPicking] = useState(false);
  const slot = match.slots.find(({ id }) => id === slotId) ?? findNextSlot(match.slots, todayStartAt);
  const slotKey = { storeId: match.storeId, matchId: match.id, slotId: slot.id };
  const bookings = usePagedCollection(queryMatchBookings(slotKey));
  const isOpen = match.status === 'open';

  async function handleMember(member) {
    await bookMatch({ ...slotKey, memberId: member.id });
    showSuccess(t('bookings.memberBooked', { name: member.name }));
  }

  const header = (
    <ScreenHeader title={match.name} subtitle={t('bookings.slotCount', { count: match.slots.length })}>
      {isOpen && can('promotion.manage') && (
        <IconButton
          icon="edit-2"
          label={t('common.edit')}
          onPress={() => router.push({ pathname: '/bookings/edit-match', params: { matchId: match.id } })}
        />
      )}
    </ScreenHeader>
  );
  const footer = isOpen && can('booking.manage') && can('member.view') && (
    <Button
      flex={1}
      icon="user-plus"
      label={t('bookings.bookMember')}
      disabled={getRemainingCapacity(slot) === 0}
      onPress={() => setIsPicking(true)}
    />
  );
  return (
    <Screen scroll={false} maxWidth={sizes.formWidth} header={header} footer={footer}>
      <ChipRow
        options={match.slots.map(({ id, startAt }) => ({ value: id, label: formatBookingPeriod(format, { startAt }) }))}
        value={slot.id}
        onChange={setSlotId}
      />
      <ResourceList
        resource={bookings}
        header={
          isOpen ? (
            <SlotSummary slot={slot} note={match.note} />
          ) : (
            <Banner tone="warning" message={t('errors.MATCH_CANCELLED')} />
          )
        }
        empty={{ icon: 'users', title: t('bookings.noBookings'), message: isOpen && t('bookings.noBookingsHint') }}
        renderItem={(booking) => <MatchBookingRow booking={booking} />}
      />
      {isPicking && <MemberPickerSheet onSelect={handleMember} onClose={() => setIsPicking(false)} />}
    </Screen>
  );
}

export function MatchScreen({ matchId }) {
  const { t } = useFormat();
  return (
    <ResourceScreen title={t('bookings.match')} resource={useDocument(`matches/${matchId}`)}>
      {(match) => <MatchBookings match={match} />}
    </ResourceScreen>
  );
}

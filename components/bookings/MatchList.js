import { router } from 'expo-router';
import { useState } from 'react';
import { findNextSlot, sumSlotCounts } from '../../domain/bookings/match.js';
import { queryPastMatches, queryUpcomingMatches } from '../../domain/queries/bookings.js';
import { getStoreDateStart } from '../../domain/time.js';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { usePagedCollection } from '../../hooks/useSubscription';
import { formatBookingPeriod } from '../../lib/bookings/bookingDisplay';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { useStaff } from '../../providers/StaffContext';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { ChipRow } from '../ui/ChipRow';
import { Column } from '../ui/Column';
import { IconTile } from '../ui/IconTile';
import { ProgressBar } from '../ui/ProgressBar';
import { ResourceList } from '../ui/ResourceList';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const PERIODS = ['upcoming', 'past'];

function MatchCard({ match, todayStartAt }) {
  const format = useFormat();
  const { t } = format;
  const { bookedCount, capacity } = sumSlotCounts(match.slots);
  const bookedText = t('bookings.placesTaken', { bookedCount, capacity });
  const nextSlotText = formatBookingPeriod(format, findNextSlot(match.slots, todayStartAt));
  const isCancelled = match.status === 'cancelled';
  return (
    <Card gap="sm" label={`${match.name}, ${bookedText}`} onPress={() => router.push(`/bookings/${match.id}`)}>
      <Row gap="sm">
        <IconTile icon="award" tone={isCancelled ? 'neutral' : 'accent'} />
        <Column gap="none" fill>
          <Text variant="strong" numberOfLines={2}>
            {match.name}
          </Text>
          <Text variant="meta" color="muted">
            {joinDetails([nextSlotText, t('bookings.slotCount', { count: match.slots.length })])}
          </Text>
        </Column>
        {isCancelled && <Badge label={t('bookings.statuses.cancelled')} />}
        {!isCancelled && bookedCount === capacity && <Badge label={t('bookings.full')} tone="warning" />}
      </Row>
      {!isCancelled && (
        <Column gap="xxs">
          <ProgressBar fraction={bookedCount / capacity} label={bookedText} />
          <Text variant="meta" color="muted">
            {bookedText}
          </Text>
        </Column>
      )}
    </Card>
  );
}

export function MatchList() {
  const { t } = useFormat();
  const { store } = useStaff();
  const [period, setPeriod] = useState('upcoming');
  const todayStartAt = getStoreDateStart(store, useToday());
  const matches = usePagedCollection(
    period === 'upcoming'
      ? queryUpcomingMatches({ storeId: store.id, fromAt: todayStartAt })
      : queryPastMatches({ storeId: store.id, untilAt: todayStartAt }),
  );
  return (
    <>
      <ChipRow
        options={PERIODS.map((value) => ({ value, label: t(`bookings.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      <ResourceList
        resource={matches}
        hasCardItems
        empty={{ icon: 'award', title: t(`bookings.noMatches.${period}`), message: t('bookings.noMatchesHint') }}
        renderItem={(match) => <MatchCard match={match} todayStartAt={todayStartAt} />}
      />
    </>
  );
}

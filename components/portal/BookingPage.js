import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useHallFormat } from '../../hooks/portal/useHallFormat';
import { useServerQuery } from '../../hooks/useServerQuery';
import { spacing } from '../../lib/design/tokens';
import { combineResources } from '../../lib/resourceState';
import { useMembership } from '../../providers/MembershipContext';
import { EmptyState } from '../ui/EmptyState';
import { Grid } from '../ui/Grid';
import { PullToRefresh } from '../ui/PullToRefresh';
import { ResourceView } from '../ui/ResourceView';
import { SectionHeader } from '../ui/SectionHeader';
import { StatCard } from '../ui/StatCard';
import { OpenMatch } from './OpenMatch';
import { OwnBookingList } from './OwnBookingList';

const CONTENT_STYLE = { gap: spacing.sm, paddingBottom: spacing.xl };
const MAX_COLUMN_COUNT = 3;

function FreeTables({ tableCounts }) {
  const { t } = useTranslation();
  const { getStoreName } = useHallFormat();
  const storeCounts = tableCounts.filter(({ tableCount }) => tableCount > 0);
  return (
    <Grid columnCount={Math.min(storeCounts.length, MAX_COLUMN_COUNT)}>
      {storeCounts.map(({ storeId, freeCount, tableCount }) => (
        <StatCard
          key={storeId}
          title={getStoreName(storeId)}
          value={t('portal.freeCount', { freeCount })}
          color={freeCount > 0 ? 'accent' : 'muted'}
          detail={t('portal.tableCount', { count: tableCount })}
        />
      ))}
    </Grid>
  );
}

export function BookingPage() {
  const { t } = useTranslation();
  const { chainId } = useMembership();
  const resource = combineResources({
    freeTables: useServerQuery('listFreeTables', { chainId }),
    schedule: useServerQuery('getOwnBookings', { chainId }),
  });
  return (
    <ScrollView contentContainerStyle={CONTENT_STYLE} refreshControl={<PullToRefresh onRefresh={resource.retry} />}>
      <ResourceView resource={resource}>
        {({ freeTables, schedule: { matches, bookings, reservations } }) => (
          <>
            <OwnBookingList bookings={bookings} reservations={reservations} />
            <SectionHeader title={t('portal.freeNow')} />
            <FreeTables tableCounts={freeTables.stores} />

            <SectionHeader title={t('portal.matches.title')} />
            {matches.map((match) => (
              <OpenMatch key={match.id} match={match} bookings={bookings} />
            ))}
            {matches.length === 0 && (
              <EmptyState icon="award" title={t('portal.matches.empty')} message={t('portal.matches.emptyHint')} />
            )}
          </>
        )}
      </ResourceView>
    </ScrollView>
  );
}

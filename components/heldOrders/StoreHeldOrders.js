import { sumAmounts } from '../../domain/money.js';
import { calculateSessionTotals } from '../../domain/sessions/sessionTotals.js';
import { useStoreSessions } from '../../hooks/sessions/useStoreSessions';
import { useFormat } from '../../hooks/useFormat';
import { mapResource } from '../../lib/resourceState';
import { listWaitingSessions } from '../../lib/sessions/tableGrid';
import { Grid } from '../ui/Grid';
import { ResourceList } from '../ui/ResourceList';
import { StatCard } from '../ui/StatCard';
import { HeldOrderRow } from './HeldOrderRow';

/** `onSelect(session)` is null for a user who may only read the list. */
export function StoreHeldOrders({ storeId, onSelect }) {
  const { t, formatCount, formatMoney } = useFormat();
  const resource = mapResource(useStoreSessions(storeId), listWaitingSessions);
  const heldSessions = (resource.data ?? []).filter(({ status }) => status === 'held');
  const heldAmount = sumAmounts(
    heldSessions.map((session) => calculateSessionTotals(session, session.heldAt).amountDue),
  );
  const summary = heldSessions.length > 0 && (
    <Grid>
      <StatCard title={t('heldOrders.billCount')} value={formatCount(heldSessions.length)} />
      <StatCard title={t('heldOrders.amount')} value={formatMoney(heldAmount)} />
    </Grid>
  );
  return (
    <ResourceList
      resource={resource}
      header={summary}
      empty={{ icon: 'bookmark', tone: 'held', title: t('heldOrders.empty'), message: t('heldOrders.emptyHint') }}
      renderItem={(session) => (
        <HeldOrderRow session={session} onPress={onSelect ? () => onSelect(session) : undefined} />
      )}
    />
  );
}

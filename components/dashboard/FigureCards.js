import { router } from 'expo-router';
import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { useStaff } from '../../providers/StaffContext';
import { Grid } from '../ui/Grid';
import { StatCard } from '../ui/StatCard';

/** The six small cards. A card whose detail the user's role hides is not a button. */
export function FigureCards({ dashboard: { figures, balances }, scope, onOpenReport }) {
  const { t, formatCents, formatCount } = useFormat();
  const { can } = useStaff();
  const { isTablet } = useLayout();
  const storeCount = scope.stores.filter((store) => store.active).length;

  function getRouteHandler(access, pathname, params = { storeId: scope.storeId }) {
    return can(access) ? () => router.navigate({ pathname, params }) : undefined;
  }

  return (
    <Grid columnCount={isTablet ? 3 : 2}>
      <StatCard
        title={t('reports.figures.transactionCount')}
        value={formatCount(figures.transactionCount)}
        detail={t('dashboard.averageBill', { amount: formatCents(figures.averageBillCents) })}
        onPress={() => onOpenReport('revenue')}
      />
      <StatCard
        title={t('dashboard.tablesInUse')}
        value={t('dashboard.tableShare', { used: balances.occupiedTableCount ?? 0, total: balances.tableCount })}
        detail={storeCount > 1 ? t('dashboard.acrossStores', { storeCount }) : t('dashboard.rightNow')}
        onPress={getRouteHandler('table.operate', '/tables', {})}
      />
      <StatCard
        title={t('dashboard.receivables')}
        value={formatCents(balances.receivableCents)}
        detail={t('dashboard.voucherCount', { count: balances.receivableCount ?? 0 })}
        onPress={getRouteHandler('voucher.manage', '/platform-orders')}
      />
      <StatCard
        title={t('dashboard.heldOrders')}
        value={formatCents(balances.heldCents)}
        detail={t('dashboard.billCount', { count: balances.heldCount ?? 0 })}
        onPress={getRouteHandler('report.view', '/held-orders')}
      />
      <StatCard
        title={t('reports.figures.giftRevenueCents')}
        value={formatCents(figures.giftRevenueCents)}
        detail={t('dashboard.giftParts')}
        onPress={() => onOpenReport('gifts')}
      />
      <StatCard
        title={t('reports.types.exchange.title')}
        value={formatCents(figures.exchangeCents)}
        detail={t('dashboard.exchangeCount', { count: figures.exchangeCount })}
        onPress={() => onOpenReport('exchange')}
      />
    </Grid>
  );
}

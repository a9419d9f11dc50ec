import { router } from 'expo-router';
import { useState } from 'react';
import { LIVE_PRESETS } from '../../domain/reports/periods.js';
import { useDashboard } from '../../hooks/reports/useDashboard';
import { useStoreScope } from '../../hooks/reports/useStoreScope';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { getPeriodLabels } from '../../lib/reports/periodLabels';
import { getReportRoute } from '../../lib/reports/reportRoutes';
import { UnclosedDayBanner } from '../closing/UnclosedDayBanner';
import { PeriodChips } from '../reports/PeriodChips';
import { TrendCard } from '../reports/TrendCard';
import { SetupChecklist } from '../setup/SetupChecklist';
import { TabHeader } from '../shell/TabHeader';
import { ResourceView } from '../ui/ResourceView';
import { Screen } from '../ui/Screen';
import { DashboardLinks } from './DashboardLinks';
import { FigureCards } from './FigureCards';
import { RevenueCard } from './RevenueCard';
import { StoreRanking } from './StoreRanking';

export function DashboardScreen() {
  const format = useFormat();
  const { t } = format;
  const [period, setPeriod] = useState({ preset: 'today' });
  const today = useToday();
  const scope = useStoreScope();
  const resource = useDashboard(scope.stores, period);

  function openReport(type, storeId = scope.storeId) {
    router.push(getReportRoute(type, { storeId, period }));
  }

  function renderDashboard(dashboard) {
    const { label, previousLabel, comparisonText } = getPeriodLabels(format, period, dashboard, today);
    const revenueTitle = t('reports.figures.revenueCents');
    return (
      <>
        <RevenueCard
          title={joinDetails([revenueTitle, period.preset === 'custom' && label])}
          revenueCents={dashboard.figures.revenueCents}
          changePct={dashboard.comparison.changePct}
          comparisonText={comparisonText}
          staleAt={resource.isStale ? resource.updatedAt : null}
          onPress={() => openReport('revenue')}
        />
        <FigureCards dashboard={dashboard} scope={scope} onOpenReport={openReport} />
        <TrendCard trend={dashboard.trend} label={label} previousLabel={previousLabel} />
        {dashboard.ranking.length > 1 && (
          <StoreRanking ranking={dashboard.ranking} onPressStore={(storeId) => openReport('revenue', storeId)} />
        )}
      </>
    );
  }

  return (
    <Screen isTab header={<TabHeader title={t('tabs.dashboard')} allowsAllStores />} onRefresh={resource.retry}>
      {scope.stores.length === 1 && (
        <>
          <SetupChecklist />
          <UnclosedDayBanner />
        </>
      )}
      <PeriodChips presets={LIVE_PRESETS} period={period} onChange={setPeriod} />
      <ResourceView resource={resource} showsAge={false}>
        {renderDashboard}
      </ResourceView>
      <DashboardLinks />
    </Screen>
  );
}

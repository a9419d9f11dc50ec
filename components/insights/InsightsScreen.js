import { router } from 'expo-router';
import { useState } from 'react';
import { FINANCE_KINDS } from '../../domain/insights/finance.js';
import { queryInsights } from '../../domain/queries/insights.js';
import { getStoreDate } from '../../domain/time.js';
import { useCommand } from '../../hooks/useCommand';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { usePagedCollection } from '../../hooks/useSubscription';
import { sizes } from '../../lib/design/tokens';
import { useStaff } from '../../providers/StaffContext';
import { StoreSwitchSheet } from '../shell/StoreSwitchSheet';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ChipRow } from '../ui/ChipRow';
import { IconButton } from '../ui/IconButton';
import { ResourceList } from '../ui/ResourceList';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';
import { ForecastCard } from './ForecastCard';
import { InactiveMembersCard } from './InactiveMembersCard';
import { PerformanceCard } from './PerformanceCard';
import { RateCard } from './RateCard';
import { RevenueSplitCard } from './RevenueSplitCard';
import { NotEnoughHistoryCard, OverduePayoutsCard, StaffAnomalyCard, StockoutCard } from './SuggestionCards';
import { TaxNoteCard } from './TaxNoteCard';

const GENERATE_TIMEOUT_MS = 60_000;
const SECTIONS = {
  suggestion: { icon: 'zap' },
  revenue_split: { icon: 'pie-chart', settingsRoute: '/insights/shares' },
  tax_note: { icon: 'file-text', settingsRoute: '/insights/tax' },
  performance: { icon: 'users' },
};
const CARDS_BY_TOPIC = {
  lowOccupancyHours: RateCard,
  highOccupancyHours: RateCard,
  forecast: ForecastCard,
  inactiveMembers: InactiveMembersCard,
  stockout: StockoutCard,
  staffAnomaly: StaffAnomalyCard,
  overduePayouts: OverduePayoutsCard,
  notEnoughHistory: NotEnoughHistoryCard,
  revenueSplit: RevenueSplitCard,
  taxNote: TaxNoteCard,
  performance: PerformanceCard,
};

function renderInsight(insight) {
  const TopicCard = CARDS_BY_TOPIC[insight.topic];
  return <TopicCard insight={insight} {...insight.evidence} />;
}

export function InsightsScreen() {
  const { t, formatDate } = useFormat();
  const today = useToday();
  const { store, stores, can } = useStaff();
  const { showSuccess } = useFeedback();
  const [kind, setKind] = useState('suggestion');
  const [isSwitchingStore, setIsSwitchingStore] = useState(false);
  const insights = usePagedCollection(queryInsights({ storeId: store.id, kind, dismissed: false }));
  const generateInsights = useCommand('generateInsights', { timeoutMs: GENERATE_TIMEOUT_MS });
  const { icon, settingsRoute } = SECTIONS[kind];

  async function handleGenerate() {
    await generateInsights({ storeId: store.id });
    showSuccess(t('insights.generated'));
  }

  function renderNotice() {
    if (kind === 'tax_note') return <Banner tone="warning" message={t('insights.accountantNotice')} />;
    const [latestInsight] = insights.data ?? [];
    if (!latestInsight || FINANCE_KINDS.includes(kind)) return null;
    const generatedDate = getStoreDate(store, latestInsight.createdAt);
    if (generatedDate >= today)
      return (
        <Text variant="meta" color="muted">
          {t('insights.method')}
        </Text>
      );
    return (
      <Banner
        icon="clock"
        message={t('insights.outdated', { date: formatDate(generatedDate) })}
        actionLabel={t('insights.update')}
        onPress={handleGenerate}
      />
    );
  }

  const header = (
    <>
      <ScreenHeader title={t('insights.title')} subtitle={store.name}>
        {stores.length > 1 && (
          <IconButton icon="map-pin" label={t('shell.switchStore')} onPress={() => setIsSwitchingStore(true)} />
        )}
        <IconButton icon="refresh-cw" label={t('insights.regenerate')} onPress={handleGenerate} />
      </ScreenHeader>
      <ChipRow
        options={Object.keys(SECTIONS).map((value) => ({ value, label: t(`insights.sections.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
    </>
  );
  const footer = settingsRoute && can('payroll.manage') && (
    <Button
      flex={1}
      variant="secondary"
      icon="sliders"
      label={t(`insights.settings.${kind}`)}
      onPress={() => router.push(settingsRoute)}
    />
  );
  const generateAction = FINANCE_KINDS.includes(kind)
    ? null
    : { label: t(`insights.generate.${kind}`), icon: 'zap', onPress: handleGenerate };
  return (
    <Screen scroll={false} maxWidth={sizes.formWidth} header={header} footer={footer}>
      <ResourceList
        hasCardItems
        resource={insights}
        renderItem={renderInsight}
        header={renderNotice()}
        empty={{
          icon,
          title: t(`insights.empty.${kind}`),
          message: t(`insights.emptyHint.${kind}`),
          action: generateAction,
        }}
      />
      {isSwitchingStore && <StoreSwitchSheet onClose={() => setIsSwitchingStore(false)} />}
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { REPORTS } from '../../domain/reports/reportTypes.js';
import { useServerQuery } from '../../hooks/useServerQuery';
import { spacing } from '../../lib/design/tokens';
import { useStaff } from '../../providers/StaffContext';
import { Banner } from '../ui/Banner';
import { ChipRow } from '../ui/ChipRow';
import { PullToRefresh } from '../ui/PullToRefresh';
import { ResourceView } from '../ui/ResourceView';
import { SectionHeader } from '../ui/SectionHeader';
import { BalanceStatement } from './BalanceStatement';
import { ReportGroups } from './ReportGroups';
import { ReportTotals } from './ReportTotals';
import { TrendCard } from './TrendCard';

// Reaches the screen's edges, past its gutter, so that the chips can scroll there.
const FRAME_STYLE = { flex: 1, marginHorizontal: -spacing.md };
const CONTENT_STYLE = { paddingHorizontal: spacing.md, paddingBottom: spacing.xl, gap: spacing.sm };

/** The totals, chart and groupings of the report that `input` selects. */
export function ReportSummary({ input, onNarrow }) {
  const { t } = useTranslation();
  const { chainStores } = useStaff();
  const { type, storeIds } = input;
  const { metric, groupings } = REPORTS[type];
  const [grouping, setGrouping] = useState(groupings[0]);
  const resource = useServerQuery('getReport', input);

  function renderReport({ figures, trend, groups }) {
    return (
      <>
        {type === 'balances' ? (
          <BalanceStatement figures={figures} isWholeChain={storeIds.length === chainStores.length} />
        ) : (
          <ReportTotals type={type} figures={figures} />
        )}
        <TrendCard trend={trend} label={t(`reports.figures.${metric}`)} />
        <SectionHeader title={t('reports.groupBy')} />
        <ChipRow
          options={groupings.map((value) => ({ value, label: t(`reports.groupings.${value}`) }))}
          value={grouping}
          onChange={setGrouping}
        />
        <ReportGroups key={grouping} type={type} grouping={grouping} groups={groups[grouping]} onNarrow={onNarrow} />
      </>
    );
  }

  return (
    <View style={FRAME_STYLE}>
      <ScrollView contentContainerStyle={CONTENT_STYLE} refreshControl={<PullToRefresh onRefresh={resource.retry} />}>
        {type === 'archive' && <Banner icon="archive" message={t('reports.archiveNotice')} />}
        <ResourceView resource={resource}>{renderReport}</ResourceView>
      </ScrollView>
    </View>
  );
}

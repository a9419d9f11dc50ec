import { useState } from 'react';
import { DATED_GROUPINGS } from '../../domain/reports/reportGroups.js';
import { getGroupName } from '../../domain/reports/reportLabels.js';
import { listGroupFigures, REPORTS } from '../../domain/reports/reportTypes.js';
import { getMonthRange } from '../../domain/time.js';
import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { useToday } from '../../hooks/useNow';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { formatFigure } from '../../lib/reports/formatFigure';
import { isSameYear } from '../../lib/reports/periodLabels';
import { Button } from '../ui/Button';
import { DataTable } from '../ui/DataTable';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';
import { BarRow } from './BarRow';

const PAGE_SIZE = 31;

// Pressing a group narrows the report to it, where a report can be narrowed that way.
const NARROWING_BY_GROUPING = {
  day: ({ id }) => ({ period: { preset: 'custom', startDate: id, endDate: id } }),
  month: ({ id }) => ({ period: { preset: 'custom', ...getMonthRange(id) } }),
  store: ({ id }) => ({ storeId: id }),
};
// Ledger entries are found by the names of their staff and coaches; card changes only by member.
const LEDGER_NARROWING_BY_GROUPING = {
  ...NARROWING_BY_GROUPING,
  staff: ({ name }) => ({ searchText: name }),
  coach: ({ name }) => ({ searchText: name }),
};

/** The groups of one grouping: ranked bars on a phone, a sortable table on a wide screen. */
export function ReportGroups({ type, grouping, groups, onNarrow }) {
  const format = useFormat();
  const { t } = format;
  const { isTablet } = useLayout();
  const today = useToday();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const { metric, ledgerFlag } = REPORTS[type];
  const figureNames = listGroupFigures(type, grouping);
  const getNarrowing = (ledgerFlag ? LEDGER_NARROWING_BY_GROUPING : NARROWING_BY_GROUPING)[grouping];
  const handlePress = getNarrowing && ((group) => onNarrow(getNarrowing(group)));
  const largestCents = Math.max(1, ...groups.map((group) => Math.abs(group[metric])));

  function formatName(group) {
    if (grouping === 'day') return format.formatDate(group.id, isSameYear(group.id, today) ? 'medium' : 'long');
    return grouping === 'month' ? format.formatMonth(group.id) : getGroupName(grouping, group, t);
  }

  function renderBar(group) {
    const details = figureNames
      .filter((name) => name !== metric)
      .map((name) => `${t(`reports.figures.${name}`)} ${formatFigure(format, name, group[name])}`);
    return (
      <BarRow
        key={group.id}
        title={formatName(group)}
        value={formatFigure(format, metric, group[metric])}
        detail={joinDetails(details)}
        fraction={group[metric] / largestCents}
        onPress={handlePress && (() => handlePress(group))}
      />
    );
  }

  const columns = [
    {
      title: t(`reports.groupings.${grouping}`),
      getValue: (group) => (DATED_GROUPINGS.includes(grouping) ? group.id : formatName(group)),
      format: (_, group) => formatName(group),
    },
    ...figureNames.map((name) => ({
      title: t(`reports.figures.${name}`),
      getValue: (group) => group[name],
      format: (value) => formatFigure(format, name, value),
    })),
  ];

  if (groups.length === 0) return <Text color="muted">{t(`reports.types.${type}.empty`)}</Text>;
  return (
    <>
      {isTablet ? (
        <DataTable columns={columns} rows={groups} maxRowCount={shownCount} onPressRow={handlePress} />
      ) : (
        <RowGroup>{groups.slice(0, shownCount).map(renderBar)}</RowGroup>
      )}
      {groups.length > shownCount && (
        <Button
          variant="secondary"
          label={t('reports.showMore')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

import { ScrollView } from 'react-native';
import { AMOUNT_COLUMNS, getColumnText } from '../../domain/reports/reportLabels.js';
import { REPORTS } from '../../domain/reports/reportTypes.js';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../lib/design/tokens';
import { Button } from '../ui/Button';
import { DataTable } from '../ui/DataTable';
import { EmptyState } from '../ui/EmptyState';
import { PullToRefresh } from '../ui/PullToRefresh';
import { ResourceView } from '../ui/ResourceView';
import { Text } from '../ui/Text';

const CONTENT_STYLE = { paddingBottom: spacing.xl, gap: spacing.sm };

/** A report's rows on a wide screen. It can be sorted once all of them are loaded. */
export function ReportRowTable({ type, resource, showsStore, empty, onPressRow }) {
  const { t, formatDate, formatMoney } = useFormat();

  function buildColumn(column) {
    const title = t(`reports.columns.${column}`);
    if (AMOUNT_COLUMNS.includes(column)) {
      return { title, getValue: (row) => Number(row[column]), format: (_, row) => formatMoney(row[column]) };
    }
    return { title, isText: column !== 'billedMinutes', getValue: (row) => getColumnText(row, column, t) };
  }

  const columns = [
    {
      title: t('reports.columns.time'),
      getValue: (row) => row.at,
      format: (_, row) => `${formatDate(row.date, 'long')} ${row.time}`,
    },
    ...[...(showsStore ? ['storeName'] : []), 'kind', ...REPORTS[type].columns].map(buildColumn),
  ];
  return (
    <ScrollView
      contentContainerStyle={CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh onRefresh={resource.retry} />}
    >
      <ResourceView resource={resource}>
        {(rows) =>
          rows.length === 0 ? (
            <EmptyState {...empty} />
          ) : (
            <>
              {resource.hasMore && (
                <Text variant="meta" color="muted">
                  {t('reports.sortHint')}
                </Text>
              )}
              <DataTable columns={columns} rows={rows} isSortable={!resource.hasMore} onPressRow={onPressRow} />
            </>
          )
        }
      </ResourceView>
      {resource.hasMore && <Button variant="secondary" label={t('reports.showMore')} onPress={resource.loadMore} />}
    </ScrollView>
  );
}

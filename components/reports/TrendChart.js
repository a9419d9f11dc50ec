import { useState } from 'react';
import { View } from 'react-native';
import { formatHour } from '../../domain/time.js';
import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { chartSizes } from '../../lib/design/reports';
import { spacing, typography } from '../../lib/design/tokens';
import { listLabelIndexes } from '../../lib/reports/chartAxis';
import { Text } from '../ui/Text';
import { TrendLines } from './TrendLines';

const LABEL_ROW_STYLE = { height: typography.tab.lineHeight, marginTop: spacing.xxs };

/** A trend of domain/reports/trend.js, as wide as its parent. */
export function TrendChart({ trend: { unit, points } }) {
  const { t, formatDate, formatCents } = useFormat();
  const height = useLayout().isTablet ? chartSizes.wideHeight : chartSizes.height;
  const [containerWidth, setContainerWidth] = useState(0);
  const plotWidth = containerWidth - chartSizes.axisLabelWidth;
  const pointSpacing = (plotWidth - 2 * chartSizes.endPoint) / Math.max(points.length - 1, 1);
  const formatKey = (key) =>
    unit === 'hour' ? formatHour(key) : formatDate(key, unit === 'week' ? 'axisMonth' : 'short');
  const peak = points.reduce((highest, point) => (point.cents > highest.cents ? point : highest));

  function renderLabel(index) {
    const center = chartSizes.axisLabelWidth + chartSizes.endPoint + index * pointSpacing;
    const left = Math.min(
      center - chartSizes.dateLabelWidth / 2,
      containerWidth - chartSizes.dateLabelWidth + spacing.sm,
    );
    return (
      <Text
        key={index}
        variant="tab"
        color="muted"
        align="center"
        fit
        style={{ position: 'absolute', left, width: chartSizes.dateLabelWidth }}
      >
        {formatKey(points[index].key)}
      </Text>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('reports.chartLabel', { amount: formatCents(peak.cents ?? 0), time: formatKey(peak.key) })}
      style={{ minHeight: height + spacing.xxl }}
      onLayout={({ nativeEvent }) => setContainerWidth(Math.floor(nativeEvent.layout.width))}
    >
      {plotWidth > 0 && (
        <>
          <TrendLines points={points} width={plotWidth} height={height} pointSpacing={pointSpacing} />
          <View style={LABEL_ROW_STYLE}>{listLabelIndexes(points.length).map(renderLabel)}</View>
        </>
      )}
    </View>
  );
}

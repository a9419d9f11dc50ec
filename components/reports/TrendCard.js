import { useTranslation } from 'react-i18next';
import Svg, { Line } from 'react-native-svg';
import { CHART_DASH_PATTERN, chartSizes } from '../../lib/design/reports';
import { useColors } from '../../providers/ThemeProvider';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { TrendChart } from './TrendChart';

function LegendItem({ label, isComparison = false }) {
  const colors = useColors();
  const { legendLine, line } = chartSizes;
  return (
    <Row gap="xxs">
      <Svg width={legendLine} height={line}>
        <Line
          x2={legendLine}
          y1={line / 2}
          y2={line / 2}
          stroke={isComparison ? colors.muted : colors.accent}
          strokeWidth={isComparison ? chartSizes.comparisonLine : line}
          strokeDasharray={isComparison ? CHART_DASH_PATTERN : undefined}
        />
      </Svg>
      <Text variant="meta" color="muted">
        {label}
      </Text>
    </Row>
  );
}

export function TrendCard({ trend, label, previousLabel }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row justify="space-between" wrap>
        <Text variant="section" role="heading">
          {t('reports.trend')}
        </Text>
        <Row wrap>
          <LegendItem label={label} />
          {previousLabel && <LegendItem label={previousLabel} isComparison />}
        </Row>
      </Row>
      <TrendChart trend={trend} />
      {trend.unit === 'week' && (
        <Text variant="meta" color="muted">
          {t('reports.weeklyAverage')}
        </Text>
      )}
    </Card>
  );
}

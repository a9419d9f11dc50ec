import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../lib/design/tokens';
import { useColors } from '../../providers/ThemeProvider';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { InsightCard } from './InsightCard';

const MIN_CELL_OPACITY = 0.08;
const LABEL_STEP_HOURS = 3;
const DAY_LABEL_STYLE = { width: spacing.xxl };
const CELL_STYLE = { flex: 1, height: spacing.md, borderRadius: spacing.xxs, marginHorizontal: 1 };

function HeatMap({ heatMap: { firstHour, rows } }) {
  const { t, formatWeekday } = useFormat();
  const { accent } = useColors();
  const hourCount = rows[0].cells.length;
  const labelOffsets = rows[0].cells.map((_, offset) => offset).filter((offset) => offset % LABEL_STEP_HOURS === 0);
  return (
    <Column gap="xxs" accessible role="img" aria-label={t('insights.heatMap')}>
      {rows.map(({ weekday, cells }) => (
        <Row key={weekday} gap="none">
          <Text variant="tab" color="muted" fit style={DAY_LABEL_STYLE}>
            {formatWeekday(weekday)}
          </Text>
          {cells.map((occupancy, offset) => (
            <View
              key={offset}
              style={[CELL_STYLE, { backgroundColor: accent, opacity: Math.max(occupancy, MIN_CELL_OPACITY) }]}
            />
          ))}
        </Row>
      ))}
      <Row gap="none" style={{ paddingLeft: DAY_LABEL_STYLE.width }}>
        {labelOffsets.map((offset) => (
          <Text
            key={offset}
            variant="tab"
            color="muted"
            fit
            style={{ flex: Math.min(LABEL_STEP_HOURS, hourCount - offset) }}
          >
            {(firstHour + offset) % 24}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

export function RateCard({
  insight,
  heatMap,
  tableTypeId,
  weekdays,
  startTime,
  endTime,
  rate,
  currentRate,
  occupancyPct,
  breakEvenPct,
}) {
  const { t, formatMoney, formatWeekday } = useFormat();
  const days = weekdays.map((weekday) => formatWeekday(weekday)).join(t('insights.listSeparator'));
  const values = {
    days,
    startTime,
    endTime,
    occupancyPct,
    breakEvenPct,
    rate: formatMoney(rate),
    currentRate: formatMoney(currentRate),
  };
  const params = { ...(tableTypeId && { tableTypeId }), weekdays: weekdays.join(','), startTime, endTime, rate };
  return (
    <InsightCard
      insight={insight}
      title={t(`insights.${insight.topic}.title`, values)}
      message={t(`insights.${insight.topic}.message`, values)}
      action={{
        label: t('insights.reviewRate'),
        access: 'store.manage',
        route: { pathname: '/table-setup/type', params },
      }}
    >
      <HeatMap heatMap={heatMap} />
    </InsightCard>
  );
}

import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { radius, spacing } from '../../lib/design/tokens';
import { useColors } from '../../providers/ThemeProvider';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { InsightCard } from './InsightCard';

const TRACK_STYLE = { flex: 3, height: spacing.sm };
const MARK_STYLE = { position: 'absolute', height: '100%', borderRadius: radius.pill };

export function ForecastCard({ insight, days, historyDays }) {
  const { t, formatCents, formatDate } = useFormat();
  const { accent, tones } = useColors();
  const maxCents = Math.max(...days.map(({ upperCents }) => upperCents), 1);
  const toPercent = (cents) => `${(cents / maxCents) * 100}%`;
  // A forecast is not accurate to the cent, so it is shown in whole units.
  const formatEstimate = (cents) => formatCents(Math.round(cents / 100) * 100).replace(/\.00$/, '');
  const totalCents = days.reduce((total, { predictedCents }) => total + predictedCents, 0);

  return (
    <InsightCard
      insight={insight}
      title={t('insights.forecast.title', { amount: formatEstimate(totalCents), date: formatDate(days[0].date) })}
      message={t('insights.forecast.message', { count: historyDays })}
      action={{ label: t('insights.markNoted') }}
    >
      <Column gap="xs">
        {days.map(({ date, predictedCents, lowerCents, upperCents }) => (
          <Row key={date}>
            <Text variant="meta" color="muted" style={{ flex: 1 }}>
              {formatDate(date, 'weekdayShort')}
            </Text>
            <View style={TRACK_STYLE}>
              <View style={[MARK_STYLE, { width: '100%', backgroundColor: tones.neutral.fill }]} />
              <View
                style={[
                  MARK_STYLE,
                  {
                    left: toPercent(lowerCents),
                    width: toPercent(upperCents - lowerCents),
                    backgroundColor: accent,
                    opacity: 0.35,
                  },
                ]}
              />
              <View
                style={[MARK_STYLE, { left: toPercent(predictedCents), width: spacing.xxs, backgroundColor: accent }]}
              />
            </View>
            <Column gap="none" align="flex-end" style={{ flex: 3 }}>
              <Text variant="number">{formatEstimate(predictedCents)}</Text>
              <Text variant="tab" color="muted" fit>
                {formatEstimate(lowerCents)}–{formatEstimate(upperCents)}
              </Text>
            </Column>
          </Row>
        ))}
      </Column>
    </InsightCard>
  );
}

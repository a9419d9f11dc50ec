import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../lib/design/tokens';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { ChangeBadge, formatChange } from './ChangeBadge';

/** `staleAt` is the time of figures that are not live, or null. */
export function RevenueCard({ title, revenueCents, changePct, comparisonText, staleAt, onPress }) {
  const { t, formatCents, formatDateTime } = useFormat();
  const hasComparison = changePct !== null;
  const statusText = staleAt ? t('dashboard.asOf', { time: formatDateTime(staleAt) }) : t('dashboard.live');
  const changeText = hasComparison ? `${formatChange(t, changePct)} ${comparisonText}` : t('dashboard.noComparison');
  return (
    <Card
      gap="xxs"
      style={{ padding: spacing.md }}
      label={[title, formatCents(revenueCents), changeText, statusText].join(', ')}
      onPress={onPress}
    >
      <Row justify="space-between">
        <Text variant="meta" color="muted">
          {title}
        </Text>
        <Badge label={statusText} tone={staleAt ? 'warning' : 'accent'} icon={staleAt ? 'clock' : 'radio'} />
      </Row>
      <Text variant="figure" fit>
        {formatCents(revenueCents)}
      </Text>
      <Row>
        {hasComparison && <ChangeBadge changePct={changePct} />}
        <Text variant="meta" color="muted">
          {hasComparison ? comparisonText : changeText}
        </Text>
      </Row>
    </Card>
  );
}

import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

/** One figure in a Grid. */
export function StatCard({ title, value, detail, color, onPress }) {
  const label = [title, value, detail].filter(Boolean).join(', ');
  return (
    <Card
      gap="xxs"
      style={{ flexGrow: 1 }}
      {...(onPress ? { onPress, label } : { accessible: true, 'aria-label': label })}
    >
      {/* Without a detail line the title takes the spare height, which aligns the values of one row. */}
      <Row justify="space-between" align="flex-start" gap="none" style={{ flexGrow: detail ? 0 : 1 }}>
        <Text variant="meta" color="muted">
          {title}
        </Text>
        {onPress && <Icon name="chevron-right" size="small" color="muted" />}
      </Row>
      <Text variant="amount" color={color} fit>
        {value}
      </Text>
      {detail ? (
        <Text variant="meta" color="muted">
          {detail}
        </Text>
      ) : null}
    </Card>
  );
}

import { Badge } from './Badge';
import { Card } from './Card';
import { Column } from './Column';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Text } from './Text';

/** A destination in a Grid. */
export function ActionTile({ title, subtitle, icon, tone, badgeLabel, onPress }) {
  return (
    <Card isSubtle label={[title, badgeLabel].filter(Boolean).join(', ')} onPress={onPress} style={{ flexGrow: 1 }}>
      <Row justify="space-between">
        <IconTile icon={icon} tone={tone} />
        {badgeLabel && <Badge label={badgeLabel} tone="warning" />}
      </Row>
      <Column gap="none">
        <Text variant="strong">{title}</Text>
        <Text variant="meta" color="muted">
          {subtitle}
        </Text>
      </Column>
    </Card>
  );
}

import { counterSizes } from '../../lib/design/counter';
import { spacing } from '../../lib/design/tokens';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const STYLES = {
  tile: { flexGrow: 1, minHeight: counterSizes.goodsTileHeight, padding: spacing.xs, justifyContent: 'space-between' },
  priceRow: { minHeight: spacing.xl, alignContent: 'center' },
  inset: { paddingLeft: spacing.xxs / 2 },
};

/** Goods or a coach that one tap adds to the bill. `badges` hold the props of each Badge. */
export function QuickAddTile({ name, priceText, badges, ...props }) {
  return (
    <Card isSubtle gap="xxs" style={STYLES.tile} {...props}>
      <Text variant="control" numberOfLines={2} style={STYLES.inset}>
        {name}
      </Text>
      <Row wrap justify="space-between" gap="xxs" style={[STYLES.priceRow, STYLES.inset]}>
        <Text variant="meta" color="muted">
          {priceText}
        </Text>
        {badges.filter(Boolean).map((badge) => (
          <Badge key={badge.tone} {...badge} />
        ))}
      </Row>
    </Card>
  );
}

import { counterSizes } from '../../lib/design/counter';
import { spacing } from '../../lib/design/tokens';
import { useColors } from '../../providers/ThemeProvider';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

const STYLES = {
  tile: { flexGrow: 1, minHeight: counterSizes.goodsTileHeight, padding: spacing.xs, justifyContent: 'space-between' },
  inset: { paddingLeft: spacing.xxs / 2 },
  priceRow: { height: spacing.xl },
};

/** Goods or a coach that one tap adds to the bill. Neither `qty` nor `badge`, `{ label, tone }`, changes its size. */
export function QuickAddTile({ name, priceText, qty = 0, badge, ...props }) {
  const { accent, tones } = useColors();
  return (
    <Card isSubtle gap="xxs" style={[STYLES.tile, qty > 0 && { borderColor: accent }]} {...props}>
      <Text variant="control" numberOfLines={2} style={STYLES.inset}>
        {name}
      </Text>
      <Row justify="space-between" gap="none" style={[STYLES.priceRow, STYLES.inset]}>
        <Text variant="meta" color="muted" numberOfLines={1} fit>
          {priceText}
        </Text>
        {badge && <Tag label={badge.label} color={badge.tone} backgroundColor={tones[badge.tone].fill} />}
      </Row>
      {qty > 0 && <Tag label={qty} color="onAccent" backgroundColor={accent} isOnCorner />}
    </Card>
  );
}

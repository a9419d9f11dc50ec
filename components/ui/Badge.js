import { radius, spacing } from '../../lib/design/tokens';
import { useColors } from '../../providers/ThemeProvider';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

const BADGE_STYLE = {
  paddingHorizontal: spacing.xs,
  paddingVertical: spacing.xxs,
  borderRadius: radius.pill,
  flexShrink: 1,
};

export function Badge({ label, tone = 'neutral', icon }) {
  return (
    <Row gap="xxs" style={[BADGE_STYLE, { backgroundColor: useColors().tones[tone].fill }]}>
      {icon && <Icon name={icon} size="small" color={tone} />}
      <Text variant="meta" color={tone} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

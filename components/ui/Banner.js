import { View } from 'react-native';
import { radius, sizes, spacing } from '../../lib/design/tokens';
import { useColors } from '../../providers/ThemeProvider';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_ICONS = { accent: 'check-circle', danger: 'alert-circle', warning: 'alert-triangle' };
const BANNER_STYLE = {
  minHeight: sizes.touchTarget,
  paddingHorizontal: spacing.sm,
  paddingVertical: spacing.xs,
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.xs,
  borderRadius: radius.control,
};

export function Banner({ message, tone = 'info', icon = DEFAULT_ICONS[tone] ?? 'info', actionLabel, onPress }) {
  const Container = onPress ? Touchable : View;
  const containerProps = onPress
    ? { onPress, label: [message, actionLabel].filter(Boolean).join(' ') }
    : { role: 'alert', accessible: true };
  return (
    <Container style={[BANNER_STYLE, { backgroundColor: useColors().tones[tone].fill }]} {...containerProps}>
      <Icon name={icon} color={tone} />
      <Text variant="meta" color={tone} style={{ flex: 1 }}>
        {message}
      </Text>
      {actionLabel && (
        <Text variant="control" color={tone}>
          {actionLabel}
        </Text>
      )}
      {onPress && <Icon name="chevron-right" color={tone} />}
    </Container>
  );
}

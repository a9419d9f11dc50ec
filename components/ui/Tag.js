import { View } from 'react-native';
import { radius, spacing } from '../../lib/design/tokens';
import { Text } from './Text';

const TAG_STYLE = {
  minWidth: spacing.lg,
  minHeight: spacing.lg,
  paddingHorizontal: spacing.xxs,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.pill,
};
const CORNER_STYLE = { position: 'absolute', top: -spacing.xxs, right: -spacing.xxs };

/** A count or a word or two, smaller than a Badge. With `isOnCorner` it overlaps its parent's top right corner. */
export function Tag({ label, color, backgroundColor, isOnCorner = false }) {
  return (
    <View style={[TAG_STYLE, { backgroundColor }, isOnCorner && CORNER_STYLE]}>
      <Text variant="tab" color={color} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

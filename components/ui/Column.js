import { View } from 'react-native';
import { spacing } from '../../lib/design/tokens';

/** `gap` is a key of `spacing`, or 'none'. `fill` takes the free space of its parent. */
export function Column({ gap = 'sm', align, fill = false, style, ...props }) {
  return (
    <View style={[{ gap: spacing[gap], alignItems: align }, fill && { flex: 1, minWidth: 0 }, style]} {...props} />
  );
}

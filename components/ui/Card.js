import { View } from 'react-native';
import { radius, sizes, spacing } from '../../lib/design/tokens';
import { useStyles } from '../../providers/ThemeProvider';
import { Touchable } from './Touchable';

/** A flat bordered surface. With `onPress` it is a button and needs a `label`. */
export function Card({ gap = 'xs', isSubtle = false, style, ...props }) {
  const styles = useStyles(createStyles);
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, isSubtle && styles.subtle, { gap: spacing[gap] }, style]} {...props} />;
}

function createStyles(colors) {
  return {
    card: {
      padding: spacing.sm,
      borderRadius: radius.card,
      borderWidth: sizes.border,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    subtle: { backgroundColor: colors.subtle },
  };
}

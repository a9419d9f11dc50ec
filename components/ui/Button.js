import { ActivityIndicator } from 'react-native';
import { getColor } from '../../lib/design/colors';
import { radius, sizes, spacing } from '../../lib/design/tokens';
import { useColors, useStyles } from '../../providers/ThemeProvider';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = { primary: 'onAccent', secondary: 'text', danger: 'danger', link: 'accent' };

/** `variant` is 'primary', 'secondary', 'danger' or 'link'. In a Row, `flex` is its share of the width. */
export function Button({ label, icon, variant = 'primary', isLoading = false, flex, style, ...props }) {
  const styles = useStyles(createStyles);
  const colors = useColors();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable label={label} style={[styles.button, styles[variant], { flex }, style]} {...props}>
      {(isBusy) => (
        <>
          {isBusy || isLoading ? (
            <ActivityIndicator color={getColor(colors, color)} />
          ) : (
            icon && <Icon name={icon} color={color} />
          )}
          <Text variant="strong" color={color} align="center" numberOfLines={2}>
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

function createStyles(colors) {
  return {
    button: {
      minHeight: sizes.button,
      paddingHorizontal: spacing.sm,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      borderRadius: radius.control,
      borderWidth: sizes.border,
    },
    primary: { backgroundColor: colors.accent, borderColor: colors.accent },
    secondary: { backgroundColor: colors.control, borderColor: colors.border },
    danger: { backgroundColor: colors.tones.danger.fill, borderColor: colors.tones.danger.border },
    link: { minHeight: sizes.touchTarget, borderWidth: 0 },
  };
}

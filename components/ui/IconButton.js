import { ActivityIndicator, View } from 'react-native';
import { radius, sizes, spacing } from '../../lib/design/tokens';
import { useColors, useStyles } from '../../providers/ThemeProvider';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;

export function IconButton({ icon, color, badgeCount = 0, isPlain = false, ...props }) {
  const styles = useStyles(createStyles);
  const colors = useColors();
  return (
    <Touchable style={[styles.button, !isPlain && styles.filled]} {...props}>
      {(isBusy) => (
        <>
          {isBusy ? <ActivityIndicator color={colors.muted} /> : <Icon name={icon} color={color} />}
          {badgeCount > 0 && (
            <View style={styles.badge}>
              <Text variant="tab" color="onBadge" numberOfLines={1}>
                {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
              </Text>
            </View>
          )}
        </>
      )}
    </Touchable>
  );
}

function createStyles(colors) {
  return {
    button: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
    filled: {
      backgroundColor: colors.control,
      borderColor: colors.border,
      borderWidth: sizes.border,
      borderRadius: radius.control,
    },
    badge: {
      position: 'absolute',
      top: -spacing.xxs,
      right: -spacing.xxs,
      minWidth: spacing.lg,
      minHeight: spacing.lg,
      paddingHorizontal: spacing.xxs,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.badge,
    },
  };
}

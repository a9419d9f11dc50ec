import { ActivityIndicator } from 'react-native';
import { radius, sizes } from '../../lib/design/tokens';
import { useColors, useStyles } from '../../providers/ThemeProvider';
import { Icon } from './Icon';
import { Tag } from './Tag';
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
            <Tag
              label={badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
              color="onBadge"
              backgroundColor={colors.badge}
              isOnCorner
            />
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
  };
}

import Ionicons from '@expo/vector-icons/Ionicons';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { iconSizes, radius, sizes, spacing } from '../../lib/design/tokens';
import { TABS } from '../../lib/navigation';
import { useStaff } from '../../providers/StaffContext';
import { useColors, useStyles } from '../../providers/ThemeProvider';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The tabs that the user may see: a bottom bar on a phone, a side rail (`isRail`) on a wide screen. */
export function TabBar({ state, navigation, insets, isRail }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const colors = useColors();
  const { can } = useStaff();
  const barStyle = isRail
    ? [styles.rail, { paddingTop: insets.top + spacing.lg, marginLeft: insets.left }]
    : [styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xxs) }];

  return (
    <View role="tablist" style={barStyle}>
      {TABS.filter(({ access }) => can(access)).map(({ name, icon }) => {
        const isSelected = state.routes[state.index].name === name;
        const color = isSelected ? 'accent' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            label={t(`tabs.${name}`)}
            aria-selected={isSelected}
            style={[
              styles.tab,
              isRail ? styles.railTab : styles.barTab,
              isRail && isSelected && styles.selectedRailTab,
            ]}
            onPress={() => navigation.navigate(name)}
          >
            <Ionicons
              name={isSelected ? icon : `${icon}-outline`}
              size={iconSizes.large}
              color={colors[color]}
              aria-hidden
            />
            <Text variant="tab" color={color} fit>
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

function createStyles(colors) {
  return {
    bar: {
      flexDirection: 'row',
      paddingTop: spacing.xxs,
      borderTopWidth: sizes.border,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    rail: {
      width: sizes.sideRailWidth,
      padding: spacing.xs,
      gap: spacing.xs,
      borderRightWidth: sizes.border,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    tab: { alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
    barTab: { flex: 1, minHeight: sizes.button },
    railTab: { paddingVertical: spacing.sm, borderRadius: radius.control },
    selectedRailTab: { backgroundColor: colors.tones.accent.fill },
  };
}

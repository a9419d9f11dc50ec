import { ScrollView, useWindowDimensions, View } from 'react-native';
import { checkoutSizes } from '../../lib/design/checkout';
import { sizes, spacing } from '../../lib/design/tokens';
import { useColors } from '../../providers/ThemeProvider';

const STYLES = {
  layout: { flex: 1 },
  scroller: { flex: 1, marginHorizontal: -spacing.md },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  keypad: {
    marginHorizontal: -spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderTopWidth: sizes.border,
  },
};

/** Scrolls `children` above a `keypad` that stays whole and in place. In a short window the keypad scrolls with them. */
export function KeypadLayout({ keypad, children }) {
  const borderColor = useColors().border;
  const isPinned = useWindowDimensions().height >= checkoutSizes.pinnedKeypadMinHeight;
  return (
    <View style={STYLES.layout}>
      <ScrollView keyboardShouldPersistTaps="handled" style={STYLES.scroller} contentContainerStyle={STYLES.content}>
        {children}
        {!isPinned && keypad}
      </ScrollView>
      {isPinned && keypad && <View style={[STYLES.keypad, { borderColor }]}>{keypad}</View>}
    </View>
  );
}

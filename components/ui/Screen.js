import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../lib/design/tokens';
import { useStyles } from '../../providers/ThemeProvider';
import { PullToRefresh } from './PullToRefresh';
import { Row } from './Row';

/**
 * The frame of every screen: a fixed `header`, scrolling content, and a `footer` row that stays above the keyboard.
 * Pass `scroll={false}` when the content is a list, and `isTab` when the tab bar covers the bottom inset.
 */
export function Screen({
  header,
  footer,
  scroll = true,
  isTab = false,
  maxWidth = sizes.contentWidth,
  onRefresh,
  children,
}) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const column = [styles.column, { maxWidth }];
  const insetStyle = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingLeft: isTab ? 0 : insets.left,
    paddingBottom: isTab ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.screen, insetStyle]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header && <View style={[column, styles.header]}>{header}</View>}
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.scrollContent]}
            refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[column, styles.fill, styles.fixedContent]}>{children}</View>
        )}
        {footer && (
          <View style={styles.footer}>
            <Row align="stretch" style={column}>
              {footer}
            </Row>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

function createStyles(colors) {
  return {
    screen: { flex: 1, backgroundColor: colors.background },
    fill: { flex: 1 },
    column: { width: '100%', alignSelf: 'center', paddingHorizontal: spacing.md },
    header: { paddingTop: spacing.sm, paddingBottom: spacing.sm, gap: spacing.sm },
    scrollContent: { flexGrow: 1, gap: spacing.sm, paddingBottom: spacing.xl },
    fixedContent: { gap: spacing.sm },
    footer: { paddingVertical: spacing.sm, borderTopWidth: sizes.border, borderTopColor: colors.border },
  };
}

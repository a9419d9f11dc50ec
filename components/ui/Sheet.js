import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout';
import { useSheetMotion } from '../../hooks/useSheetMotion';
import { radius, sizes, spacing } from '../../lib/design/tokens';
import { useStyles } from '../../providers/ThemeProvider';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { ScreenHeader } from './ScreenHeader';
import { ToastOutlet } from './ToastOutlet';

/**
 * A bottom sheet on a phone and a dialog on a wide screen. It is open while it is mounted. A sheet that opens over
 * another must be rendered inside it, because iOS presents one sibling modal at a time. `scroll={false}` is for a list.
 */
export function Sheet({ title, subtitle, footer, scroll = true, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { isTablet } = useLayout();
  const { translateY, dragHandlers } = useSheetMotion(onClose);

  const panelStyle = isTablet ? styles.dialog : { paddingBottom: insets.bottom, transform: [{ translateY }] };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable accessible={false} focusable={false} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={[styles.frame, { marginTop: insets.top, justifyContent: isTablet ? 'center' : 'flex-end' }]}>
          <Animated.View style={[styles.panel, panelStyle, !scroll && styles.tallPanel]}>
            <View style={styles.header} {...(!isTablet && dragHandlers)}>
              {!isTablet && <View style={styles.dragHandle} />}
              <ScreenHeader title={title} subtitle={subtitle} onBack={null}>
                <IconButton icon="x" label={t('common.close')} onPress={onClose} />
              </ScreenHeader>
            </View>
            {scroll ? (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.content, styles.listContent]}>{children}</View>
            )}
            {footer && (
              <Row align="stretch" style={styles.footer}>
                {footer}
              </Row>
            )}
          </Animated.View>
        </View>
        <ToastOutlet />
      </KeyboardAvoidingView>
    </Modal>
  );
}

function createStyles(colors) {
  return {
    scrim: { flex: 1, backgroundColor: colors.scrim },
    frame: { flex: 1, paddingTop: spacing.xl, alignItems: 'center', pointerEvents: 'box-none' },
    panel: {
      width: '100%',
      maxWidth: sizes.sheetWidth,
      flexShrink: 1,
      borderTopLeftRadius: radius.large,
      borderTopRightRadius: radius.large,
      borderTopWidth: sizes.border,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    dialog: { borderRadius: radius.large, borderWidth: sizes.border, marginBottom: spacing.xl },
    tallPanel: { height: '85%' },
    header: { padding: spacing.md, paddingBottom: spacing.sm, userSelect: 'none' },
    dragHandle: {
      position: 'absolute',
      top: spacing.xxs,
      alignSelf: 'center',
      width: sizes.iconTile,
      height: spacing.xxs,
      borderRadius: radius.pill,
      backgroundColor: colors.border,
    },
    content: { paddingHorizontal: spacing.md, paddingBottom: spacing.md, gap: spacing.sm },
    listContent: { flex: 1, paddingBottom: 0 },
    footer: { paddingHorizontal: spacing.md, paddingBottom: spacing.md, paddingTop: spacing.xxs },
  };
}

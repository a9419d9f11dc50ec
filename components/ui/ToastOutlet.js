import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, sizes, spacing } from '../../lib/design/tokens';
import { useColors } from '../../providers/ThemeProvider';
import { useCurrentToast } from '../../providers/ToastProvider';
import { Banner } from './Banner';

// The toast starts below the header, so that the back button stays in view.
const HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.sm;
const LAYER_STYLE = {
  position: 'absolute',
  left: spacing.md,
  right: spacing.md,
  alignItems: 'center',
  pointerEvents: 'none',
};
const TOAST_STYLE = {
  width: '100%',
  maxWidth: sizes.sheetWidth,
  borderWidth: sizes.border,
  borderRadius: radius.control,
};

/** Shows the current toast. The root has one, and so has each sheet, which would otherwise cover it. */
export function ToastOutlet() {
  const toast = useCurrentToast();
  const { top } = useSafeAreaInsets();
  const { tones } = useColors();
  if (!toast) return null;
  return (
    <View style={[LAYER_STYLE, { top: top + HEADER_HEIGHT }]}>
      <View style={[TOAST_STYLE, { borderColor: tones[toast.tone].border }]}>
        <Banner tone={toast.tone} message={toast.message} />
      </View>
    </View>
  );
}

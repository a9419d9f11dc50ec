import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, sizes, spacing } from '../../lib/design/tokens';
import { useColors } from '../../providers/ThemeProvider';
import { useCurrentToast } from '../../providers/ToastProvider';
import { Banner } from './Banner';

const LAYER_STYLE = {
  position: 'absolute',
  left: spacing.xs,
  right: spacing.xs,
  alignItems: 'center',
  pointerEvents: 'none',
};
const TOAST_STYLE = {
  width: '100%',
  minHeight: sizes.row,
  justifyContent: 'center',
  maxWidth: sizes.sheetWidth,
  borderWidth: sizes.border,
  borderRadius: radius.control,
};

/** Shows the current toast over the header, whose buttons still work. The root has one, and so has each sheet, which would otherwise cover it. */
export function ToastOutlet() {
  const toast = useCurrentToast();
  const { top } = useSafeAreaInsets();
  const { tones } = useColors();
  if (!toast) return null;
  return (
    <View style={[LAYER_STYLE, { top: top + spacing.xxs }]}>
      <View style={[TOAST_STYLE, { borderColor: tones[toast.tone].border, backgroundColor: tones[toast.tone].fill }]}>
        <Banner tone={toast.tone} message={toast.message} />
      </View>
    </View>
  );
}

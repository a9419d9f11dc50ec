import { View } from 'react-native';
import { radius, sizes } from '../../lib/design/tokens';
import { useColors } from '../../providers/ThemeProvider';

/** `fraction` runs from 0 to 1. `fillColor` and `trackColor` are values from the theme's colours. */
export function ProgressBar({ fraction, label, fillColor, trackColor }) {
  const colors = useColors();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  const barStyle = { height: sizes.progressBar, borderRadius: radius.pill };
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[barStyle, { backgroundColor: trackColor ?? colors.tones.neutral.fill }]}
    >
      <View style={[barStyle, { width: `${percent}%`, backgroundColor: fillColor ?? colors.accent }]} />
    </View>
  );
}

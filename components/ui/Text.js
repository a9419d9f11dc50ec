import { Platform, Text as NativeText } from 'react-native';
import { getColor } from '../../lib/design/colors';
import { MAX_FONT_SCALE, typography } from '../../lib/design/tokens';
import { useColors } from '../../providers/ThemeProvider';

// A browser cannot shrink text to fit, and an ellipsis would hide digits, so there the text wraps.
const FIT_PROPS = Platform.OS !== 'web' && { numberOfLines: 1, adjustsFontSizeToFit: true, minimumFontScale: 0.6 };

/** `variant` is a key of `typography` and `color` a colour or tone name. `fit` shrinks one line to its width. */
export function Text({ variant = 'body', color = 'text', align, fit = false, style, ...props }) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: getColor(colors, color), textAlign: align, flexShrink: 1 }, style]}
      {...(fit && FIT_PROPS)}
      {...props}
    />
  );
}

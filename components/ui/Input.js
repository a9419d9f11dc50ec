import { useState } from 'react';
import { TextInput } from 'react-native';
import { MAX_FONT_SCALE, radius, sizes, spacing, typography } from '../../lib/design/tokens';
import { useColors, useStyles } from '../../providers/ThemeProvider';
import { Row } from './Row';

export function createInputStyles(colors) {
  const { lineHeight, ...inputType } = typography.input;
  return {
    frame: {
      minHeight: sizes.button,
      paddingLeft: spacing.sm,
      borderRadius: radius.control,
      borderWidth: sizes.border,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.accent },
    multiline: { minHeight: 2 * sizes.button, textAlignVertical: 'top' },
    invalid: { borderColor: colors.tones.danger.border },
    input: {
      ...inputType,
      flex: 1,
      minWidth: 0,
      paddingVertical: spacing.sm,
      paddingRight: spacing.sm,
      color: colors.text,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  };
}

/** A bordered text input, with optional `leading` and `trailing` elements. Forms use TextField. */
export function Input({ label, leading, trailing, isInvalid = false, onFocus, onBlur, ...props }) {
  const styles = useStyles(createInputStyles);
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {leading}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.muted}
        style={[styles.input, props.multiline && styles.multiline]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </Row>
  );
}

import { useRef } from 'react';
import { TextInput, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { checkoutSizes, PAYMENT_METHOD_STYLES } from '../../lib/design/checkout';
import { radius, sizes, spacing, typography } from '../../lib/design/tokens';
import { useColors, useStyles } from '../../providers/ThemeProvider';
import { Column } from '../ui/Column';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MAX_AMOUNT_FONT_SCALE = 1.2;

/** One payment method: pressing its name takes the remainder, and its field is typed into by keypad or keyboard. */
export function AmountRow({ method, hint, errorMessage, entry, isSelected, onTakeRemainder, ...inputProps }) {
  const { t } = useFormat();
  const styles = useStyles(createStyles);
  const colors = useColors();
  const { width, isDesktop } = useLayout();
  const inputRef = useRef(null);
  const isNarrow = width < checkoutSizes.narrowScreenWidth;
  const name = t(`paymentMethods.${method}`);

  function handlePress() {
    onTakeRemainder();
    // With the field focused, Enter settles.
    if (isDesktop) inputRef.current.focus();
  }

  return (
    <View style={styles.row}>
      <Touchable label={`${name}, ${errorMessage ?? hint}`} style={styles.name} onPress={handlePress}>
        <IconTile {...PAYMENT_METHOD_STYLES[method]} />
        <Column gap="none" fill>
          <Text variant="strong">{name}</Text>
          <Text variant="meta" color={errorMessage ? 'danger' : 'muted'}>
            {errorMessage ?? hint}
          </Text>
        </Column>
      </Touchable>
      <TextInput
        ref={inputRef}
        autoFocus={isDesktop && isSelected}
        aria-label={t('checkout.settle.amountFor', { method: name })}
        value={entry}
        placeholder="0.00"
        placeholderTextColor={colors.muted}
        inputMode="none"
        selectTextOnFocus
        submitBehavior="submit"
        blurOnSubmit={false}
        maxFontSizeMultiplier={MAX_AMOUNT_FONT_SCALE}
        style={[styles.input, isNarrow && styles.narrow, isSelected && styles.selected, errorMessage && styles.invalid]}
        {...inputProps}
      />
    </View>
  );
}

function createStyles(colors) {
  const { lineHeight, ...numberType } = typography.number;
  return {
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    name: {
      flex: 1,
      minHeight: checkoutSizes.paymentRow,
      paddingVertical: spacing.xs,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
    },
    input: {
      ...numberType,
      width: checkoutSizes.amountBoxWidth,
      height: sizes.touchTarget,
      paddingHorizontal: spacing.sm,
      textAlign: 'right',
      color: colors.text,
      borderRadius: radius.control,
      borderWidth: sizes.border,
      borderColor: colors.border,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    narrow: { width: checkoutSizes.narrowAmountBoxWidth, paddingLeft: 0, paddingRight: spacing.xs },
    selected: { borderWidth: sizes.focusBorder, borderColor: colors.accent },
    invalid: { borderWidth: sizes.focusBorder, borderColor: colors.tones.danger.border },
  };
}

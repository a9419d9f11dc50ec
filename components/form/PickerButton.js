import { useTranslation } from 'react-i18next';
import { spacing } from '../../lib/design/tokens';
import { useStyles } from '../../providers/ThemeProvider';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { createInputStyles } from '../ui/Input';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const LAYOUT_STYLE = {
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'space-between',
  gap: spacing.xs,
  paddingRight: spacing.sm,
};

/** A field that shows `valueText` and opens a picker. */
export function PickerButton({ label, hint, error, valueText, placeholder, icon = 'chevron-down', ...props }) {
  const { t } = useTranslation();
  const styles = useStyles(createInputStyles);
  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        label={label}
        aria-valuetext={valueText}
        style={[styles.frame, LAYOUT_STYLE, error && styles.invalid]}
        {...props}
      >
        <Text variant="input" color={valueText ? 'text' : 'muted'} numberOfLines={1}>
          {valueText || (placeholder ?? t('common.choose'))}
        </Text>
        <Icon name={icon} color="muted" />
      </Touchable>
    </Field>
  );
}

import { radius, sizes, spacing } from '../../lib/design/tokens';
import { useStyles } from '../../providers/ThemeProvider';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** With `isIconOnly`, `label` is only read aloud. */
export function Chip({ label, icon, trailingIcon, isIconOnly = false, isSelected = false, ...props }) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable label={label} aria-selected={isSelected} style={styles.target} {...props}>
      <Row gap="xxs" style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size="small" color={color} />}
        {!isIconOnly && (
          <Text variant="control" color={color} numberOfLines={1}>
            {label}
          </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} size="small" color={color} />}
      </Row>
    </Touchable>
  );
}

function createStyles(colors) {
  return {
    target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
    chip: {
      minHeight: sizes.chip,
      minWidth: sizes.touchTarget,
      paddingHorizontal: spacing.sm,
      justifyContent: 'center',
      borderRadius: radius.pill,
      borderWidth: sizes.border,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selected: { backgroundColor: colors.text, borderColor: colors.text },
  };
}

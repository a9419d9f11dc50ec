import { radius, sizes, spacing } from '../../lib/design/tokens';
import { useStyles } from '../../providers/ThemeProvider';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles(createStyles);
  return (
    <Row gap="none" align="stretch" role="radiogroup" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            style={[styles.segment, isSelected && styles.selected]}
            onPress={() => onChange(option.value)}
          >
            <Text variant="strong" color={isSelected ? 'text' : 'muted'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

function createStyles(colors) {
  return {
    track: { padding: spacing.xxs / 2, borderRadius: radius.control, backgroundColor: colors.control },
    segment: {
      flex: 1,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.xxs,
      justifyContent: 'center',
      borderRadius: radius.control,
    },
    selected: { backgroundColor: colors.surface, borderWidth: sizes.border, borderColor: colors.border },
  };
}

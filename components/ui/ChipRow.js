import { ScrollView } from 'react-native';
import { spacing } from '../../lib/design/tokens';
import { Chip } from './Chip';

const STYLES = {
  // Scrolls to the screen's edges, past its gutter.
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.md, marginVertical: -spacing.xxs },
  content: { paddingHorizontal: spacing.md, gap: spacing.xs },
};

/** A scrolling single choice among `options`, each `{ value, label, icon }`. `children` follow the options. */
export function ChipRow({ options = [], value, onChange, children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={STYLES.scroller}
      contentContainerStyle={STYLES.content}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </ScrollView>
  );
}

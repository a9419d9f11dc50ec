import { View } from 'react-native';
import { counterSizes, getTableSurface } from '../../lib/design/counter';
import { radius, sizes, spacing } from '../../lib/design/tokens';
import { useColors } from '../../providers/ThemeProvider';

const { pocket, rail } = counterSizes;
const CORNER_INSET = -pocket / 4;
const SIDE_POCKET = { left: '50%', marginLeft: -pocket / 2 };
const POCKET_POSITIONS = [
  { top: CORNER_INSET, left: CORNER_INSET },
  { top: -pocket / 2, ...SIDE_POCKET },
  { top: CORNER_INSET, right: CORNER_INSET },
  { bottom: CORNER_INSET, left: CORNER_INSET },
  { bottom: -pocket / 2, ...SIDE_POCKET },
  { bottom: CORNER_INSET, right: CORNER_INSET },
];
const STYLES = {
  rail: { padding: rail, borderRadius: radius.card },
  cloth: { flexGrow: 1, borderRadius: radius.card - rail, overflow: 'hidden' },
  content: { flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: spacing.sm, paddingVertical: spacing.sm },
  pocket: { position: 'absolute', width: pocket, height: pocket, borderRadius: radius.pill },
  selected: { outlineStyle: 'solid', outlineWidth: sizes.focusBorder, outlineOffset: sizes.focusBorder },
};

/** A billiard table seen from above, in the colours of `state`. */
export function TableFrame({ state, isSelected = false, style, children }) {
  const colors = useColors();
  const { fill, border } = getTableSurface(colors, state);
  const selectedStyle = isSelected && { ...STYLES.selected, outlineColor: colors.tones.info.border };
  return (
    <View style={[STYLES.rail, { backgroundColor: border }, selectedStyle, style]}>
      <View style={[STYLES.cloth, { backgroundColor: fill }]}>
        {POCKET_POSITIONS.map((position, index) => (
          <View key={index} style={[STYLES.pocket, position, { backgroundColor: border }]} />
        ))}
        <View style={STYLES.content}>{children}</View>
      </View>
    </View>
  );
}

import { FlatList, View } from 'react-native';
import { spacing } from '../../lib/design/tokens';
import { Column } from '../ui/Column';

const STYLES = {
  // Reaches past the screen's gutter, so that the scroll bar and a tile's selection ring are not clipped.
  list: { flex: 1, marginHorizontal: -spacing.md },
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
};

/** A virtualised grid of `items` inside `<Screen scroll={false}>`. `header` and `footer` scroll with it. */
export function TileList({ items, renderTile, columnCount, gap, header, footer, ...props }) {
  const halfGap = spacing[gap] / 2;
  const cellStyle = { width: `${100 / columnCount}%`, padding: halfGap };
  return (
    <View style={STYLES.list}>
      <FlatList
        key={columnCount}
        data={items}
        numColumns={columnCount}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <View style={cellStyle}>{renderTile(item)}</View>}
        columnWrapperStyle={{ marginHorizontal: -halfGap }}
        contentContainerStyle={STYLES.content}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<Column>{header}</Column>}
        ListFooterComponent={footer ? <Column style={{ paddingTop: halfGap }}>{footer}</Column> : null}
        {...props}
      />
    </View>
  );
}

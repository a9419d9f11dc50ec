import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { counterSizes } from '../../lib/design/counter';
import { sizes, spacing } from '../../lib/design/tokens';
import { useColors } from '../../providers/ThemeProvider';
import { OrderBill } from './OrderBill';
import { QuickAddList } from './QuickAddList';

const FILL_STYLE = { flex: 1 };
const PANEL_STYLE = {
  flexShrink: 1,
  marginHorizontal: -spacing.md,
  paddingHorizontal: spacing.md,
  borderTopWidth: sizes.border,
};

/** The bill above quick add. Each scrolls by itself and quick add has a fixed height, so a new line moves no tile. */
export function OrderBody({ session, totals, catalog, isPane, searchInputRef, onAddGoods }) {
  const { isTablet } = useLayout();
  const { height } = useWindowDimensions();
  const colors = useColors();
  const [searchText, setSearchText] = useState('');
  // On a phone the bill makes way for the results, which the keyboard would otherwise cover.
  const showsBill = isTablet || searchText.trim() === '';
  const panelStyle = [PANEL_STYLE, { height: height * counterSizes.quickAddHeightRatio, borderColor: colors.border }];

  return (
    <View style={FILL_STYLE}>
      {showsBill && <OrderBill session={session} totals={totals} goods={catalog.goods} onAddGoods={onAddGoods} />}
      <View style={showsBill ? panelStyle : FILL_STYLE}>
        <QuickAddList
          session={session}
          catalog={catalog}
          isPane={isPane}
          searchInputRef={searchInputRef}
          searchText={searchText}
          onChangeSearchText={setSearchText}
          onAddGoods={onAddGoods}
        />
      </View>
    </View>
  );
}

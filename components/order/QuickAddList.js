import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useCoaches } from '../../hooks/sessions/useCoaches';
import { useGoodsSearch } from '../../hooks/stock/useGoodsSearch';
import { counterSizes } from '../../lib/design/counter';
import { sizes, spacing } from '../../lib/design/tokens';
import { listQuickAddGroups } from '../../lib/sessions/quickAddGroups';
import { TileList } from '../tables/TileList';
import { CoachTile } from './CoachTile';
import { GoodsGroupChips } from './GoodsGroupChips';
import { GoodsTile } from './GoodsTile';
import { NoGoods } from './NoGoods';
import { QuickAddField } from './QuickAddField';

const HEADER_STYLE = { paddingTop: spacing.sm, paddingBottom: spacing.xs };

function getColumnCount({ width, fontScale }, isPane) {
  const paneWidth = Math.min((width - sizes.sideRailWidth) / 2, sizes.detailPaneWidth);
  const listWidth = isPane ? paneWidth : Math.min(width, sizes.formWidth);
  return Math.max(2, Math.floor((listWidth - 2 * spacing.md) / (counterSizes.goodsTileWidth * fontScale)));
}

/** The search field, the group chips, and the tiles of the goods or coaches that they select. */
export function QuickAddList({ session, catalog, isPane, searchInputRef, searchText, onChangeSearchText, onAddGoods }) {
  const { t } = useTranslation();
  const dimensions = useWindowDimensions();
  const coaches = useCoaches();
  const [chosenGroup, setChosenGroup] = useState('popular');
  const { resource, goods, stockQuantities } = catalog;
  const matches = useGoodsSearch(goods, searchText);
  const isSearching = searchText.trim() !== '';
  const groups = listQuickAddGroups(t, catalog, session.tableId && !session.heldAt ? coaches : []);
  const group = groups.find(({ value }) => value === chosenGroup) ?? groups[0];

  function renderTile(item) {
    if (!isSearching && group.value === 'coach') return <CoachTile coach={item} session={session} />;
    const stockQty = stockQuantities && (stockQuantities.get(item.id) ?? 0);
    return <GoodsTile goods={item} session={session} stockQty={stockQty} onPress={() => onAddGoods(item)} />;
  }

  const header = (
    <>
      <QuickAddField
        inputRef={searchInputRef}
        goods={goods}
        value={searchText}
        bestMatch={matches[0]}
        onChangeText={onChangeSearchText}
        onAddGoods={onAddGoods}
      />
      {!isSearching && groups.length > 1 && (
        <GoodsGroupChips options={groups} value={group.value} onChange={setChosenGroup} />
      )}
    </>
  );

  return (
    <TileList
      items={isSearching ? matches : group.items}
      columnCount={getColumnCount(dimensions, isPane)}
      gap="xs"
      header={header}
      renderTile={renderTile}
      ListHeaderComponentStyle={HEADER_STYLE}
      ListEmptyComponent={<NoGoods resource={resource} isSearching={isSearching} />}
    />
  );
}

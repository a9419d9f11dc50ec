import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCoaches } from '../../hooks/sessions/useCoaches';
import { useOrderCatalog } from '../../hooks/sessions/useOrderCatalog';
import { useGoodsSearch } from '../../hooks/stock/useGoodsSearch';
import { useLayout } from '../../hooks/useLayout';
import { counterSizes } from '../../lib/design/counter';
import { sizes, spacing } from '../../lib/design/tokens';
import { TileList } from '../tables/TileList';
import { Banner } from '../ui/Banner';
import { CoachTile } from './CoachTile';
import { GoodsGroupChips } from './GoodsGroupChips';
import { QuickAddField } from './QuickAddField';
import { GoodsTile } from './GoodsTile';
import { NoGoods } from './NoGoods';
import { OrderLines } from './OrderLines';
import { TimerCard } from './TimerCard';

const HEADER_STYLE = { paddingBottom: spacing.xs };

function getColumnCount({ width, isTablet }, isPane) {
  const paneWidth = Math.min((width - sizes.sideRailWidth) / 2, sizes.detailPaneWidth);
  const listWidth = isPane && isTablet ? paneWidth : Math.min(width, sizes.formWidth);
  return Math.max(2, Math.floor((listWidth - 2 * spacing.md) / counterSizes.goodsTileWidth));
}

/** The timer, the bill's lines and quick add, as one scrolling list. */
export function OrderBody({ session, totals, isPane, searchInputRef, onAddGoods }) {
  const { t } = useTranslation();
  const layout = useLayout();
  const { resource, goods, categories, popularGoods, stockQuantities } = useOrderCatalog();
  const coaches = useCoaches();
  const [searchText, setSearchText] = useState('');
  const [chosenGroup, setChosenGroup] = useState('popular');
  const matches = useGoodsSearch(goods, searchText);
  const isSearching = searchText.trim() !== '';

  const categoryIds = new Set(categories.map(({ id }) => id));
  const groups = [
    { value: 'popular', label: t('order.popular'), items: popularGoods },
    ...categories.map(({ id, name }) => ({
      value: id,
      label: name,
      items: goods.filter(({ categoryId }) => categoryId === id),
    })),
    {
      value: 'other',
      label: t('builtInCategories.other'),
      items: goods.filter(({ categoryId }) => !categoryIds.has(categoryId)),
    },
    { value: 'coach', label: t('order.options.coach'), items: session.tableId && !session.heldAt ? coaches : [] },
  ].filter(({ value, items }) => value === 'popular' || items.length > 0);
  const group = groups.find(({ value }) => value === chosenGroup) ?? groups[0];

  function renderTile(item) {
    if (!isSearching && group.value === 'coach') return <CoachTile coach={item} session={session} />;
    const stockQty = stockQuantities && (stockQuantities.get(item.id) ?? 0);
    return <GoodsTile goods={item} session={session} stockQty={stockQty} onPress={() => onAddGoods(item)} />;
  }

  // On a phone the bill makes way for the results, which the keyboard would otherwise cover.
  const showsBill = layout.isTablet || !isSearching;
  const header = (
    <>
      {showsBill && session.hasTableTime && <TimerCard session={session} totals={totals} />}
      {showsBill && session.note !== '' && <Banner tone="neutral" icon="edit-3" message={session.note} />}
      {showsBill && session.pendingReduction && <Banner icon="clock" message={t('order.awaitingApproval')} />}
      {showsBill && <OrderLines session={session} totals={totals} goods={goods} onAddGoods={onAddGoods} />}
      <QuickAddField
        inputRef={searchInputRef}
        goods={goods}
        value={searchText}
        bestMatch={matches[0]}
        onChangeText={setSearchText}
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
      columnCount={getColumnCount(layout, isPane)}
      gap="xs"
      header={header}
      renderTile={renderTile}
      ListHeaderComponentStyle={HEADER_STYLE}
      ListEmptyComponent={<NoGoods resource={resource} isSearching={isSearching} />}
    />
  );
}

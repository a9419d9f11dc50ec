import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { MAX_LINE_COUNT } from '../../domain/stock/schemas.js';
import { useGoodsSearch } from '../../hooks/stock/useGoodsSearch';
import { Button } from '../ui/Button';
import { ChipRow } from '../ui/ChipRow';
import { Divider } from '../ui/Divider';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { GoodsSearchField } from './GoodsSearchField';

/** Picks several tracked goods. `onAdd` and `onRemove` take an array of goods ids and one id. */
export function GoodsPickerSheet({ stock: { goods, categories }, selectedIds, getDetail, onAdd, onRemove, onClose }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [categoryId, setCategoryId] = useState(null);
  const trackedGoods = useMemo(() => goods.filter((item) => item.tracksStock), [goods]);
  const isSearching = searchText.trim() !== '';
  const shownGoods = useGoodsSearch(trackedGoods, searchText).filter(
    (item) => isSearching || (item.active && (!categoryId || item.categoryId === categoryId)),
  );
  const categoryOptions = categories.filter(({ active }) => active).map(({ id, name }) => ({ value: id, label: name }));

  function renderGoods({ item }) {
    const isSelected = selectedIds.includes(item.id);
    return (
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        label={item.name}
        title={item.name}
        subtitle={getDetail?.(item.id)}
        hasChevron={false}
        trailing={
          <Icon name={isSelected ? 'check-circle' : 'circle'} size="large" color={isSelected ? 'accent' : 'muted'} />
        }
        onPress={() => (isSelected ? onRemove(item.id) : onAdd([item.id]))}
      />
    );
  }

  const footer = (
    <>
      <Button
        flex={1}
        variant="secondary"
        label={t('stock.selectAll')}
        disabled={shownGoods.length === 0}
        onPress={() => onAdd(shownGoods.map(({ id }) => id))}
      />
      <Button flex={1} label={t('common.done')} onPress={onClose} />
    </>
  );
  return (
    <Sheet
      title={t('stock.chooseGoods')}
      subtitle={t(selectedIds.length < MAX_LINE_COUNT ? 'stock.selectedCount' : 'stock.selectedMaximum', {
        count: selectedIds.length,
      })}
      scroll={false}
      footer={footer}
      onClose={onClose}
    >
      <GoodsSearchField
        goods={trackedGoods}
        value={searchText}
        onChangeText={setSearchText}
        onScan={({ id }) => onAdd([id])}
      />
      {!isSearching && categoryOptions.length > 0 && (
        <ChipRow
          options={[{ value: null, label: t('common.all') }, ...categoryOptions]}
          value={categoryId}
          onChange={setCategoryId}
        />
      )}
      <FlatList
        data={shownGoods}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={12}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            tone="neutral"
            title={t(isSearching ? 'states.noResults' : 'states.noOptions')}
            message={t(isSearching ? 'states.noResultsHint' : 'stock.onlyTrackedHint')}
          />
        }
        renderItem={renderGoods}
      />
    </Sheet>
  );
}

import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_LINE_COUNT } from '../../domain/stock/schemas.js';
import { STOCK_FILTER, useStockRows } from '../../hooks/stock/useStockRows';
import { useStoreStock } from '../../hooks/stock/useStoreStock';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLayout } from '../../hooks/useLayout';
import { mapResource } from '../../lib/resourceState';
import { openGoodsEditor } from '../../lib/stock/stockRoutes';
import { useStaff } from '../../providers/StaffContext';
import { Banner } from '../ui/Banner';
import { ChipRow } from '../ui/ChipRow';
import { ResourceList } from '../ui/ResourceList';
import { Screen } from '../ui/Screen';
import { SplitView } from '../ui/SplitView';
import { GoodsDetail } from './GoodsDetail';
import { GoodsRow } from './GoodsRow';
import { GoodsSearchField } from './GoodsSearchField';
import { StockHeader } from './StockHeader';
import { StockShortcuts } from './StockShortcuts';

function StockFilters({ stock: { goods, categories }, lowCount, value, onChange }) {
  const { t } = useTranslation();
  const hasInactiveGoods = value === STOCK_FILTER.inactive || goods.some((item) => !item.active);
  const options = [
    { value: STOCK_FILTER.all, label: t('common.all') },
    { value: STOCK_FILTER.low, label: t('stock.lowFilter', { count: lowCount }) },
    ...categories.filter(({ active }) => active).map(({ id, name }) => ({ value: id, label: name })),
    ...(hasInactiveGoods ? [{ value: STOCK_FILTER.inactive, label: t('stock.status.inactive') }] : []),
  ];
  return <ChipRow options={options} value={value} onChange={onChange} />;
}

function ManagerActions({ lowGoods }) {
  const { t } = useTranslation();
  const goodsId = lowGoods
    .slice(0, MAX_LINE_COUNT)
    .map(({ id }) => id)
    .join(',');
  return (
    <>
      <StockShortcuts />
      {lowGoods.length > 0 && (
        <Banner
          tone="warning"
          message={t('stock.lowBanner', { count: lowGoods.length, name: lowGoods[0].name })}
          actionLabel={t('stock.restock')}
          onPress={() => router.push({ pathname: '/purchases/new', params: { goodsId } })}
        />
      )}
    </>
  );
}

function getEmptyState({ t, hasGoods, filter, canManage }) {
  if (hasGoods && filter === STOCK_FILTER.low) {
    return { icon: 'check-circle', title: t('stock.noneLow'), message: t('stock.noneLowHint') };
  }
  if (!canManage) return { icon: 'package', title: t('stock.noneHere'), message: t('stock.noGoodsHint') };
  return {
    icon: 'package',
    title: t(hasGoods ? 'stock.noneHere' : 'stock.empty'),
    message: t('stock.emptyHint'),
    action: { icon: 'plus', label: t('stock.addGoods'), onPress: () => openGoodsEditor() },
  };
}

export function StockScreen() {
  const { t } = useTranslation();
  const canManage = useStaff().can('stock.manage');
  const isOnline = useIsOnline();
  const { isTablet } = useLayout();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState(STOCK_FILTER.all);
  const [selectedGoodsId, setSelectedGoodsId] = useState(null);
  const resource = useStoreStock();
  const stock = resource.data;
  const { rows, lowGoods } = useStockRows(stock, { filter, searchText });
  const hasGoods = stock?.goods.length > 0;
  const isSearching = searchText.trim() !== '';
  const paneGoods = isTablet ? (stock?.goods.find(({ id }) => id === selectedGoodsId) ?? rows[0]?.goods) : undefined;

  function openGoods({ id }) {
    if (isTablet) setSelectedGoodsId(id);
    else router.push(`/goods/${id}`);
  }

  return (
    <SplitView detail={paneGoods && <GoodsDetail isPane goods={paneGoods} stock={stock} />}>
      <Screen isTab scroll={false} header={<StockHeader />}>
        {hasGoods && (
          <GoodsSearchField goods={stock.goods} value={searchText} onChangeText={setSearchText} onScan={openGoods} />
        )}
        {hasGoods && !isSearching && (
          <StockFilters stock={stock} lowCount={lowGoods.length} value={filter} onChange={setFilter} />
        )}
        <ResourceList
          resource={mapResource(resource, () => rows)}
          header={canManage && isOnline && hasGoods && !isSearching && <ManagerActions lowGoods={lowGoods} />}
          isSearching={isSearching}
          empty={getEmptyState({ t, hasGoods, filter, canManage })}
          renderItem={(row) => (
            <GoodsRow row={row} isSelected={row.goods === paneGoods} onPress={() => openGoods(row)} />
          )}
        />
      </Screen>
    </SplitView>
  );
}

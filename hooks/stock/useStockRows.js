import { useMemo } from 'react';
import {
  getStockStatus,
  isLowStock,
  mapReserveQuantities,
  mapWarehouseQuantities,
} from '../../domain/stock/stockLevels.js';
import { useGoodsSearch } from './useGoodsSearch';

export const STOCK_FILTER = { all: 'all', low: 'low', inactive: 'inactive' };

const EMPTY_STOCK = { store: {}, goods: [], levels: [] };

/**
 * The Stock list from the data of `useStoreStock`: `rows` of `{ id, goods, qty, reserveQty, status }`, and `lowGoods`.
 * `filter` is a STOCK_FILTER or a category id. A search covers all goods, whatever the filter.
 */
export function useStockRows({ store, goods, levels } = EMPTY_STOCK, { filter, searchText }) {
  const matches = useGoodsSearch(goods, searchText);
  const { salesWarehouseId } = store;
  return useMemo(() => {
    const quantities = mapWarehouseQuantities(levels, salesWarehouseId);
    const reserveQuantities = mapReserveQuantities(levels, salesWarehouseId);
    const getQty = (item) => quantities.get(item.id) ?? 0;
    const isLow = (item) => item.active && isLowStock(item, getQty(item));

    function isShown(item) {
      if (searchText.trim()) return true;
      if (filter === STOCK_FILTER.inactive) return !item.active;
      if (filter === STOCK_FILTER.low) return isLow(item);
      return item.active && (filter === STOCK_FILTER.all || filter === item.categoryId);
    }

    return {
      lowGoods: goods.filter(isLow),
      rows: matches.filter(isShown).map((item) => ({
        id: item.id,
        goods: item,
        qty: getQty(item),
        reserveQty: reserveQuantities.get(item.id) ?? 0,
        status: item.active ? getStockStatus(item, getQty(item)) : 'inactive',
      })),
    };
  }, [goods, matches, levels, salesWarehouseId, filter, searchText]);
}

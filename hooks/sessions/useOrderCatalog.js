import { useMemo, useState } from 'react';
import { queryStockLevels } from '../../domain/queries/stock.js';
import { mapWarehouseQuantities } from '../../domain/stock/stockLevels.js';
import { addMonths, getMonth } from '../../domain/time.js';
import { listPopularGoods } from '../../lib/sessions/quickAddGroups';
import { useStaff } from '../../providers/StaffContext';
import { useCatalog } from '../stock/useCatalog';
import { useToday } from '../useNow';
import { useCollection, useDocuments } from '../useSubscription';

const NO_ITEMS = [];

/**
 * What the Order screen sells, all cached: `resource` (for its states), `goods`, `categories`, `popularGoods`, and
 * `stockQuantities`, a Map by goods id that is null until it has loaded.
 */
export function useOrderCatalog() {
  const { store } = useStaff();
  const month = getMonth(useToday());
  const resource = useCatalog();
  const { goods = NO_ITEMS, categories = NO_ITEMS } = resource.data ?? {};
  const salesPaths = [month, addMonths(month, -1)].map((salesMonth) => `stores/${store.id}/goodsSales/${salesMonth}`);
  const sales = useDocuments(salesPaths, { isCached: true, dataKey: `goodsSales/${store.id}` }).data;
  const levels = useCollection(queryStockLevels({ storeId: store.id }), { isCached: true }).data;

  // The first ranking is kept, so that a sale on another device does not reorder the tiles on screen.
  const [rankedSales, setRankedSales] = useState(sales);
  if (sales && !rankedSales) setRankedSales(sales);
  const popularGoods = useMemo(() => listPopularGoods(goods, rankedSales ?? NO_ITEMS), [goods, rankedSales]);
  const stockQuantities = useMemo(
    () => (levels ? mapWarehouseQuantities(levels, store.salesWarehouseId) : null),
    [levels, store.salesWarehouseId],
  );
  return { resource, goods, categories, popularGoods, stockQuantities };
}

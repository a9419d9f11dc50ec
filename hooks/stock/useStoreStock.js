import { queryStockLevels } from '../../domain/queries/stock.js';
import { combineResources, mapResource } from '../../lib/resourceState';
import { useStaff } from '../../providers/StaffContext';
import { useCollection } from '../useSubscription';
import { useCatalog } from './useCatalog';
import { useWarehouses } from './useWarehouses';

/**
 * A cached resource of `{ store, goods, categories, levels, warehouses, storeWarehouses }` for `storeId`, or for the
 * selected store. Inactive goods and categories are included; `storeWarehouses` are the store's active ones.
 */
export function useStoreStock(storeId) {
  const { store: selectedStore, stores } = useStaff();
  const store = stores.find(({ id }) => id === storeId) ?? selectedStore;
  const resource = combineResources({
    catalog: useCatalog({ includeInactive: true }),
    levels: useCollection(queryStockLevels({ storeId: store.id }), { isCached: true }),
    warehouses: useWarehouses(),
  });
  return mapResource(resource, ({ catalog, levels, warehouses }) => ({
    store,
    ...catalog,
    levels,
    warehouses,
    storeWarehouses: warehouses.filter((warehouse) => warehouse.storeId === store.id && warehouse.active),
  }));
}

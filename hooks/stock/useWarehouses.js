import { useTranslation } from 'react-i18next';
import { queryWarehouses } from '../../domain/queries/stock.js';
import { mapResource } from '../../lib/resourceState';
import { useStaff } from '../../providers/StaffContext';
import { useCollection } from '../useSubscription';

/** A cached resource of the chain's warehouses, each with `isSales`, `label` and `store`; sales warehouses first. */
export function useWarehouses() {
  const { t } = useTranslation();
  const { chainStores } = useStaff();
  return mapResource(useCollection(queryWarehouses(), { isCached: true }), (warehouses) =>
    warehouses
      .map((warehouse) => ({
        ...warehouse,
        isSales: warehouse.name === null,
        label: warehouse.name ?? t('stock.salesWarehouse'),
        store: chainStores.find(({ id }) => id === warehouse.storeId),
      }))
      .filter((warehouse) => warehouse.store)
      .sort((left, right) => right.isSales - left.isSales || left.label.localeCompare(right.label)),
  );
}

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ALL_STORES } from '../../lib/reports/reportRoutes';
import { useStaff } from '../../providers/StaffContext';

/**
 * `{ storeId, stores, name }` for `requestedStoreId`, a store id or ALL_STORES; without a valid one, for the store
 * switcher's choice. All stores include the deactivated ones, whose history still counts.
 */
export function useStoreScope(requestedStoreId) {
  const { t } = useTranslation();
  const { user, store, stores, chainStores, isAllStoresSelected } = useStaff();
  return useMemo(() => {
    const requestedStore = (user.allStores ? chainStores : stores).find(({ id }) => id === requestedStoreId);
    const isAllStores = user.allStores && !requestedStore && (requestedStoreId === ALL_STORES || isAllStoresSelected);
    if (isAllStores) return { storeId: ALL_STORES, stores: chainStores, name: t('shell.allStores') };
    const scopeStore = requestedStore ?? store;
    return { storeId: scopeStore.id, stores: [scopeStore], name: scopeStore.name };
  }, [requestedStoreId, user, store, stores, chainStores, isAllStoresSelected, t]);
}

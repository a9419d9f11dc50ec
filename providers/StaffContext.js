import { createContext, use } from 'react';

export const StaffContext = createContext(null);

/**
 * Inside the protected routes: `{ chain, user, store, stores, chainStores, isAllStoresSelected, can, selectStore,
 * selectAllStores }`. `stores` are the active stores that the user may enter; `chainStores` is every store.
 */
export function useStaff() {
  return use(StaffContext);
}

import { useStaff } from '../providers/StaffContext';

/** The store that a record belongs to, which need not be the selected one or share its time zone. */
export function useChainStore(storeId) {
  return useStaff().chainStores.find(({ id }) => id === storeId);
}

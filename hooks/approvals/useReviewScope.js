import { useStaff } from '../../providers/StaffContext';

// A Firestore query takes 30 alternatives, and the history multiplies the stores by two statuses.
const MAX_QUERIED_STORES = 15;

/** The `storeIds` filter for the requests that the user reviews; undefined means every store. */
export function useReviewScope() {
  const { user, store } = useStaff();
  if (user.allStores) return undefined;
  return user.storeIds.length <= MAX_QUERIED_STORES ? user.storeIds : [store.id];
}

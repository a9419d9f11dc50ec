import { useMembership } from '../../providers/MembershipContext';
import { useFormat } from '../useFormat';

/** `getStore(storeId)`, and `formatStart(startAt, storeId)`, which gives the day and time on that store's clock. */
export function useStoreTimeFormat() {
  const { formatInstantDate, formatTime } = useFormat();
  const { stores } = useMembership();
  const getStore = (storeId) => stores.find(({ id }) => id === storeId);

  function formatStart(startAt, storeId) {
    const { timezone } = getStore(storeId);
    return `${formatInstantDate(startAt, 'medium', timezone)} ${formatTime(startAt, timezone)}`;
  }

  return { getStore, formatStart };
}

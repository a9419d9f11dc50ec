import { useEffect } from 'react';
import { useRuntime } from '../../providers/AccountProvider';
import { useServerQuery } from '../useServerQuery';

// Holds `{ chainId, membership }` of the card that the account last had open, or null data once that is unlinked.
const SNAPSHOT_KEY = 'membership';

/** The chain whose card the signed-in account last had open on this device, or null. */
export function useLastHallId() {
  return useRuntime().snapshotCache.get(SNAPSHOT_KEY)?.data?.chainId ?? null;
}

/** `getMembership` as a resource. The last card is kept on the device, so that its code also shows offline. */
export function useCachedMembership(chainId) {
  const { snapshotCache } = useRuntime();
  const resource = useServerQuery('getMembership', { chainId });
  const { data: membership, updatedAt } = resource;
  const isLastHall = useLastHallId() === chainId;

  useEffect(() => {
    if (!membership || !(membership.member || isLastHall)) return;
    snapshotCache
      .set(SNAPSHOT_KEY, { data: membership.member && { chainId, membership }, updatedAt })
      .catch((error) => console.warn('membership was not cached', error));
  }, [snapshotCache, chainId, membership, updatedAt, isLastHall]);

  if (membership || !isLastHall) return resource;
  const snapshot = snapshotCache.get(SNAPSHOT_KEY);
  return { ...resource, data: snapshot.data.membership, updatedAt: snapshot.updatedAt, isStale: true };
}

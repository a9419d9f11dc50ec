import { useMemo } from 'react';
import { queryPackages } from '../../domain/queries/vouchers.js';
import { mapResource } from '../../lib/resourceState';
import { useCollection } from '../useSubscription';

/** The timed packages on sale, shortest first, as a cached resource. */
export function usePackages() {
  const resource = useCollection(queryPackages(), { isCached: true });
  return useMemo(() => mapResource(resource, (packages) => packages.filter(({ active }) => active)), [resource]);
}

import { useMemo } from 'react';
import { queryDeals } from '../../domain/queries/vouchers.js';
import { mapResource } from '../../lib/resourceState';
import { useCollection } from '../useSubscription';

/** The saved deals that are on sale, as a resource. */
export function useDeals() {
  const resource = useCollection(queryDeals());
  return useMemo(() => mapResource(resource, (deals) => deals.filter(({ active }) => active)), [resource]);
}

import { queryTiers } from '../../domain/queries/members.js';
import { useCollection } from '../useSubscription';

export function useTiers() {
  return useCollection(queryTiers(), { isCached: true });
}

import { compareAmounts } from '../../domain/money.js';
import { queryTopupOffers } from '../../domain/queries/promotions.js';
import { mapResource } from '../../lib/resourceState';
import { useCollection } from '../useSubscription';

/** Every top-up offer, smallest first. */
export function useTopupOffers() {
  return mapResource(useCollection(queryTopupOffers(), { isCached: true }), (offers) =>
    [...offers].sort((left, right) => compareAmounts(left.amount, right.amount)),
  );
}

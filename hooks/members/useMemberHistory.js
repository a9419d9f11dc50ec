import { queryMemberCardChanges } from '../../domain/queries/members.js';
import { queryCoupons, queryOpenCoupons } from '../../domain/queries/promotions.js';
import { useToday } from '../useNow';
import { usePagedServerQuery } from '../useServerQuery';
import { useCollection, usePagedCollection } from '../useSubscription';

/** Loads only the list named `listName`: 'cardChanges', 'visits' or 'coupons'. */
export function useMemberHistory(memberId, listName) {
  const resources = {
    cardChanges: usePagedCollection(listName === 'cardChanges' ? queryMemberCardChanges({ memberId }) : null),
    visits: usePagedServerQuery('listMemberVisits', listName === 'visits' ? { memberId } : null),
    coupons: usePagedCollection(listName === 'coupons' ? queryCoupons({ memberId }) : null),
  };
  const openCoupons = useCollection(queryOpenCoupons({ memberId, date: useToday() }));
  return { resource: resources[listName], openCouponCount: openCoupons.data?.length ?? 0 };
}

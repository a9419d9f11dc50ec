import { canReviewRequest } from '../../domain/approvals/review.js';
import { queryRequests } from '../../domain/queries/core.js';
import { useStaff } from '../../providers/StaffContext';
import { useCollection } from '../useSubscription';
import { useReviewScope } from './useReviewScope';

const MAX_COUNTED_REQUESTS = 99;

/** How many requests wait for this user's review. */
export function usePendingRequestCount() {
  const { user, can } = useStaff();
  const spec = { ...queryRequests({ storeIds: useReviewScope(), statuses: ['pending'] }), limit: MAX_COUNTED_REQUESTS };
  const { data: requests = [] } = useCollection(can('approve') ? spec : null);
  return requests.filter((request) => canReviewRequest(user, request)).length;
}

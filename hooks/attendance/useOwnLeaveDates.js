import { listSharedDates } from '../../domain/attendance/requestRules.js';
import { queryLeaveRequests } from '../../domain/queries/attendance.js';
import { getMonthRange } from '../../domain/time.js';
import { useStaff } from '../../providers/StaffContext';
import { useCollection } from '../useSubscription';

/** The dates of `month` on which the signed-in user has approved leave; empty until they have loaded. */
export function useOwnLeaveDates(month) {
  const { user } = useStaff();
  const range = getMonthRange(month);
  const { data: requests = [] } = useCollection(
    queryLeaveRequests({ userId: user.id, statuses: ['approved'], startDate: range.startDate }),
  );
  return requests.flatMap((request) => listSharedDates(request.payload, range));
}

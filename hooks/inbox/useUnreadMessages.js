import { queryInbox } from '../../domain/queries/core.js';
import { useStaff } from '../../providers/StaffContext';
import { useCollection } from '../useSubscription';

const MAX_COUNTED_MESSAGES = 100;

export function useUnreadMessages() {
  const { user } = useStaff();
  return useCollection({ ...queryInbox({ userId: user.id, readAt: null }), limit: MAX_COUNTED_MESSAGES }).data ?? [];
}

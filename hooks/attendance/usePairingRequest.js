import { canPairPunches } from '../../domain/attendance/shifts.js';
import { hasStore } from '../../domain/permissions.js';
import { queryRequests } from '../../domain/queries/core.js';
import { useStaff } from '../../providers/StaffContext';
import { useCollection } from '../useSubscription';

/** The pending correction that would complete the unpaired `punch` of `userId`, if the signed-in user may read one. */
export function usePairingRequest({ userId, storeId, punch }) {
  const { user, can } = useStaff();
  const isReadable = userId === user.id || (can('approve') && hasStore(user, storeId));
  const { data: requests = [] } = useCollection(
    isReadable ? queryRequests({ storeIds: [storeId], userId, kind: 'correction', statuses: ['pending'] }) : null,
  );
  return requests.find(({ payload }) => canPairPunches(punch, payload) || canPairPunches(payload, punch)) ?? null;
}

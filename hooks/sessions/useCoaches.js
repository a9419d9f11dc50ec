import { queryActiveCoaches, queryCoachAssignments } from '../../domain/queries/sessions.js';
import { listActiveCoachIds } from '../../domain/sessions/session.js';
import { useStaff } from '../../providers/StaffContext';
import { useCollection } from '../useSubscription';
import { useStoreSessions } from './useStoreSessions';

/** The selected store's coaches as `{ id, name, rateCentsPerHour, isBusy }`, by name. */
export function useCoaches() {
  const { store } = useStaff();
  const coaches = useCollection(queryActiveCoaches({ storeId: store.id }), { isCached: true }).data ?? [];
  const assignments = useCollection(queryCoachAssignments(), { isCached: true }).data ?? [];
  const sessions = useStoreSessions(store.id).data ?? [];
  // For this store the sessions are used, because they include queued starts and stops.
  const busyCoachIds = [
    ...sessions.flatMap(listActiveCoachIds),
    ...assignments.filter(({ storeId }) => storeId !== store.id).map(({ id }) => id),
  ];
  return coaches
    .map(({ id, name, rateCentsPerHour }) => ({ id, name, rateCentsPerHour, isBusy: busyCoachIds.includes(id) }))
    .sort((left, right) => left.name.localeCompare(right.name));
}

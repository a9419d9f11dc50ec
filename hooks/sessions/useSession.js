import { useSelector } from 'react-redux';
import { useStaff } from '../../providers/StaffContext';
import { selectPendingCommands } from '../../state/queueSlice';
import { useIsOnline } from '../useIsOnline';
import { useStoreSessions } from './useStoreSessions';

/**
 * One unsettled session of the selected store as a resource, with queued commands applied; `data` is null once it is
 * settled or gone. `isSynced` is true when the server has received all of its commands.
 */
export function useSession(sessionId) {
  const { store } = useStaff();
  const resource = useStoreSessions(store.id);
  const isOnline = useIsOnline();
  const isSynced = useSelector(
    (state) => !selectPendingCommands(state).some(({ input }) => input.sessionId === sessionId),
  );
  const session = resource.data?.find(({ id }) => id === sessionId);
  // A cached list may predate the session, so while online only the server's list shows that it is gone.
  const isGone = resource.data !== undefined && !(resource.isStale && isOnline);
  return { ...resource, data: session ?? (isGone ? null : undefined), isSynced };
}

import { useEffect, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { queryUnsettledSessions } from '../../domain/queries/core.js';
import { mapResource } from '../../lib/resourceState';
import { listRedundantCommands, projectSessions, SNAPSHOT_LAG_MS } from '../../lib/sync/projectSessions';
import { discardCommands } from '../../lib/sync/rejectedCommands';
import { useRuntime } from '../../providers/AccountProvider';
import { useServices } from '../../providers/ServicesProvider';
import { selectProjectedCommands } from '../../state/queueSlice';
import { useCollection } from '../useSubscription';

function useCommandPruning({ data: sessions, isStale }, commands) {
  const { commandLog } = useRuntime();
  const { clock } = useServices();
  useEffect(() => {
    if (isStale || commands.length === 0) return undefined;
    const pruneCommands = () => discardCommands(commandLog, listRedundantCommands(sessions, commands, clock.getTime()));
    pruneCommands();
    const timer = setInterval(pruneCommands, SNAPSHOT_LAG_MS);
    return () => clearInterval(timer);
  }, [sessions, isStale, commands, commandLog, clock]);
}

/** The store's open and held sessions as a cached resource, with this device's queued commands applied. */
export function useStoreSessions(storeId) {
  const snapshot = useCollection(queryUnsettledSessions({ storeId }), { isCached: true });
  const queuedCommands = useSelector(selectProjectedCommands);
  const commands = useMemo(
    () => queuedCommands.filter(({ input }) => input.storeId === storeId),
    [queuedCommands, storeId],
  );
  useCommandPruning(snapshot, commands);
  return useMemo(() => mapResource(snapshot, (sessions) => projectSessions(sessions, commands)), [snapshot, commands]);
}

import { useMemo } from 'react';
import { createSessionCommands } from '../../lib/sessions/createSessionCommands';
import { useRuntime } from '../../providers/AccountProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useStaff } from '../../providers/StaffContext';

/** The queued commands of the selected store; `createSessionCommands` lists them. */
export function useSessionCommands() {
  const { commandQueue, serverClock } = useRuntime();
  const { generateId } = useServices();
  const { store, user } = useStaff();
  return useMemo(
    () => createSessionCommands({ commandQueue, serverClock, generateId, store, user }),
    [commandQueue, serverClock, generateId, store, user],
  );
}

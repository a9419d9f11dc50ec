import { useCommand } from '../useCommand';

/** Returns `runCommand(fields)` for a command on `session` that needs a connection. */
export function useBillCommand(commandName, session) {
  const runCommand = useCommand(commandName);
  return (fields) => runCommand({ storeId: session.storeId, sessionId: session.id, ...fields });
}

import { useEffect, useState } from 'react';
import { serializeError } from '../../lib/api/errors';
import { IMPORT_TIMEOUT_MS } from '../../lib/imports/importDisplay';
import { useRuntime } from '../../providers/AccountProvider';
import { useServices } from '../../providers/ServicesProvider';
import { invalidateServerQueries } from '../../state/serverQueries';
import { useIsOnline } from '../useIsOnline';

/**
 * Imports batch after batch while the import is running, the screen is open and the device is online. Returns the
 * `error` that stopped it, if any, and `resume`.
 */
export function useImportRunner({ id: importId, storeId, status }) {
  const { api, reduxStore } = useRuntime();
  const { generateId } = useServices();
  const isOnline = useIsOnline();
  const [error, setError] = useState(null);
  const shouldRun = status === 'running' && isOnline && !error;

  useEffect(() => {
    if (!shouldRun) return undefined;
    let isStopped = false;
    async function importBatches() {
      while (!isStopped) {
        const command = { commandName: 'importNextBatch', requestId: generateId(), input: { storeId, importId } };
        const { isDone } = await api.executeCommand(command, { timeoutMs: IMPORT_TIMEOUT_MS });
        if (isDone) break;
      }
      reduxStore.dispatch(invalidateServerQueries());
    }
    importBatches().catch((thrownError) => isStopped || setError(serializeError(thrownError)));
    return () => {
      isStopped = true;
    };
  }, [shouldRun, api, reduxStore, generateId, storeId, importId]);

  return { error, resume: () => setError(null) };
}

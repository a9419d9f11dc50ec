import { useEffect, useState } from 'react';
import { serializeError } from '../../lib/api/errors';
import { IMPORT_TIMEOUT_MS } from '../../lib/imports/importDisplay';
import { useRuntime } from '../../providers/AccountProvider';
import { useServices } from '../../providers/ServicesProvider';
import { invalidateServerQueries } from '../../state/serverQueries';
import { useIsOnline } from '../useIsOnline';

/**
 * Imports batch after batch while the import is running and not paused, the screen is open and the device is online.
 * A failure pauses it and sets `error`.
 */
export function useImportRunner({ id: importId, storeId, status }, { startsPaused }) {
  const { api, reduxStore } = useRuntime();
  const { generateId } = useServices();
  const isOnline = useIsOnline();
  const [error, setError] = useState(null);
  const [isPausedByUser, setIsPausedByUser] = useState(startsPaused);
  const isPaused = isPausedByUser || error !== null;
  const shouldRun = status === 'running' && isOnline && !isPaused;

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

  function resumeImport() {
    setError(null);
    setIsPausedByUser(false);
  }

  return { error, isPaused, pauseImport: () => setIsPausedByUser(true), resumeImport };
}

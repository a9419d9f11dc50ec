import { fromByteArray } from 'base64-js';
import { useEffect, useRef, useState } from 'react';
import { DomainError } from '../../domain/errors.js';
import { buildExportArchive } from '../../lib/audit/buildExportArchive';
import { useRuntime } from '../../providers/AccountProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useCommand } from '../useCommand';
import { useToday } from '../useNow';

const PAGE_TIMEOUT_MS = 60_000;
const IDLE_STATE = { status: 'idle', fraction: 0, recordCount: 0, error: null };

/** `status` is 'idle', 'running', 'done' or 'failed'. Leaving the screen stops the export. */
export function useDataExport() {
  const { api } = useRuntime();
  const { documentService } = useServices();
  const today = useToday();
  const startDataExport = useCommand('startDataExport');
  const [state, setState] = useState(IDLE_STATE);
  const isMountedRef = useRef(false);
  const updateState = (changes) => setState((previous) => ({ ...previous, ...changes }));

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function loadPage(input) {
    if (!isMountedRef.current) throw new DomainError('CONNECTION_NEEDED', 'the export screen was closed');
    return api.executeQuery('getExportPage', input, { timeoutMs: PAGE_TIMEOUT_MS });
  }

  async function runExport() {
    setState({ ...IDLE_STATE, status: 'running' });
    try {
      const bytes = await buildExportArchive({ ...(await startDataExport({})), loadPage, onProgress: updateState });
      await documentService.saveFile({
        fileName: `baize-${today}.zip`,
        mimeType: 'application/zip',
        base64: fromByteArray(bytes),
      });
      updateState({ status: 'done' });
    } catch (error) {
      updateState({ status: 'failed', error });
    }
  }

  return { ...state, runExport };
}

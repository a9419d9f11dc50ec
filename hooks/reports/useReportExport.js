import { useTranslation } from 'react-i18next';
import { DomainError } from '../../domain/errors.js';
import { listExportLabelKeys } from '../../domain/reports/reportLabels.js';
import { useRuntime } from '../../providers/AccountProvider';
import { useServices } from '../../providers/ServicesProvider';

const EXPORT_TIMEOUT_MS = 120_000;

/** Returns `exportReport(input)`, which has the server build the spreadsheet and hands it to the share sheet. */
export function useReportExport() {
  const { t } = useTranslation();
  const { documentService } = useServices();
  const runtime = useRuntime();

  return async function exportReport(input) {
    if (!runtime.isOnline()) throw new DomainError('CONNECTION_NEEDED', 'exportReport needs a connection');
    const labels = Object.fromEntries(listExportLabelKeys(input.type).map((key) => [key, t(key)]));
    const sheetNames = { summary: t('reports.sections.summary'), details: t('reports.sections.details') };
    const file = await runtime.api.executeQuery(
      'exportReport',
      { ...input, labels, sheetNames },
      { timeoutMs: EXPORT_TIMEOUT_MS },
    );
    await documentService.saveFile(file);
  };
}

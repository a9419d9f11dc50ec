import { MAX_EXPORT_ROW_COUNT } from '../../domain/reports/reportTypes.js';
import { exportReportSchema, reportRowsSchema, reportSchema } from '../../domain/reports/schemas.js';
import { buildWorkbook } from './buildWorkbook.js';
import { loadReport } from './loadReport.js';
import { loadAllReportRows, loadReportRows } from './loadReportRows.js';
import { loadStoreRanges } from './loadStoreRanges.js';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

async function loadExportFile(context, selection) {
  const { type, storeRanges } = selection;
  const [report, rows] = await Promise.all([
    loadReport(context, selection),
    loadAllReportRows(context, selection, MAX_EXPORT_ROW_COUNT),
  ]);
  const storeNames = storeRanges.map(({ store }) => store.name);
  const workbook = await buildWorkbook({ ...selection, report, rows, storeNames });
  return {
    fileName: `baize-${type}-${report.range.startDate}-${report.range.endDate}.xlsx`,
    mimeType: XLSX_MIME_TYPE,
    base64: workbook.toString('base64'),
  };
}

function defineReportQuery(schema, loadResult) {
  return {
    access: 'report.view',
    schema,
    handler: async (context, input) =>
      loadResult(context, { ...input, storeRanges: await loadStoreRanges(context, input) }),
  };
}

export const queries = {
  getReport: defineReportQuery(reportSchema, loadReport),
  listReportRows: defineReportQuery(reportRowsSchema, loadReportRows),
  exportReport: defineReportQuery(exportReportSchema, loadExportFile),
};

import { getExportPage, startDataExport } from './dataExport.js';
import { listAuditEntries } from './listAuditEntries.js';

export const commands = { startDataExport };
export const queries = { listAuditEntries, getExportPage };

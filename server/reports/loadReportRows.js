import { getArchiveCutoffDate } from '../../domain/archive/archiveCutoff.js';
import { DomainError } from '../../domain/errors.js';
import { queryReportCardChanges, queryReportEntries } from '../../domain/queries/reports.js';
import { mergeEntryPage } from '../../domain/reports/entryOrder.js';
import { toReportRow } from '../../domain/reports/reportRows.js';
import { REPORTS } from '../../domain/reports/reportTypes.js';
import { normalizeSearchTerm } from '../../domain/searchTerm.js';
import { listArchivedEntries } from '../archive/listArchivedEntries.js';

const PAGE_SIZE = 30;
const EXPORT_PAGE_SIZE = 1000;

async function listStoreRecords(documents, { store, today, range }, { ledgerFlag, searchTerm }, paging) {
  const filters = { storeId: store.id, ...range, searchTerm };
  if (!ledgerFlag) return (await documents.listPage(queryReportCardChanges(filters), paging)).items;

  const entryFilters = { ...filters, [ledgerFlag]: true };
  const livePage = await documents.listPage(queryReportEntries(entryFilters), paging);
  const cutoffDate = getArchiveCutoffDate(today);
  const isPageNewerThanArchive = livePage.nextCursor && livePage.items.at(-1).businessDate >= cutoffDate;
  if (range.startDate >= cutoffDate || isPageNewerThanArchive) return livePage.items;
  // The archive is read second, so an entry that moves between the two reads is found twice rather than never.
  const archivedPage = await listArchivedEntries(documents, entryFilters, paging);
  return [...livePage.items, ...archivedPage.items];
}

/** One page of a report's rows, `{ items, nextCursor }`, newest first across its stores and the archive. */
export async function loadReportRows({ documents }, { type, storeRanges, searchText, cursor, pageSize = PAGE_SIZE }) {
  const search = { ledgerFlag: REPORTS[type].ledgerFlag, searchTerm: normalizeSearchTerm(searchText) || undefined };
  const rowLists = await Promise.all(
    storeRanges.map(async (storeRange) => {
      const records = await listStoreRecords(documents, storeRange, search, { cursor, pageSize });
      return records.map((record) => toReportRow(record, { type, store: storeRange.store }));
    }),
  );
  return mergeEntryPage(rowLists, pageSize);
}

/** Every row of a report, or REPORT_TOO_LARGE once there are more than `maxRowCount`. */
export async function loadAllReportRows(context, selection, maxRowCount) {
  const rows = [];
  let cursor = null;
  do {
    const page = await loadReportRows(context, { ...selection, cursor, pageSize: EXPORT_PAGE_SIZE });
    rows.push(...page.items);
    if (rows.length > maxRowCount) {
      throw new DomainError('REPORT_TOO_LARGE', `report has more than ${maxRowCount} rows`, { limit: maxRowCount });
    }
    cursor = page.nextCursor;
  } while (cursor);
  return rows;
}

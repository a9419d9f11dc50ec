import { getArchiveCutoffDate } from '../../domain/archive/archiveCutoff.js';
import { DomainError } from '../../domain/errors.js';
import { groupBy } from '../../domain/groupBy.js';
import { MAX_STORES_PER_QUERY, queryReportCardChanges, queryReportEntries } from '../../domain/queries/reports.js';
import { mergeEntryPage } from '../../domain/reports/entryOrder.js';
import { toReportRow } from '../../domain/reports/reportRows.js';
import { REPORTS } from '../../domain/reports/reportTypes.js';
import { normalizeSearchTerm } from '../../domain/searchTerm.js';
import { splitIntoChunks } from '../../domain/splitIntoChunks.js';
import { listArchivedEntries } from '../archive/listArchivedEntries.js';

const PAGE_SIZE = 30;
const EXPORT_PAGE_SIZE = 1000;

/** `[{ storeIds, today, range }]`. Stores on the same business date have the same range, so one query serves them. */
function groupStores(storeRanges) {
  return [...groupBy(storeRanges, 'today').values()]
    .flatMap((sameDateRanges) => splitIntoChunks(sameDateRanges, MAX_STORES_PER_QUERY))
    .map((chunk) => ({ storeIds: chunk.map(({ store }) => store.id), today: chunk[0].today, range: chunk[0].range }));
}

async function listGroupRecords(documents, { storeIds, today, range }, { ledgerFlag, searchTerm }, paging) {
  const filters = { ...range, searchTerm };
  if (!ledgerFlag) return (await documents.listPage(queryReportCardChanges({ ...filters, storeIds }), paging)).items;

  const entryFilters = { ...filters, [ledgerFlag]: true };
  const livePage = await documents.listPage(queryReportEntries({ ...entryFilters, storeIds }), paging);
  const cutoffDate = getArchiveCutoffDate(today);
  const isPageNewerThanArchive = livePage.nextCursor && livePage.items.at(-1).businessDate >= cutoffDate;
  if (range.startDate >= cutoffDate || isPageNewerThanArchive) return livePage.items;
  // The archive is read second, so an entry that moves between the two reads is found twice rather than never.
  const archivedPages = await Promise.all(
    storeIds.map((storeId) => listArchivedEntries(documents, { ...entryFilters, storeId }, paging)),
  );
  return [livePage, ...archivedPages].flatMap(({ items }) => items);
}

/** One page of a report's rows, `{ items, nextCursor }`, newest first across its stores and the archive. */
export async function loadReportRows({ documents }, { type, storeRanges, searchText, cursor, pageSize = PAGE_SIZE }) {
  const search = { ledgerFlag: REPORTS[type].ledgerFlag, searchTerm: normalizeSearchTerm(searchText) || undefined };
  const storesById = new Map(storeRanges.map(({ store }) => [store.id, store]));
  const recordLists = await Promise.all(
    groupStores(storeRanges).map((group) => listGroupRecords(documents, group, search, { cursor, pageSize })),
  );
  const { items, nextCursor } = mergeEntryPage(recordLists, pageSize);
  return {
    items: items.map((record) => toReportRow(record, { type, store: storesById.get(record.storeId) })),
    nextCursor,
  };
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

import { REPORT_FLAGS } from '../../domain/ledger/reportFlags.js';
import { queryLedgerChunks } from '../../domain/queries/archive.js';
import { compareCursors, mergeEntryPage, toEntryCursor } from '../../domain/reports/entryOrder.js';
import { parseChunkRecords } from './archiveChunks.js';

const CHUNKS_PER_READ = 10;

function isMatch(entry, filters, cursor) {
  return (
    REPORT_FLAGS.every((flag) => !filters[flag] || entry[flag]) &&
    (!filters.searchTerm || entry.searchTerms.includes(filters.searchTerm)) &&
    (!filters.memberId || entry.memberId === filters.memberId) &&
    (!cursor || compareCursors(cursor, toEntryCursor(entry)) < 0)
  );
}

/** One page of archived ledger entries, newest first. `filters` are those of `queryLedgerChunks`. */
export async function listArchivedEntries(documents, filters, { cursor, pageSize }) {
  const isCursorInRange = cursor && !(filters.endDate < cursor[0]);
  const spec = queryLedgerChunks(isCursorInRange ? { ...filters, endDate: cursor[0] } : filters);
  const entries = [];
  let chunkCursor = null;
  let completeEntryCount = 0;
  do {
    const page = await documents.listPage(spec, { cursor: chunkCursor, pageSize: CHUNKS_PER_READ });
    const matches = page.items.flatMap(parseChunkRecords).filter((entry) => isMatch(entry, filters, cursor));
    entries.push(...matches.map((entry) => ({ ...entry, isArchived: true })));
    chunkCursor = page.nextCursor;
    // The chunks of one date are in no order, so the last date read may have newer entries still to come.
    const lastDate = page.items.at(-1)?.businessDate;
    completeEntryCount = entries.filter((entry) => entry.businessDate > lastDate).length;
  } while (chunkCursor && completeEntryCount < pageSize);
  return mergeEntryPage([entries], pageSize);
}

import { countMatchedColumns } from './matchColumns.js';

/** Titles and notes may stand above the header, in this many rows that are not blank. */
export const HEADER_SEARCH_ROW_COUNT = 30;

const TOTAL_LABEL = /^(?:(?:grand |sub)?total|合计|总计|小计)\s*[:：]?$/i;

function findBest(items, getScore) {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

/** Recognised titles count first. Among rows with none, the fullest is taken for the header. */
function scoreHeaderRow(kind, { cells }) {
  const filledCount = cells.filter(Boolean).length;
  const matchedCount = countMatchedColumns({ kind, headers: cells });
  return matchedCount > 0 ? matchedCount : filledCount / (filledCount + 1);
}

function findHeaderRow(kind, rows) {
  return findBest(rows.slice(0, HEADER_SEARCH_ROW_COUNT), (row) => scoreHeaderRow(kind, row));
}

/** Recognised titles count first. Without any, the share of rows that have several cells decides. */
function scoreSheet(kind, { rows }) {
  if (rows.length === 0) return 0;
  const matchedCount = countMatchedColumns({ kind, headers: findHeaderRow(kind, rows).cells });
  const tabularRowCount = rows.filter(({ cells }) => cells.filter(Boolean).length > 1).length;
  return matchedCount > 0 ? matchedCount : tabularRowCount / (rows.length + 1);
}

/** Of several `{ rows }`, such as the sheets of a workbook, the one that is most likely a table of `kind`. */
export function findBestSheet(kind, sheets) {
  return findBest(sheets, (sheet) => scoreSheet(kind, sheet));
}

/** Divides `rows`, each `{ rowNumber, cells }` and not blank, into `headers` and the data `rows` below them. */
export function findTable(kind, rows) {
  if (rows.length === 0) return { headers: [], rows: [] };
  const headerRow = findHeaderRow(kind, rows);
  return {
    headers: headerRow.cells,
    rows: rows.filter(
      ({ rowNumber, cells }) => rowNumber > headerRow.rowNumber && !TOTAL_LABEL.test(cells.find(Boolean)),
    ),
  };
}

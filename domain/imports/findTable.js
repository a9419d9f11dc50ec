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

/** Of several `{ rows }`, such as the sheets of a workbook, the one with the best header for `kind`. */
export function findBestSheet(kind, sheets) {
  return findBest(sheets, ({ rows }) => (rows.length > 0 ? scoreHeaderRow(kind, findHeaderRow(kind, rows)) : 0));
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

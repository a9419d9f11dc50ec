import { CsvError, parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { DomainError } from '../../../domain/errors.js';
import { findBestSheet, HEADER_SEARCH_ROW_COUNT } from '../../../domain/imports/findTable.js';
import { MAX_ROW_COUNT } from '../../../domain/imports/importKinds.js';
import { createTooManyRowsError, createUnreadableError } from './fileErrors.js';
import { toRow } from './toRow.js';

const DELIMITERS = [',', ';', '\t', '|', '，'];
const CSV_OPTIONS = { relax_column_count: true, relax_quotes: true, record_delimiter: ['\r\n', '\n', '\r'] };
const HEADER_SEARCH_CHARACTER_COUNT = 64 * 1024;
// Blank rows included.
const MAX_RECORD_COUNT = 4 * MAX_ROW_COUNT;

function decodeText(bytes, encoding) {
  if (!iconv.encodingExists(encoding)) throw createUnreadableError(`encoding ${encoding}`);
  const text = iconv.decode(bytes, encoding);
  if (text.includes('\0')) throw createUnreadableError('binary content');
  return text;
}

/** The delimiter under which the start of the text has the best header. */
function findDelimiter(kind, text) {
  const sample = text.slice(0, HEADER_SEARCH_CHARACTER_COUNT);
  const candidates = DELIMITERS.map((delimiter) => {
    const records = parse(sample, { ...CSV_OPTIONS, delimiter, skip_records_with_error: true });
    return { delimiter, rows: records.map((cells, index) => toRow(cells, index + 1)).filter(Boolean) };
  });
  return findBestSheet(kind, candidates).delimiter;
}

/** The rows of delimited text that are not blank. Reading stops as soon as there are too many. */
export function readCsvRows(kind, bytes, encoding) {
  const text = decodeText(bytes, encoding);
  const rows = [];
  let rowNumber = 0;

  function collectRecord(cells) {
    rowNumber += 1;
    const row = toRow(cells, rowNumber);
    if (row) rows.push(row);
    if (rows.length > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT || rowNumber > MAX_RECORD_COUNT) {
      throw createTooManyRowsError();
    }
  }

  try {
    parse(text, { ...CSV_OPTIONS, delimiter: findDelimiter(kind, text), ltrim: true, on_record: collectRecord });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new DomainError('IMPORT_QUOTE_NOT_CLOSED', error.message, { rowNumber: rowNumber + 1 });
  }
  return rows;
}

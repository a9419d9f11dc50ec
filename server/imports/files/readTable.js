import { DomainError } from '../../../domain/errors.js';
import { findTable } from '../../../domain/imports/findTable.js';
import { assertFileSize, MAX_ROW_COUNT } from '../../../domain/imports/importKinds.js';
import { createTooManyRowsError } from './fileErrors.js';
import { readCsvRows } from './readCsvRows.js';
import { readWorkbookRows } from './readWorkbookRows.js';

const ZIP_SIGNATURE = '504b0304';
// The container of .xls files, and of xlsx files with a password.
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

function readRows(kind, bytes) {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw new DomainError('IMPORT_FILE_IS_XLS', 'file is an .xls workbook or is encrypted');
  }
  return signature === ZIP_SIGNATURE ? readWorkbookRows(kind, bytes) : readCsvRows(kind, bytes);
}

/** Reads a CSV or xlsx file, whatever its name says, as `{ headers, rows }`. A row is `{ rowNumber, cells }`. */
export async function readTable(kind, bytes) {
  assertFileSize(bytes.length);
  const table = findTable(kind, bytes.length > 0 ? await readRows(kind, bytes) : []);
  if (table.rows.length === 0) throw new DomainError('IMPORT_FILE_EMPTY', 'file has no row below its header');
  if (table.rows.length > MAX_ROW_COUNT) throw createTooManyRowsError();
  return table;
}

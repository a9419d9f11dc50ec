import chardet from 'chardet';
import { DomainError } from '../../../domain/errors.js';
import { findTable } from '../../../domain/imports/findTable.js';
import { assertFileSize, MAX_ROW_COUNT } from '../../../domain/imports/importKinds.js';
import { createTooManyRowsError } from './fileErrors.js';
import { readCsvRows } from './readCsvRows.js';
import { readWorkbookRows } from './readWorkbookRows.js';

const ZIP_SIGNATURE = '504b0304';
// The container of .xls files, and of xlsx files with a password.
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

async function readRows(kind, bytes, givenEncoding) {
  if (bytes.length === 0) return { rows: [], encoding: null };
  const signature = bytes.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw new DomainError('IMPORT_FILE_IS_XLS', 'file is an .xls workbook or is encrypted');
  }
  if (signature === ZIP_SIGNATURE) return { rows: await readWorkbookRows(kind, bytes), encoding: null };
  const encoding = givenEncoding ?? chardet.detect(bytes);
  return { rows: readCsvRows(kind, bytes, encoding), encoding };
}

/**
 * Reads a CSV or xlsx file, whatever its name says, as `{ headers, rows, encoding }`. A row is `{ rowNumber, cells }`.
 * `encoding` is null for a workbook; for CSV it is `givenEncoding`, or else the detected one.
 */
export async function readTable(kind, bytes, givenEncoding) {
  assertFileSize(bytes.length);
  const { rows, encoding } = await readRows(kind, bytes, givenEncoding);
  const table = findTable(kind, rows);
  if (table.rows.length === 0) throw new DomainError('IMPORT_FILE_EMPTY', 'file has no row below its header');
  if (table.rows.length > MAX_ROW_COUNT) throw createTooManyRowsError();
  return { ...table, encoding };
}

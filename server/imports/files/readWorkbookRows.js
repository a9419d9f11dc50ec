import readExcelFile from 'read-excel-file/node';
import { DomainError } from '../../../domain/errors.js';
import { findBestSheet } from '../../../domain/imports/findTable.js';
import { expandWorkbook } from './expandWorkbook.js';
import { createUnreadableError } from './fileErrors.js';
import { toRow } from './toRow.js';

const SPREADSHEET_DIGIT_COUNT = 15;

/** A number with more digits than a spreadsheet keeps is written in scientific notation, which codes refuse. */
function formatNumber(number) {
  if (Math.abs(number) >= 10 ** SPREADSHEET_DIGIT_COUNT) return number.toExponential(5);
  return String(Number(number.toPrecision(SPREADSHEET_DIGIT_COUNT)));
}

function formatCell(value) {
  if (value instanceof Date) return value.toJSON() ?? '';
  return typeof value === 'number' ? formatNumber(value) : String(value ?? '');
}

async function readSheets(bytes) {
  try {
    return await readExcelFile(expandWorkbook(bytes));
  } catch (error) {
    throw error instanceof DomainError ? error : createUnreadableError(error.message);
  }
}

/** The rows that are not blank, from the sheet with the best header for `kind`. */
export async function readWorkbookRows(kind, bytes) {
  const sheets = (await readSheets(bytes)).map(({ data }) => ({
    rows: data.map((values, index) => toRow(values.map(formatCell), index + 1)).filter(Boolean),
  }));
  return findBestSheet(kind, sheets)?.rows ?? [];
}

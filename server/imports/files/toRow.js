import { stripVTControlCharacters } from 'node:util';
import { DomainError } from '../../../domain/errors.js';
import { MAX_COLUMN_COUNT } from '../../../domain/imports/importKinds.js';

// Longer than any valid value, so that a cut cell is still refused.
const MAX_CELL_LENGTH = 300;
// Exports keep a spreadsheet from converting digits by writing ="0012", '0012 or `0012.
const TEXT_MARKER = /^="(.*)"$|^['`]([+\d].*)$/;
const ZERO_WIDTH_CHARACTER = /[\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;

function cleanCell(text) {
  return stripVTControlCharacters(text.slice(0, MAX_CELL_LENGTH))
    .normalize('NFC')
    .replace(ZERO_WIDTH_CHARACTER, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(TEXT_MARKER, '$1$2');
}

/** `{ rowNumber, cells }` with tidied text, or null for a blank row. `rowNumber` is the one that a spreadsheet shows. */
export function toRow(texts, rowNumber) {
  const cells = texts.map(cleanCell);
  if (cells.slice(MAX_COLUMN_COUNT).some(Boolean)) {
    throw new DomainError('IMPORT_TOO_MANY_COLUMNS', `row ${rowNumber} has ${cells.length} cells`, {
      limit: MAX_COLUMN_COUNT,
    });
  }
  return cells.some(Boolean) ? { rowNumber, cells: cells.slice(0, MAX_COLUMN_COUNT) } : null;
}

import { Unzip, UnzipInflate, zipSync } from 'fflate';
import { createExpansionError } from './fileErrors.js';

const MAX_EXPANDED_BYTES = 64 * 1024 * 1024;
const MAX_CELL_COUNT = 10_000_000;
// Deflate expands about 1,000 times at most, so one step adds no more than 16 MB.
const STEP_BYTES = 16 * 1024;
const WORKBOOK_PART = /\.(?:xml|rels)$/;
const POSITION_ATTRIBUTE = /\sr\s*=\s*["']([A-Z]*)(\d+)["']/g;
const ERROR_CELL_TYPE = /(<(?:\w+:)?c\s[^<>]*?\bt=["'])e(?=["'])/g;

/** Counts the bytes that really come out, because the sizes that an archive declares may be wrong. */
function inflateParts(bytes) {
  const chunksByName = new Map();
  let expandedByteCount = 0;
  const unzip = new Unzip((file) => {
    if (!WORKBOOK_PART.test(file.name)) return;
    chunksByName.set(file.name, []);
    file.ondata = (error, chunk) => {
      if (error) throw error;
      expandedByteCount += chunk.length;
      chunksByName.get(file.name).push(chunk);
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += STEP_BYTES) {
    unzip.push(bytes.subarray(offset, offset + STEP_BYTES), offset + STEP_BYTES >= bytes.length);
    if (expandedByteCount > MAX_EXPANDED_BYTES) throw createExpansionError(`over ${MAX_EXPANDED_BYTES} bytes`);
  }
  return Object.fromEntries([...chunksByName].map(([name, chunks]) => [name, Buffer.concat(chunks)]));
}

function getColumnNumber(letters) {
  return [...letters].reduce((columnNumber, letter) => columnNumber * 26 + parseInt(letter, 36) - 9, 0);
}

/** The reader fills the whole rectangle up to the furthest cell, so one distant cell can exhaust memory. */
function countSpannedCells(part) {
  let rowCount = 0;
  let columnCount = 1;
  for (const [, letters, digits] of part.toString('latin1').matchAll(POSITION_ATTRIBUTE)) {
    rowCount = Math.max(rowCount, Number(digits));
    columnCount = Math.max(columnCount, getColumnNumber(letters));
  }
  return rowCount * columnCount;
}

/** The reader takes a cell such as #REF! for a blank, which would import a balance as zero. As text it is refused. */
function convertErrorCellsToText(part) {
  return Buffer.from(part.toString('latin1').replace(ERROR_CELL_TYPE, '$1str'), 'latin1');
}

/** Expands an xlsx file within the limits, and returns an uncompressed copy that holds only what was checked. */
export function expandWorkbook(bytes) {
  const parts = inflateParts(bytes);
  const cellCount = Object.values(parts).reduce((total, part) => total + countSpannedCells(part), 0);
  if (cellCount > MAX_CELL_COUNT) throw createExpansionError(`${cellCount} cells`);
  const convertedParts = Object.entries(parts).map(([name, part]) => [name, convertErrorCellsToText(part)]);
  return Buffer.from(zipSync(Object.fromEntries(convertedParts), { level: 0 }).buffer);
}

import { fromByteArray } from 'base64-js';
import { strToU8 } from 'fflate';
import { IMPORT_KINDS } from '../../domain/imports/importKinds.js';

// Without it, Excel reads a CSV file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';

/** A CSV file with the column titles of `kind` in the user's language, as the input of `documentService.saveFile`. */
export function buildTemplateFile(t, kind) {
  const titles = Object.keys(IMPORT_KINDS[kind].fields).map((field) => t(`imports.fields.${field}`));
  return {
    fileName: `baize-${kind}.csv`,
    mimeType: 'text/csv',
    base64: fromByteArray(strToU8(`${BYTE_ORDER_MARK}${titles.join(',')}\r\n`)),
  };
}

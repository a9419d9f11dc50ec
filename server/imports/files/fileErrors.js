import { DomainError } from '../../../domain/errors.js';
import { MAX_ROW_COUNT } from '../../../domain/imports/importKinds.js';

export function createUnreadableError(cause) {
  return new DomainError('IMPORT_FILE_UNREADABLE', `file is neither CSV nor xlsx (${cause})`);
}

export function createTooManyRowsError() {
  return new DomainError('IMPORT_TOO_MANY_ROWS', `file has more than ${MAX_ROW_COUNT} rows`, { limit: MAX_ROW_COUNT });
}

export function createExpansionError(cause) {
  return new DomainError('IMPORT_FILE_EXPANDS', `workbook is too large when expanded (${cause})`);
}

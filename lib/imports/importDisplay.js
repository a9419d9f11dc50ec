/** Reading the largest file takes longer than an ordinary request. */
export const IMPORT_TIMEOUT_MS = 180_000;

export const KIND_ICONS = { goods: 'package', members: 'users', vouchers: 'tag', statement: 'file-text' };

export const ACTION_STYLES = {
  added: { icon: 'plus', tone: 'accent' },
  paid: { icon: 'check', tone: 'accent' },
  changed: { icon: 'edit-2', tone: 'info' },
  differs: { icon: 'alert-triangle', tone: 'warning' },
  missing: { icon: 'help-circle', tone: 'warning' },
  unchanged: { icon: 'minus', tone: 'neutral' },
  refused: { icon: 'x', tone: 'danger' },
};

/** A spreadsheet's name for the column at `index`: A to Z, then AA. */
export function getColumnLetters(index) {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (index % 26));
  return index < 26 ? letter : getColumnLetters(Math.floor(index / 26) - 1) + letter;
}

/** The cause of an outcome, after the field and cell that it concerns. `format` comes from `useFormat`. */
export function formatIssue({ t, formatError }, { reason, values, field, cellText }) {
  const cause = formatError({ reason, values });
  if (!field) return cause;
  const fieldName = t(`imports.fields.${field}`);
  return t(cellText ? 'imports.cellIssue' : 'imports.fieldIssue', { field: fieldName, text: cellText, cause });
}

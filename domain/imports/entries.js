// An entry is one row on its way into the database: `{ rowNumber, label, fields }`, where `label` names it on screen.
// An outcome is what becomes of it: `{ rowNumber, label, action, amount, issue }`, with `issue` as
// `{ reason, field, values }` or null. A row that is refused for its own content is an outcome from the start.
import { sumAmounts } from '../money.js';
import { validateInput } from '../schemas.js';
import { normalizeVoucherCode } from '../sessions/payments.js';
import { createRowSchema } from './rowSchemas.js';

const MAX_LABEL_LENGTH = 60;

const UNIQUE_FIELDS = { goods: ['name', 'barcode'], members: ['phone'], vouchers: ['code'] };

export function buildOutcome({ rowNumber, label }, action, { amount = null, issue = null } = {}) {
  return { rowNumber, label, action, amount, issue: issue && { field: null, values: {}, ...issue } };
}

export function refuseEntry(entry, issue) {
  return buildOutcome(entry, 'refused', { issue });
}

function parseRow({ rowNumber, cells }, { schema, columns, columnCount }) {
  const texts = Object.fromEntries(
    Object.entries(columns).map(([field, index]) => [field, index === null ? '' : (cells[index] ?? '')]),
  );
  const entry = { rowNumber, label: (texts.name ?? texts.code).slice(0, MAX_LABEL_LENGTH) };
  // An unquoted separator inside a value shifts every cell after it.
  if (cells.slice(columnCount).some(Boolean)) return refuseEntry(entry, { reason: 'ROW_HAS_EXTRA_CELLS' });

  const { data: fields, issues } = validateInput(schema, texts);
  if (issues.length === 0) return { rowNumber, label: fields.name ?? fields.code, fields };
  const [{ reason, field, values }] = issues;
  const cellText = (texts[field] ?? '').slice(0, MAX_LABEL_LENGTH);
  return refuseEntry(entry, { reason: reason === 'REQUIRED' ? 'CELL_EMPTY' : reason, field, values, cellText });
}

/** The first row with a value wins. */
function refuseDuplicates(entries, uniqueFields) {
  const rowNumbersByKey = new Map();
  return entries.map((entry) => {
    if (!entry.fields) return entry;
    const getKey = (field) => `${field}:${entry.fields[field].toLowerCase()}`;
    const filledFields = uniqueFields.filter((field) => entry.fields[field] !== null);
    const field = filledFields.find((candidate) => rowNumbersByKey.has(getKey(candidate)));
    if (field) {
      return refuseEntry(entry, {
        reason: 'ROW_REPEATS',
        field,
        values: { rowNumber: rowNumbersByKey.get(getKey(field)) },
      });
    }
    for (const filledField of filledFields) rowNumbersByKey.set(getKey(filledField), entry.rowNumber);
    return entry;
  });
}

/** One entry per code, at its first row, with the sum of its rows. A code with an unreadable row has no known sum. */
function netStatementEntries(entries) {
  const refusedEntries = entries.filter((entry) => !entry.fields);
  const refusedRowNumbers = new Map(
    refusedEntries.map(({ label, rowNumber }) => [normalizeVoucherCode(label), rowNumber]),
  );
  const entriesByCode = new Map();
  for (const entry of entries.filter(({ fields }) => fields)) {
    const { code, amount } = entry.fields;
    const earlierEntry = entriesByCode.get(code);
    const netAmount = sumAmounts([earlierEntry?.fields.amount ?? 0, amount]);
    entriesByCode.set(code, { ...(earlierEntry ?? entry), fields: { code, amount: netAmount } });
  }
  const netEntries = [...entriesByCode].map(([code, entry]) =>
    refusedRowNumbers.has(code)
      ? refuseEntry(entry, { reason: 'RELATED_ROW_REFUSED', values: { rowNumber: refusedRowNumbers.get(code) } })
      : entry,
  );
  return [...netEntries, ...refusedEntries].sort((left, right) => left.rowNumber - right.rowNumber);
}

/** Validates every row of `table`, and applies the rules that span rows. Reads nothing but the table. */
export function buildEntries({ kind, table, columns, country }) {
  const rowFormat = { schema: createRowSchema(kind, { country }), columns, columnCount: table.headers.length };
  const entries = table.rows.map((row) => parseRow(row, rowFormat));
  return kind === 'statement' ? netStatementEntries(entries) : refuseDuplicates(entries, UNIQUE_FIELDS[kind]);
}

/** The number of `outcomes` with each action, as counters. */
export function countActions(outcomes) {
  const counts = {};
  for (const { action } of outcomes) counts[action] = (counts[action] ?? 0) + 1;
  return counts;
}

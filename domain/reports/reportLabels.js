// Text shared by the report screens and the exported file. `translate(key)` returns the text of a locale key.
import { PAYMENT_METHODS } from '../sessions/payments.js';
import { BUILT_IN_CATEGORY } from '../sessions/sessionTotals.js';
import { getFigures } from './figures.js';
import { BONUS_CATEGORY_ID } from './reportGroups.js';
import { REPORTS } from './reportTypes.js';

const ROW_KINDS = [
  'settle',
  'reversal',
  'correction',
  'exchange',
  'topup',
  'spend',
  'refund',
  'adjust',
  'cash_exchange',
];
const SERVER_FIGURES = ['newMemberCount', 'openingCents', 'closingCents'];

export const LEADING_COLUMNS = ['businessDate', 'time', 'storeName', 'kind'];
export const AMOUNT_COLUMNS = ['amount', 'bonusAmount', 'forfeitedAmount', 'balanceAfter'];

/** The locale key that names a group, or null for a date and for a group named by its own document. */
export function getGroupLabelKey(grouping, id) {
  if (grouping === 'method') return `paymentMethods.${id}`;
  if (grouping === 'changeType') return `reports.kinds.${id}`;
  if (grouping !== 'category') return null;
  if (id === BONUS_CATEGORY_ID) return 'reports.figures.bonusSpentCents';
  return Object.hasOwn(BUILT_IN_CATEGORY, id) ? `builtInCategories.${id}` : null;
}

export function getGroupName(grouping, { id, name }, translate) {
  const labelKey = getGroupLabelKey(grouping, id);
  return labelKey ? translate(labelKey) : (name ?? translate('reports.unknownName'));
}

/** The text of a column that holds neither an amount nor a number. */
export function getColumnText(row, column, translate) {
  if (column === 'kind') return translate(`reports.kinds.${row.kind}`);
  if (column !== 'methods') return row[column] ?? '';
  const methodNames = row.methods.map((method) => translate(`reports.methods.${method}`));
  return methodNames.join(row.kind === 'correction' ? ' → ' : ' + ');
}

/** The locale keys that an export of `type` may use. The app sends their text, so the file is in the user's language. */
export function listExportLabelKeys(type) {
  const { groupings, columns } = REPORTS[type];
  return [
    `reports.types.${type}.title`,
    'reports.unknownName',
    ...[...Object.keys(getFigures()), ...SERVER_FIGURES].map((name) => `reports.figures.${name}`),
    ...groupings.map((grouping) => `reports.groupings.${grouping}`),
    ...[...LEADING_COLUMNS, ...columns].map((column) => `reports.columns.${column}`),
    ...ROW_KINDS.map((kind) => `reports.kinds.${kind}`),
    ...PAYMENT_METHODS.flatMap((method) => [`paymentMethods.${method}`, `reports.methods.${method}`]),
    ...Object.keys(BUILT_IN_CATEGORY).map((id) => `builtInCategories.${id}`),
  ];
}

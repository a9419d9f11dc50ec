import writeExcelFile from 'write-excel-file/node';
import { listBalanceMovements } from '../../domain/reports/figures.js';
import { AMOUNT_COLUMNS, getColumnText, getGroupName, LEADING_COLUMNS } from '../../domain/reports/reportLabels.js';
import { listGroupFigures, REPORTS } from '../../domain/reports/reportTypes.js';

const COLUMN_WIDTH = 22;

// A string cell with the text format is never read as a formula or a number, also after it is edited.
function toTextCell(text) {
  return { type: String, value: text, format: '@' };
}

function toHeadingCell(text) {
  return { ...toTextCell(text), fontWeight: 'bold' };
}

function toAmountCell(amount) {
  return { type: Number, value: Number(amount), format: '#,##0.00' };
}

function toFigureCell(name, value) {
  return name.endsWith('Cents') ? toAmountCell(value / 100) : { type: Number, value };
}

function toDetailCell(row, column, getLabel) {
  if (AMOUNT_COLUMNS.includes(column)) return toAmountCell(row[column]);
  if (column === 'billedMinutes') return { type: Number, value: row[column] };
  if (column === 'businessDate') return { type: Date, value: new Date(row[column]), format: 'yyyy-mm-dd' };
  return toTextCell(getColumnText(row, column, getLabel));
}

/** `[name, value]` for each total of the report. */
function listTotals(type, figures) {
  if (type !== 'balances') return [REPORTS[type].metric, ...REPORTS[type].figures].map((name) => [name, figures[name]]);
  const movements = listBalanceMovements(figures).map(({ name, cents }) => [name, cents]);
  return [['openingCents', figures.openingCents], ...movements, ['closingCents', figures.closingCents]];
}

function buildGroupRows({ type, grouping, groups, getLabel }) {
  const figureNames = listGroupFigures(type, grouping);
  const headingKeys = [`reports.groupings.${grouping}`, ...figureNames.map((name) => `reports.figures.${name}`)];
  return [
    [],
    headingKeys.map((key) => toHeadingCell(getLabel(key))),
    ...groups.map((group) => [
      toTextCell(getGroupName(grouping, group, getLabel)),
      ...figureNames.map((name) => toFigureCell(name, group[name])),
    ]),
  ];
}

function buildSummaryRows({ type, report: { range, figures, groups }, storeNames, getLabel }) {
  return [
    [toHeadingCell(getLabel(`reports.types.${type}.title`))],
    [toTextCell(storeNames.join(', '))],
    [toTextCell(`${range.startDate} – ${range.endDate}`)],
    [],
    ...listTotals(type, figures).map(([name, value]) => [
      toTextCell(getLabel(`reports.figures.${name}`)),
      toFigureCell(name, value),
    ]),
    ...REPORTS[type].groupings.flatMap((grouping) =>
      buildGroupRows({ type, grouping, groups: groups[grouping], getLabel }),
    ),
  ];
}

/** The xlsx file of a report, as a Buffer: one sheet of totals and groupings, and one of rows. */
export function buildWorkbook({ type, report, rows, storeNames, sheetNames, labels }) {
  const getLabel = (key) => labels[key] ?? key;
  const columns = [...LEADING_COLUMNS, ...REPORTS[type].columns];
  const columnWidths = columns.map(() => ({ width: COLUMN_WIDTH }));
  const detailRows = [
    columns.map((column) => toHeadingCell(getLabel(`reports.columns.${column}`))),
    ...rows.map((row) => columns.map((column) => toDetailCell(row, column, getLabel))),
  ];
  return writeExcelFile([
    {
      sheet: sheetNames.summary,
      data: buildSummaryRows({ type, report, storeNames, getLabel }),
      columns: columnWidths,
    },
    { sheet: sheetNames.details, data: detailRows, columns: columnWidths, stickyRowsCount: 1 },
  ]).toBuffer();
}

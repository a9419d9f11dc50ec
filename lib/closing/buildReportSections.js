import { getMethodTotal, getNetCash } from '../../domain/closing/dayReport.js';
import { subtractAmount, ZERO_AMOUNT } from '../../domain/money.js';
import { joinDetails } from '../i18n/joinDetails';
import { describeVariance, formatShiftHours } from './formatClosing';

function buildVarianceRow(format, label, variance) {
  const { label: value, tone } = describeVariance(format, variance);
  return { label, value, color: tone };
}

function listMethodRows({ t, formatMoney }, { methods, totals }) {
  return [
    ...methods.map(({ method, revenue }) => ({ label: t(`paymentMethods.${method}`), value: formatMoney(revenue) })),
    { label: t('closing.revenue'), value: formatMoney(totals.revenue), isTotal: true },
  ];
}

function listCategoryRows({ t, formatMoney }, { categories }) {
  return categories.map(({ id, name, revenue }) => ({
    label: name ?? t([`builtInCategories.${id}`, 'builtInCategories.other']),
    value: formatMoney(revenue),
  }));
}

function listOtherRows({ t, formatMoney }, { totals }) {
  const buildRow = (name, count) => ({
    label: count ? `${t(`closing.totals.${name}`)} (${count})` : t(`closing.totals.${name}`),
    value: formatMoney(totals[name]),
  });
  const occasionalNames = ['bonusGranted', 'bonusSpent', 'discount', 'coupon', 'writeOff'];
  return [
    ...['topup', 'exchange', 'reversal'].map((name) => buildRow(name, totals[`${name}Count`])),
    buildRow('giftLine'),
    ...occasionalNames.filter((name) => totals[name] !== ZERO_AMOUNT).map((name) => buildRow(name)),
  ];
}

function listCashRows(format, report) {
  const { t, formatMoney } = format;
  const { cashShifts, cashVariance, cashOutsideShifts } = report;
  return [
    { label: t('closing.netCash'), value: formatMoney(getNetCash(report)) },
    { label: t('closing.cashOutsideShifts'), value: formatMoney(cashOutsideShifts) },
    ...cashShifts.map((shift) =>
      buildVarianceRow(format, `${shift.openedByName} ${formatShiftHours(format, shift)}`, shift.variance),
    ),
    ...(cashShifts.length > 1 ? [buildVarianceRow(format, t('closing.cashVariance'), cashVariance)] : []),
  ];
}

function listMobileRows(format, report) {
  const { t, formatMoney } = format;
  const { providerMobileTotal, closedAt } = report;
  const recordedAmount = getMethodTotal(report, 'mobile');
  const rows = [{ label: t('closing.mobileRecorded'), value: formatMoney(recordedAmount) }];
  if (!closedAt) return rows;
  if (providerMobileTotal === null)
    return [...rows, { label: t('closing.providerTotal'), value: t('closing.notEntered') }];
  return [
    ...rows,
    { label: t('closing.providerTotal'), value: formatMoney(providerMobileTotal) },
    buildVarianceRow(format, t('closing.difference'), subtractAmount(providerMobileTotal, recordedAmount)),
  ];
}

function listCarriedRows({ t, formatMoney, formatDateTime }, { carriedBills }) {
  return carriedBills.map(({ tableLabel, status, startedAt, amount }) => ({
    label: joinDetails([
      tableLabel ?? t('closing.counter'),
      t(`closing.billStatus.${status}`),
      formatDateTime(startedAt),
    ]),
    value: formatMoney(amount),
  }));
}

const ROW_BUILDERS = {
  methods: listMethodRows,
  categories: listCategoryRows,
  cash: listCashRows,
  mobile: listMobileRows,
  other: listOtherRows,
  carried: listCarriedRows,
};

/** A day's report as `{ name, title, rows }` sections, for screen and paper. A row is the props of a ValueRow. */
export function buildReportSections(format, report) {
  return Object.entries(ROW_BUILDERS)
    .map(([name, listRows]) => ({ name, title: format.t(`closing.sections.${name}`), rows: listRows(format, report) }))
    .filter((section) => section.rows.length > 0);
}

import { isPositiveAmount, ZERO_AMOUNT } from '../../domain/money.js';
import { getColumnText } from '../../domain/reports/reportLabels.js';
import { REPORTS } from '../../domain/reports/reportTypes.js';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { ListRow } from '../ui/ListRow';

const APPEARANCE_BY_KIND = {
  settle: { icon: 'file-text', tone: 'accent' },
  reversal: { icon: 'rotate-ccw', tone: 'danger' },
  correction: { icon: 'edit-2', tone: 'warning' },
  exchange: { icon: 'repeat', tone: 'held' },
  topup: { icon: 'plus', tone: 'accent' },
  spend: { icon: 'arrow-up-right', tone: 'info' },
  refund: { icon: 'rotate-ccw', tone: 'warning' },
  adjust: { icon: 'sliders', tone: 'neutral' },
  cash_exchange: { icon: 'repeat', tone: 'held' },
};
const UNLABELLED_KINDS = ['settle', 'exchange'];

function getRowTitle(row, type, t) {
  if (REPORTS[type].rowTarget === 'member') return row.memberName;
  const tableName = row.tableLabel ? t('reports.tableName', { label: row.tableLabel }) : t('reports.counterSale');
  return joinDetails([row.coachNames, tableName, row.memberName]);
}

function getAmountDetail(row, { t, formatMoney, formatMinutes }) {
  if (row.balanceAfter) return formatMoney(row.balanceAfter);
  if (row.coachNames) return formatMinutes(Math.abs(row.billedMinutes));
  if (row.forfeitedAmount) return t('reports.forfeited', { amount: formatMoney(row.forfeitedAmount) });
  if (row.bonusAmount) {
    return joinDetails([row.giftNames, row.bonusAmount !== ZERO_AMOUNT && t('reports.figures.bonusSpentCents')]);
  }
  return getColumnText(row, 'methods', t);
}

/** One row of a report's list on a phone. */
export function ReportRow({ type, row, showsStore, onPress }) {
  const format = useFormat();
  const { t } = format;
  const isCardChange = Boolean(row.balanceAfter);
  return (
    <ListRow
      {...APPEARANCE_BY_KIND[row.kind]}
      title={getRowTitle(row, type, t)}
      subtitle={joinDetails([
        !UNLABELLED_KINDS.includes(row.kind) && getColumnText(row, 'kind', t),
        `${format.formatDate(row.date)} ${row.time}`,
        showsStore ? row.storeName : row.staffName,
      ])}
      value={isCardChange ? format.formatSignedMoney(row.amount) : format.formatMoney(row.amount)}
      valueColor={isCardChange && isPositiveAmount(row.amount) ? 'accent' : undefined}
      valueDetail={getAmountDetail(row, format)}
      hasChevron={false}
      onPress={onPress && (() => onPress(row))}
    />
  );
}

import { fromCents, isPositiveAmount, toCents } from '../../domain/money.js';
import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { Avatar } from '../ui/Avatar';
import { DataTable } from '../ui/DataTable';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

function buildColumns({ t, formatMoney, formatMinutes }) {
  const buildAmountColumn = (field, title) => ({
    title,
    getValue: (line) => toCents(line[field]),
    format: (cents) => formatMoney(fromCents(cents)),
  });
  return [
    { title: t('common.name'), getValue: (line) => line.userName },
    { title: t('payroll.worked'), getValue: (line) => line.workedMinutes, format: formatMinutes },
    ...['base', 'commission', 'deductions'].map((field) => buildAmountColumn(field, t(`payroll.${field}`))),
    buildAmountColumn('total', t('common.total')),
  ];
}

function describeLine({ t, formatMoney, formatMinutes }, { hasBasePay, workedMinutes, commission }) {
  const parts = [hasBasePay ? formatMinutes(workedMinutes) : t('payroll.noBasePay')];
  if (isPositiveAmount(commission)) parts.push(t('payroll.commissionOf', { amount: formatMoney(commission) }));
  return parts.join('\n');
}

/** One line for each staff member: a sortable table on a wide screen, and rows on a phone. */
export function PayrollLines({ lines, onPressLine }) {
  const format = useFormat();
  if (useLayout().isTablet) return <DataTable columns={buildColumns(format)} rows={lines} onPressRow={onPressLine} />;
  return (
    <RowGroup>
      {lines.map((line) => (
        <ListRow
          key={line.id}
          leading={<Avatar name={line.userName} />}
          title={line.userName}
          subtitle={describeLine(format, line)}
          value={format.formatMoney(line.total)}
          onPress={() => onPressLine(line)}
        />
      ))}
    </RowGroup>
  );
}

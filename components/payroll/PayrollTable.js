import { toCents } from '../../domain/money.js';
import { useFormat } from '../../hooks/useFormat';
import { DataTable } from '../ui/DataTable';

export function PayrollTable({ lines, onPressLine }) {
  const { t, formatCents, formatMinutes } = useFormat();
  const buildAmountColumn = (field, title) => ({
    title,
    getValue: (line) => toCents(line[field]),
    format: formatCents,
  });
  const columns = [
    { title: t('common.name'), getValue: (line) => line.userName },
    { title: t('payroll.worked'), getValue: (line) => line.workedMinutes, format: formatMinutes },
    ...['base', 'commission', 'deductions'].map((field) => buildAmountColumn(field, t(`payroll.${field}`))),
    buildAmountColumn('total', t('common.total')),
  ];
  return <DataTable columns={columns} rows={lines} onPressRow={onPressLine} />;
}

import { isPositiveAmount } from '../../domain/money.js';
import { useFormat } from '../../hooks/useFormat';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';

export function PayrollLineRow({ line: { userName, hasBasePay, workedMinutes, commission, total }, onPress }) {
  const { t, formatMoney, formatMinutes } = useFormat();
  const subtitleLines = [hasBasePay ? formatMinutes(workedMinutes) : t('payroll.noBasePay')];
  if (isPositiveAmount(commission)) subtitleLines.push(t('payroll.commissionOf', { amount: formatMoney(commission) }));
  return (
    <ListRow
      leading={<Avatar name={userName} />}
      title={userName}
      subtitle={subtitleLines.join('\n')}
      value={formatMoney(total)}
      onPress={onPress}
    />
  );
}

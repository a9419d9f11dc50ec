import { negateAmount } from '../../domain/money.js';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

export function CashMovementList({ movements }) {
  const { formatSignedMoney, formatTime } = useFormat();
  return (
    <RowGroup>
      {movements.map(({ id, kind, amount, reason, at, byUserName }) => (
        <ListRow
          key={id}
          icon={kind === 'pay_in' ? 'arrow-down-left' : 'arrow-up-right'}
          tone={kind === 'pay_in' ? 'accent' : 'warning'}
          title={reason}
          subtitle={joinDetails([formatTime(at), byUserName])}
          value={formatSignedMoney(kind === 'pay_in' ? amount : negateAmount(amount))}
        />
      ))}
    </RowGroup>
  );
}

import { isPositiveAmount } from '../../domain/money.js';
import { useFormat } from '../../hooks/useFormat';
import { formatCardChangeTitle, formatEventOrigin } from '../../lib/members/history';
import { useRuntime } from '../../providers/AccountProvider';
import { ListRow } from '../ui/ListRow';

const ICON_BY_TYPE = {
  topup: { icon: 'plus', tone: 'accent' },
  spend: { icon: 'arrow-up-right', tone: 'info' },
  refund: { icon: 'rotate-ccw', tone: 'warning' },
  adjust: { icon: 'sliders', tone: 'neutral' },
  cash_exchange: { icon: 'repeat', tone: 'held' },
};

export function CardChangeRow({ cardChange, stores, onPress }) {
  const format = useFormat();
  const { getNow } = useRuntime();
  return (
    <ListRow
      {...ICON_BY_TYPE[cardChange.type]}
      title={formatCardChangeTitle(format, cardChange)}
      subtitle={formatEventOrigin(format, cardChange, { stores, now: getNow() })}
      value={format.formatSignedMoney(cardChange.amount)}
      valueColor={isPositiveAmount(cardChange.amount) ? 'accent' : 'text'}
      valueDetail={format.formatMoney(cardChange.balanceAfter)}
      hasChevron={false}
      onPress={onPress}
    />
  );
}

import { useFormat } from '../../hooks/useFormat';
import { getBillTitle } from '../../lib/checkout/billLabels';
import { formatEventOrigin } from '../../lib/members/history';
import { useRuntime } from '../../providers/AccountProvider';
import { ListRow } from '../ui/ListRow';

export function VisitRow({ visit, stores, onPress }) {
  const format = useFormat();
  const { t, formatMoney } = format;
  const { getNow } = useRuntime();
  const bill = getBillTitle(t, visit);
  const methodNames = visit.methods.map((method) => t(`paymentMethods.${method}`));
  return (
    <ListRow
      icon={visit.isReversal ? 'rotate-ccw' : 'file-text'}
      tone={visit.isReversal ? 'warning' : 'info'}
      title={visit.isReversal ? t('members.reversedBill', { bill }) : bill}
      subtitle={formatEventOrigin(format, visit, { stores, now: getNow() })}
      value={formatMoney(visit.amount)}
      valueDetail={methodNames.length > 1 ? t('members.splitPayment') : methodNames[0]}
      hasChevron={false}
      onPress={onPress}
    />
  );
}

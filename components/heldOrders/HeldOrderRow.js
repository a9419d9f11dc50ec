import { useSessionTotals } from '../../hooks/sessions/useSessionTotals';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { formatSessionTitle } from '../../lib/sessions/formatSession';
import { ListRow } from '../ui/ListRow';

export function HeldOrderRow({ session, onPress }) {
  const { t, formatDateTime, formatMoney } = useFormat();
  const { amountDue } = useSessionTotals(session);
  const time = formatDateTime(session.heldAt ?? session.startedAt, session.timezone);
  const goodsNames = session.hasTableTime ? null : session.lines.map(({ name }) => name).join(', ');
  return (
    <ListRow
      icon={session.hasTableTime ? 'bookmark' : 'shopping-bag'}
      tone={session.status === 'held' ? 'held' : 'accent'}
      title={formatSessionTitle(t, session)}
      subtitle={joinDetails([
        t(session.status === 'held' ? 'heldOrders.heldSince' : 'heldOrders.openSince', { time }),
        session.member?.name,
        session.note || goodsNames,
      ])}
      value={formatMoney(amountDue)}
      onPress={onPress}
    />
  );
}

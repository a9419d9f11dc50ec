import { useFormat } from '../../hooks/useFormat';
import { usePagedServerQuery } from '../../hooks/useServerQuery';
import { getBillTitle } from '../../lib/checkout/billLabels';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { ResourceList } from '../ui/ResourceList';
import { Sheet } from '../ui/Sheet';

function getEventTitle(t, { commandName, decision, details }) {
  if (decision) return t(`checkout.history.${decision}`);
  return t(details.isApprovalRequested ? 'checkout.history.requested' : `commands.${commandName}`);
}

function HistoryRow({ event, timezone }) {
  const { t, formatMoney, formatDateTime } = useFormat();
  const { userName, at, qty, reason, details } = event;
  const subject = details.subject && (qty ? `${details.subject} × ${qty}` : details.subject);
  const detailText = joinDetails([subject, reason]);
  return (
    <ListRow
      accessible
      leading={<Avatar name={userName} />}
      title={getEventTitle(t, event)}
      subtitle={[detailText, joinDetails([userName, formatDateTime(at, timezone)])].filter(Boolean).join('\n')}
      value={details.amount && formatMoney(details.amount)}
    />
  );
}

/** Who did what to a bill, newest first. */
export function BillHistorySheet({ session, onClose }) {
  const { t } = useFormat();
  const events = usePagedServerQuery('listBillHistory', { storeId: session.storeId, sessionId: session.id });
  return (
    <Sheet title={t('checkout.history.title')} subtitle={getBillTitle(t, session)} scroll={false} onClose={onClose}>
      <ResourceList
        resource={events}
        empty={{ icon: 'clock', title: t('checkout.history.empty'), message: t('checkout.history.emptyHint') }}
        renderItem={(event) => <HistoryRow event={event} timezone={session.timezone} />}
      />
    </Sheet>
  );
}

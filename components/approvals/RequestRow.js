import { useChainStore } from '../../hooks/useChainStore';
import { useFormat } from '../../hooks/useFormat';
import { describeRequest } from '../../lib/approvals/describeRequest';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { ListRow } from '../ui/ListRow';
import { RequestStatusBadge } from './RequestStatusBadge';

export function RequestRow({ request, onPress }) {
  const format = useFormat();
  const { kind, userName, storeId, createdAt, status } = request;
  const store = useChainStore(storeId);
  const { icon, tone, subject, detail } = describeRequest(format, request, store);
  const subtitleLines = [
    joinDetails([subject, detail]),
    joinDetails([store.name, format.formatDateTime(createdAt, store.timezone)]),
  ];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={joinDetails([userName, format.t(`approvals.kinds.${kind}`)])}
      subtitle={subtitleLines.join('\n')}
      trailing={status !== 'pending' && <RequestStatusBadge request={request} />}
      hasChevron={status === 'pending'}
      onPress={onPress}
    />
  );
}

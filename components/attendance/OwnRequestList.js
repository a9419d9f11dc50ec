import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { queryAttendanceRequests } from '../../domain/queries/attendance.js';
import { useChainStore } from '../../hooks/useChainStore';
import { useFormat } from '../../hooks/useFormat';
import { usePagedCollection } from '../../hooks/useSubscription';
import { describeRequest } from '../../lib/approvals/describeRequest';
import { useStaff } from '../../providers/StaffContext';
import { RequestStatusBadge } from '../approvals/RequestStatusBadge';
import { ListRow } from '../ui/ListRow';
import { ResourceList } from '../ui/ResourceList';

function OwnRequestRow({ request }) {
  const { icon, tone, subject, detail } = describeRequest(useFormat(), request, useChainStore(request.storeId));
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={subject}
      subtitle={[detail, request.comment].filter(Boolean).join('\n')}
      trailing={<RequestStatusBadge request={request} />}
      hasChevron={false}
      onPress={() => router.push(`/approvals/${request.id}`)}
    />
  );
}

export function OwnRequestList() {
  const { t } = useTranslation();
  const { user } = useStaff();
  return (
    <ResourceList
      resource={usePagedCollection(queryAttendanceRequests({ userId: user.id }))}
      empty={{ icon: 'send', title: t('attendance.noRequests'), message: t('attendance.noRequestsHint') }}
      renderItem={(request) => <OwnRequestRow request={request} />}
    />
  );
}

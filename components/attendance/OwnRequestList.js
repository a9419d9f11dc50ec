import { router } from 'expo-router';
import { queryAttendanceRequests } from '../../domain/queries/attendance.js';
import { useFormat } from '../../hooks/useFormat';
import { usePagedCollection } from '../../hooks/useSubscription';
import { formatLeaveDates, formatLeaveKind } from '../../lib/attendance/formatAttendance';
import { useStaff } from '../../providers/StaffContext';
import { RequestStatusBadge } from '../approvals/RequestStatusBadge';
import { ListRow } from '../ui/ListRow';
import { ResourceList } from '../ui/ResourceList';

function describeRequest(format, { kind, payload }) {
  if (kind === 'leave') {
    return {
      icon: 'sun',
      tone: 'held',
      title: formatLeaveKind(format, payload),
      when: formatLeaveDates(format, payload),
    };
  }
  const title = format.t(`attendance.punchTypes.${payload.type}`);
  return { icon: `log-${payload.type}`, tone: 'info', title, when: format.formatDateTime(payload.at) };
}

export function OwnRequestList() {
  const format = useFormat();
  const { t } = format;
  const { user } = useStaff();
  return (
    <ResourceList
      resource={usePagedCollection(queryAttendanceRequests({ userId: user.id }))}
      empty={{ icon: 'send', title: t('attendance.noRequests'), message: t('attendance.noRequestsHint') }}
      renderItem={(request) => {
        const { when, ...rowProps } = describeRequest(format, request);
        return (
          <ListRow
            {...rowProps}
            subtitle={[when, request.comment].filter(Boolean).join('\n')}
            trailing={<RequestStatusBadge request={request} />}
            hasChevron={false}
            onPress={() => router.push(`/approvals/${request.id}`)}
          />
        );
      }}
    />
  );
}

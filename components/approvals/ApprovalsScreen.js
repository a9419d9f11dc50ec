import { router } from 'expo-router';
import { useState } from 'react';
import { queryRequests } from '../../domain/queries/core.js';
import { useReviewScope } from '../../hooks/approvals/useReviewScope';
import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { usePagedCollection } from '../../hooks/useSubscription';
import { useStaff } from '../../providers/StaffContext';
import { ListRow } from '../ui/ListRow';
import { ResourceList } from '../ui/ResourceList';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SplitView } from '../ui/SplitView';
import { REQUEST_KINDS } from './requestKinds';
import { RequestScreen } from './RequestScreen';
import { RequestStatusBadge } from './RequestStatusBadge';

const STATUSES_BY_SECTION = { pending: ['pending'], history: ['approved', 'rejected'] };

export function ApprovalsScreen() {
  const { t, formatDateTime } = useFormat();
  const { chainStores } = useStaff();
  const { isTablet } = useLayout();
  const [sectionName, setSectionName] = useState('pending');
  const [selectedId, setSelectedId] = useState(null);
  const requests = usePagedCollection(
    queryRequests({ storeIds: useReviewScope(), statuses: STATUSES_BY_SECTION[sectionName] }),
  );

  function renderRequest(request) {
    const { id, kind, userName, storeId, createdAt, status } = request;
    const store = chainStores.find((candidate) => candidate.id === storeId);
    return (
      <ListRow
        icon={REQUEST_KINDS[kind].icon}
        tone={REQUEST_KINDS[kind].tone}
        title={`${userName} · ${t(`approvals.kinds.${kind}`)}`}
        subtitle={`${store.name} · ${formatDateTime(createdAt, store.timezone)}`}
        trailing={status !== 'pending' && <RequestStatusBadge request={request} />}
        onPress={() => (isTablet ? setSelectedId(id) : router.push(`/approvals/${id}`))}
      />
    );
  }

  return (
    <SplitView
      detail={isTablet && selectedId && <RequestScreen key={selectedId} requestId={selectedId} onBack={null} />}
    >
      <Screen scroll={false} header={<ScreenHeader title={t('approvals.title')} />}>
        <SegmentedControl
          options={Object.keys(STATUSES_BY_SECTION).map((value) => ({
            value,
            label: t(`approvals.sections.${value}`),
          }))}
          value={sectionName}
          onChange={setSectionName}
        />
        <ResourceList
          resource={requests}
          renderItem={renderRequest}
          empty={{
            icon: 'check-square',
            title: t(`approvals.empty.${sectionName}`),
            message: t('approvals.emptyHint'),
          }}
        />
      </Screen>
    </SplitView>
  );
}

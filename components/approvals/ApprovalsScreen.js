import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { queryRequests } from '../../domain/queries/core.js';
import { useReviewScope } from '../../hooks/approvals/useReviewScope';
import { useLayout } from '../../hooks/useLayout';
import { usePagedCollection } from '../../hooks/useSubscription';
import { useStaff } from '../../providers/StaffContext';
import { ResourceList } from '../ui/ResourceList';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SplitView } from '../ui/SplitView';
import { RequestRow } from './RequestRow';
import { RequestScreen } from './RequestScreen';

const STATUSES_BY_SECTION = { pending: ['pending'], history: ['approved', 'rejected'] };

export function ApprovalsScreen() {
  const { t } = useTranslation();
  const { store } = useStaff();
  const storeIds = useReviewScope();
  const { isTablet } = useLayout();
  const [sectionName, setSectionName] = useState('pending');
  const [selectedId, setSelectedId] = useState(null);
  const requests = usePagedCollection(queryRequests({ storeIds, statuses: STATUSES_BY_SECTION[sectionName] }));

  function openRequest({ id }) {
    if (isTablet) setSelectedId(id);
    else router.push(`/approvals/${id}`);
  }

  return (
    <SplitView
      detail={isTablet && selectedId && <RequestScreen key={selectedId} requestId={selectedId} onBack={null} />}
    >
      <Screen
        scroll={false}
        header={<ScreenHeader title={t('approvals.title')} subtitle={storeIds?.length === 1 ? store.name : null} />}
      >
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
          renderItem={(request) => <RequestRow request={request} onPress={() => openRequest(request)} />}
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

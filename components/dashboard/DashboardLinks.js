import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStaff } from '../../providers/StaffContext';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

export function DashboardLinks() {
  const { t } = useTranslation();
  const { can } = useStaff();
  return (
    <RowGroup>
      <ListRow
        icon="bar-chart-2"
        title={t('dashboard.allReports')}
        subtitle={t('dashboard.allReportsHint')}
        onPress={() => router.push('/reports')}
      />
      {can('insight.view') && (
        <ListRow
          icon="zap"
          tone="info"
          title={t('dashboard.insights')}
          subtitle={t('dashboard.insightsHint')}
          onPress={() => router.push('/insights')}
        />
      )}
    </RowGroup>
  );
}

import { useTranslation } from 'react-i18next';
import { AccessGuard } from '../../../components/shell/AccessGuard';
import { TabHeader } from '../../../components/shell/TabHeader';
import { Screen } from '../../../components/ui/Screen';

export default function DashboardRoute() {
  const { t } = useTranslation();
  return (
    <AccessGuard access="report.view">
      <Screen isTab header={<TabHeader title={t('tabs.dashboard')} />} />
    </AccessGuard>
  );
}

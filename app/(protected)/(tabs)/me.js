import { useTranslation } from 'react-i18next';
import { AccessGuard } from '../../../components/shell/AccessGuard';
import { TabHeader } from '../../../components/shell/TabHeader';
import { Screen } from '../../../components/ui/Screen';

export default function MeRoute() {
  const { t } = useTranslation();
  return (
    <AccessGuard access="staff">
      <Screen isTab header={<TabHeader title={t('tabs.me')} />} />
    </AccessGuard>
  );
}

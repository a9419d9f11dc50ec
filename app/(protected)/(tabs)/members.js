import { useTranslation } from 'react-i18next';
import { AccessGuard } from '../../../components/shell/AccessGuard';
import { TabHeader } from '../../../components/shell/TabHeader';
import { Screen } from '../../../components/ui/Screen';

export default function MembersRoute() {
  const { t } = useTranslation();
  return (
    <AccessGuard access="member.view">
      <Screen isTab header={<TabHeader title={t('tabs.members')} />} />
    </AccessGuard>
  );
}

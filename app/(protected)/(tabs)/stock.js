import { useTranslation } from 'react-i18next';
import { AccessGuard } from '../../../components/shell/AccessGuard';
import { TabHeader } from '../../../components/shell/TabHeader';
import { Screen } from '../../../components/ui/Screen';

export default function StockRoute() {
  const { t } = useTranslation();
  return (
    <AccessGuard access="stock.view">
      <Screen isTab header={<TabHeader title={t('tabs.stock')} />} />
    </AccessGuard>
  );
}

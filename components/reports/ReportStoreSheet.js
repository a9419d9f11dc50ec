import { useTranslation } from 'react-i18next';
import { ALL_STORES } from '../../lib/reports/reportRoutes';
import { useStaff } from '../../providers/StaffContext';
import { OptionSheet } from '../ui/OptionSheet';

/** Chooses the stores of one report and leaves the app's current store as it is. */
export function ReportStoreSheet({ storeId, onSelect, onClose }) {
  const { t } = useTranslation();
  const { user, stores } = useStaff();
  const options = stores.map(({ id, name }) => ({ value: id, label: name, icon: 'map-pin' }));
  const allStoresOption = { value: ALL_STORES, label: t('shell.allStores'), icon: 'layers', tone: 'info' };
  return (
    <OptionSheet
      title={t('shell.chooseStore')}
      options={user.allStores ? [allStoresOption, ...options] : options}
      value={storeId}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}

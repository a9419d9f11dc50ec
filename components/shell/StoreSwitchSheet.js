import { useTranslation } from 'react-i18next';
import { useStaff } from '../../providers/StaffContext';
import { OptionSheet } from '../ui/OptionSheet';

const ALL_STORES = 'all-stores';

export function StoreSwitchSheet({ allowsAllStores = false, onClose }) {
  const { t } = useTranslation();
  const { user, store, stores, isAllStoresSelected, selectStore, selectAllStores } = useStaff();
  const options = stores.map(({ id, name }) => ({ value: id, label: name, icon: 'map-pin' }));
  if (allowsAllStores && user.allStores)
    options.unshift({ value: ALL_STORES, label: t('shell.allStores'), icon: 'layers', tone: 'info' });
  return (
    <OptionSheet
      title={t('shell.switchStore')}
      options={options}
      value={allowsAllStores && isAllStoresSelected ? ALL_STORES : store.id}
      onSelect={(value) => (value === ALL_STORES ? selectAllStores() : selectStore(value))}
      onClose={onClose}
    />
  );
}

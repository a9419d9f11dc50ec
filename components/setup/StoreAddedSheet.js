import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStaff } from '../../providers/StaffContext';
import { ConfirmSheet } from '../ui/ConfirmSheet';

/** Offers to switch to a new store, whose Tables tab shows the set-up checklist. */
export function StoreAddedSheet({ store, onClose }) {
  const { t } = useTranslation();
  const { selectStore } = useStaff();

  function handleConfirm() {
    selectStore(store.id);
    router.dismissTo('/tables');
  }

  return (
    <ConfirmSheet
      title={t('business.addedTitle', { name: store.name })}
      message={t('business.addedMessage')}
      confirmLabel={t('business.setUpNow')}
      cancelLabel={t('business.setUpLater')}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { useStoreForm } from '../../hooks/setup/useStoreForm';
import { useFeedback } from '../../hooks/useFeedback';
import { FormSheet } from '../form/FormSheet';
import { SwitchField } from '../form/SwitchField';
import { StoreFields } from './StoreFields';

/** Edits `store`, or adds one without it. */
export function StoreSheet({ store, onClose }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const form = useStoreForm({
    store,
    onSuccess() {
      showSuccess(t(store ? 'common.saved' : 'business.storeAdded'));
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={store?.name ?? t('business.addStore')} onClose={onClose}>
      <StoreFields />
      {store && <SwitchField name="active" label={t('business.storeOpen')} hint={t('business.storeOpenHint')} />}
    </FormSheet>
  );
}

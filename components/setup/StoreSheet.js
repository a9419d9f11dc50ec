import { useTranslation } from 'react-i18next';
import { useStoreForm } from '../../hooks/setup/useStoreForm';
import { useFeedback } from '../../hooks/useFeedback';
import { FormSheet } from '../form/FormSheet';
import { SwitchField } from '../form/SwitchField';
import { StoreFields } from './StoreFields';

/** Edits `store`, or without it adds one and calls `onAdded({ id, name })`. */
export function StoreSheet({ store, onAdded, onClose }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const form = useStoreForm({
    store,
    onSuccess({ storeId }, { name }) {
      if (store) showSuccess(t('common.saved'));
      else onAdded({ id: storeId, name });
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

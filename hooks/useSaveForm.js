import { useTranslation } from 'react-i18next';
import { useFeedback } from './useFeedback';
import { useCommandForm } from './useForm';

/** A `useCommandForm` that, once its command succeeds, shows `successMessage` ("Saved" by default) and calls `onClose`. */
export function useSaveForm({ successMessage, onClose, ...formOptions }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  return useCommandForm({
    ...formOptions,
    onSuccess() {
      showSuccess(successMessage ?? t('common.saved'));
      onClose();
    },
  });
}

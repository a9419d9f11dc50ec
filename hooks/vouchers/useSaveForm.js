import { useTranslation } from 'react-i18next';
import { useFeedback } from '../useFeedback';
import { useCommandForm } from '../useForm';

/** A command form that confirms with `successMessage` and then calls `onClose`. */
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

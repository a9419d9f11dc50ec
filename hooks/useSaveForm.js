import { useTranslation } from 'react-i18next';
import { useFeedback } from './useFeedback';
import { useCommandForm } from './useForm';

/**
 * A `useCommandForm` that, once its command succeeds, shows `successMessage` and calls `onClose`. The message is
 * "Saved" by default, and may be a function of the command's result and input.
 */
export function useSaveForm({ successMessage, onClose, ...formOptions }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  return useCommandForm({
    ...formOptions,
    onSuccess(result, input) {
      const message = typeof successMessage === 'function' ? successMessage(result, input) : successMessage;
      showSuccess(message ?? t('common.saved'));
      onClose();
    },
  });
}

import { useTranslation } from 'react-i18next';
import { useFeedback } from '../useFeedback';
import { useCommandForm } from '../useForm';

/** A `useCommandForm` for a sheet that confirms the save and closes. */
export function useRuleForm({ onClose, ...formOptions }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  return useCommandForm({
    ...formOptions,
    onSuccess() {
      showSuccess(t('common.saved'));
      onClose();
    },
  });
}

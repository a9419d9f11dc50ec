import { useTranslation } from 'react-i18next';
import { useCommand } from '../useCommand';
import { useFeedback } from '../useFeedback';

/** The `secondaryAction` of a FormSheet that removes what the sheet edits, and then closes it. */
export function useRemoveAction({ commandName, input, label, onClose }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const runCommand = useCommand(commandName);
  return {
    label: label ?? t('common.remove'),
    async onPress() {
      await runCommand(input);
      showSuccess(t('payroll.removed'));
      onClose();
    },
  };
}

import { useFeedback } from './useFeedback';
import { useCommandForm } from './useForm';

/** A `useCommandForm` in a sheet: after the command succeeds it shows `successMessage` and calls `onClose`. */
export function useSheetForm({ successMessage, onClose, ...formOptions }) {
  const { showSuccess } = useFeedback();
  return useCommandForm({
    ...formOptions,
    onSuccess() {
      showSuccess(successMessage);
      onClose();
    },
  });
}

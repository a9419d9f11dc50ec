import { useMemo } from 'react';
import { playHaptic } from '../lib/services/haptics';
import { useSetToast } from '../providers/ToastProvider';
import { useFormat } from './useFormat';

export function useFeedback() {
  const setToast = useSetToast();
  const { formatError } = useFormat();
  return useMemo(
    () => ({
      showSuccess(message) {
        playHaptic('success');
        setToast({ tone: 'accent', message });
      },
      showError(error) {
        if (!error.reason) console.error(error);
        playHaptic('error');
        setToast({ tone: 'danger', message: formatError(error) });
      },
    }),
    [setToast, formatError],
  );
}

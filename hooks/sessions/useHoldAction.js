import { useTranslation } from 'react-i18next';
import { useFeedback } from '../useFeedback';
import { useSessionCommands } from './useSessionCommands';

/** Returns `holdSession()`, which holds `session` and says so. */
export function useHoldAction(session) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const commands = useSessionCommands();

  return async function holdSession() {
    await commands.holdSession(session);
    showSuccess(t('order.held'));
  };
}

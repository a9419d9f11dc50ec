import { useTranslation } from 'react-i18next';
import { useFeedback } from '../useFeedback';

/** Returns a function that reports the result of `inviteStaff`, whose invitation stands even if its message failed. */
export function useInvitationFeedback() {
  const { t } = useTranslation();
  const { showSuccess, showError } = useFeedback();
  return function showInvitationResult({ isDelivered }, { name }) {
    if (isDelivered) showSuccess(t('staff.invitationSent', { name }));
    else showError({ reason: 'INVITATION_NOT_DELIVERED', values: { name } });
  };
}

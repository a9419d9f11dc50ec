import { useTranslation } from 'react-i18next';
import { useCommand } from '../../hooks/useCommand';
import { useFeedback } from '../../hooks/useFeedback';
import { ConfirmSheet } from '../ui/ConfirmSheet';

export function WithdrawRequestSheet({ request, onClose }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const withdrawRequest = useCommand('withdrawRequest');

  async function handleConfirm() {
    await withdrawRequest({ storeId: request.storeId, requestId: request.id });
    showSuccess(t('approvals.withdrawn'));
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t('approvals.withdrawTitle')}
      message={t('approvals.withdrawHint')}
      confirmLabel={t('approvals.withdraw')}
      cancelLabel={t('approvals.keep')}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../hooks/useFeedback';
import { ConfirmSheet } from '../ui/ConfirmSheet';

export function RemovePinSheet({ onRemove, onClose }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();

  async function handleConfirm() {
    await onRemove();
    showSuccess(t('members.pin.removed'));
  }

  return (
    <ConfirmSheet
      title={t('members.pin.remove')}
      message={t('members.pin.removeMessage')}
      confirmLabel={t('common.remove')}
      isDestructive
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}

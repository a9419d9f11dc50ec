import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../ui/ConfirmSheet';

export function DiscardSheet({ onDiscard, onClose }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('forms.discardTitle')}
      message={t('forms.discardMessage')}
      confirmLabel={t('forms.discard')}
      cancelLabel={t('forms.keepEditing')}
      isDestructive
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

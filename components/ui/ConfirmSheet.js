import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Closes once `onConfirm` has succeeded; if it fails, the sheet stays and shows the error. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();

  async function handleConfirm() {
    await onConfirm();
    onClose();
  }

  const footer = (
    <>
      <Button flex={1} variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
      <Button flex={1} variant={isDestructive ? 'danger' : 'primary'} label={confirmLabel} onPress={handleConfirm} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      {message && <Text color="muted">{message}</Text>}
      {children}
    </Sheet>
  );
}

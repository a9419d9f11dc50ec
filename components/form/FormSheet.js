import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { DiscardSheet } from './DiscardSheet';
import { FormBody } from './FormBody';

/**
 * A short form in a sheet. Closing it with unsaved changes asks first; the form's `onSuccess` closes it after a save.
 * A `footer` replaces the default buttons.
 */
export function FormSheet({
  form,
  title,
  subtitle,
  submitLabel,
  isDestructive = false,
  secondaryAction,
  footer,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const defaultFooter = (
    <>
      {secondaryAction && <Button flex={1} variant="secondary" {...secondaryAction} />}
      <Button
        flex={1}
        variant={isDestructive ? 'danger' : 'primary'}
        label={submitLabel ?? t('common.save')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      footer={footer ?? defaultFooter}
      onClose={form.dirty ? () => setIsConfirmingDiscard(true) : onClose}
    >
      <FormBody form={form}>{children}</FormBody>
      {isConfirmingDiscard && <DiscardSheet onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />}
    </Sheet>
  );
}

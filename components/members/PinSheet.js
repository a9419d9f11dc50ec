import { useTranslation } from 'react-i18next';
import { enterPinSchema } from '../../domain/members/schemas.js';
import { useForm } from '../../hooks/useForm';
import { FormBody } from '../form/FormBody';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { PinField } from './PinField';

/** Asks for the card PIN. It closes once `onSubmit(pin)` succeeds, and shows its error otherwise. */
export function PinSheet({ onSubmit, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    schema: enterPinSchema,
    initialValues: { pin: '' },
    async onSubmit({ pin }) {
      await onSubmit(pin);
      onClose();
    },
  });
  return (
    <Sheet
      title={t('members.pin.enterTitle')}
      subtitle={t('members.pin.enterHint')}
      footer={
        <Button flex={1} label={t('members.pin.confirm')} isLoading={form.isSubmitting} onPress={form.submitForm} />
      }
      onClose={onClose}
    >
      <FormBody form={form}>
        <PinField autoFocus />
      </FormBody>
    </Sheet>
  );
}

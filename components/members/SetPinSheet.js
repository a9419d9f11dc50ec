import { useTranslation } from 'react-i18next';
import { choosePinSchema } from '../../domain/members/schemas.js';
import { useFeedback } from '../../hooks/useFeedback';
import { useForm } from '../../hooks/useForm';
import { FormSheet } from '../form/FormSheet';
import { PinField } from './PinField';

/** Takes a new PIN twice and passes it to `onSave(pin)`. */
export function SetPinSheet({ hasPin, onSave, onClose }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const form = useForm({
    schema: choosePinSchema,
    initialValues: { pin: '', repeatedPin: '' },
    async onSubmit({ pin }) {
      await onSave(pin);
      showSuccess(t('members.pin.saved'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t(hasPin ? 'members.pin.change' : 'members.pin.set')}
      subtitle={t('members.pin.purpose')}
      onClose={onClose}
    >
      <PinField label={t('members.pin.new')} hint={t('members.pin.format')} submitsForm={false} autoFocus />
      <PinField name="repeatedPin" label={t('members.pin.repeat')} />
    </FormSheet>
  );
}

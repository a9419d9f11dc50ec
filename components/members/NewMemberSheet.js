import { useTranslation } from 'react-i18next';
import { createMemberSchema } from '../../domain/members/schemas.js';
import { useFeedback } from '../../hooks/useFeedback';
import { useCommandForm } from '../../hooks/useForm';
import { useStaff } from '../../providers/StaffContext';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';
import { PinField } from './PinField';

const PHONE_TEXT = /^[+\d\s()-]+$/;

/** `searchText`, which found nobody, fills the name or the phone number. Calls `onCreated({ id, name })`. */
export function NewMemberSheet({ searchText = '', onCreated, onClose }) {
  const { t } = useTranslation();
  const { store } = useStaff();
  const { showSuccess } = useFeedback();
  const form = useCommandForm({
    commandName: 'createMember',
    schema: createMemberSchema,
    input: { storeId: store.id },
    initialValues: { name: '', phone: '', pin: '', [PHONE_TEXT.test(searchText) ? 'phone' : 'name']: searchText },
    onSuccess({ memberId }, { name }) {
      showSuccess(t('members.created', { name }));
      onClose();
      return onCreated({ id: memberId, name });
    },
  });
  return (
    <FormSheet form={form} title={t('members.new')} submitLabel={t('members.create')} onClose={onClose}>
      <TextField name="name" label={t('members.name')} autoCapitalize="words" autoComplete="off" autoFocus />
      <TextField name="phone" label={t('members.phone')} inputMode="tel" autoComplete="off" />
      <PinField label={t('members.pin.optional')} hint={t('members.pin.optionalHint')} />
    </FormSheet>
  );
}

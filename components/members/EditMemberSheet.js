import { useTranslation } from 'react-i18next';
import { updateMemberSchema } from '../../domain/members/schemas.js';
import { formatPhone } from '../../domain/phone.js';
import { useFeedback } from '../../hooks/useFeedback';
import { useCommandForm } from '../../hooks/useForm';
import { useStaff } from '../../providers/StaffContext';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';

export function EditMemberSheet({ member, onClose }) {
  const { t } = useTranslation();
  const { can, chain, store } = useStaff();
  const { showSuccess } = useFeedback();
  const canChangePhone = can('member.adjust');
  const form = useCommandForm({
    commandName: 'updateMember',
    schema: updateMemberSchema,
    input: { storeId: store.id, memberId: member.id },
    initialValues: { name: member.name, phone: formatPhone(member.phone, chain.country) },
    onSuccess() {
      showSuccess(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t('members.editProfile')} onClose={onClose}>
      <TextField name="name" label={t('common.name')} autoCapitalize="words" autoComplete="off" />
      <TextField
        name="phone"
        label={t('members.phone')}
        hint={t(canChangePhone ? 'members.phoneChangeHint' : 'members.phoneLockedHint')}
        inputMode="tel"
        autoComplete="off"
        readOnly={!canChangePhone}
      />
    </FormSheet>
  );
}

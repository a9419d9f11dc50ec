import { useTranslation } from 'react-i18next';
import { updateMemberSchema } from '../../domain/members/schemas.js';
import { formatPhone } from '../../domain/phone.js';
import { useSaveForm } from '../../hooks/useSaveForm';
import { useStaff } from '../../providers/StaffContext';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';

export function EditMemberSheet({ member, onClose }) {
  const { t } = useTranslation();
  const { can, chain, store } = useStaff();
  const canChangePhone = can('member.adjust');
  const form = useSaveForm({
    commandName: 'updateMember',
    schema: updateMemberSchema,
    input: { storeId: store.id, memberId: member.id },
    initialValues: { name: member.name, phone: formatPhone(member.phone, chain.country) },
    onClose,
  });
  return (
    <FormSheet form={form} title={t('members.editProfile')} onClose={onClose}>
      <TextField name="name" label={t('members.name')} autoCapitalize="words" autoComplete="off" />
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

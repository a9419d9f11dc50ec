import { useTranslation } from 'react-i18next';
import { updateStaffSchema } from '../../domain/staff/schemas.js';
import { useSaveForm } from '../../hooks/useSaveForm';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';
import { AssignmentFields } from './AssignmentFields';

export function EditStaffSheet({ staffUser: { id, name, roleId, storeIds }, onClose }) {
  const { t } = useTranslation();
  const form = useSaveForm({
    commandName: 'updateStaff',
    schema: updateStaffSchema,
    input: { userId: id },
    initialValues: { name, roleId, storeIds },

    onClose,
  });
  return (
    <FormSheet form={form} title={name} subtitle={t('staff.appliesAtOnce')} onClose={onClose}>
      <TextField name="name" label={t('staff.name')} autoCapitalize="words" />
      <AssignmentFields />
    </FormSheet>
  );
}

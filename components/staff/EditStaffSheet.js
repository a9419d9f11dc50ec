import { useTranslation } from 'react-i18next';
import { updateStaffSchema } from '../../domain/staff/schemas.js';
import { useFeedback } from '../../hooks/useFeedback';
import { useCommandForm } from '../../hooks/useForm';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';
import { AssignmentFields } from './AssignmentFields';

export function EditStaffSheet({ staffUser: { id, name, roleId, storeIds }, onClose }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const form = useCommandForm({
    commandName: 'updateStaff',
    schema: updateStaffSchema,
    input: { userId: id },
    initialValues: { name, roleId, storeIds },
    onSuccess() {
      showSuccess(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={name} subtitle={t('staff.appliesAtOnce')} onClose={onClose}>
      <TextField name="name" label={t('common.name')} autoCapitalize="words" />
      <AssignmentFields />
    </FormSheet>
  );
}

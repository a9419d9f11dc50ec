import { useTranslation } from 'react-i18next';
import { updateProfileSchema } from '../../domain/staff/schemas.js';
import { useSaveForm } from '../../hooks/useSaveForm';
import { useStaff } from '../../providers/StaffContext';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';
import { ContactRows } from '../staff/ContactRows';
import { Card } from '../ui/Card';

export function ProfileSheet({ onClose }) {
  const { t } = useTranslation();
  const { user } = useStaff();
  const form = useSaveForm({
    commandName: 'updateProfile',
    schema: updateProfileSchema,
    initialValues: { name: user.name },

    onClose,
  });
  return (
    <FormSheet form={form} title={t('me.profile')} onClose={onClose}>
      <TextField name="name" label={t('setup.ownerName')} autoComplete="name" autoCapitalize="words" submitsForm />
      <Card isSubtle>
        <ContactRows staffUser={user} />
      </Card>
    </FormSheet>
  );
}

import { inviteStaffSchema } from '../../domain/staff/schemas.js';
import { useInvitationFeedback } from '../../hooks/staff/useInvitationFeedback';
import { useCommandForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { goBack } from '../../lib/navigation';
import { useStaff } from '../../providers/StaffContext';
import { IdentifierField } from '../auth/IdentifierField';
import { FormScreen } from '../form/FormScreen';
import { TextField } from '../form/TextField';
import { AssignmentFields } from './AssignmentFields';

export function InviteStaffScreen() {
  const { t, language } = useFormat();
  const { chain, store } = useStaff();
  const showInvitationResult = useInvitationFeedback();
  const form = useCommandForm({
    commandName: 'inviteStaff',
    schema: inviteStaffSchema,
    input: { language },
    initialValues: { name: '', identifier: '', country: chain.country, roleId: null, storeIds: [store.id] },
    onSuccess(result, input) {
      showInvitationResult(result, input);
      goBack();
    },
  });
  return (
    <FormScreen form={form} title={t('staff.invite')} subtitle={chain.name} submitLabel={t('staff.sendInvitation')}>
      <TextField name="name" label={t('staff.name')} autoCapitalize="words" />
      <IdentifierField hint={t('staff.identifierHint')} autoComplete="off" />
      <AssignmentFields />
    </FormScreen>
  );
}

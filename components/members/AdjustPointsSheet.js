import { adjustPointsSchema } from '../../domain/members/schemas.js';
import { useFeedback } from '../../hooks/useFeedback';
import { useCommandForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { formatPoints } from '../../lib/members/formatPoints';
import { useStaff } from '../../providers/StaffContext';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';
import { DirectionField } from './DirectionField';

export function AdjustPointsSheet({ member, onClose }) {
  const format = useFormat();
  const { t } = format;
  const { store } = useStaff();
  const { showSuccess } = useFeedback();
  const form = useCommandForm({
    commandName: 'adjustPoints',
    schema: adjustPointsSchema,
    input: { storeId: store.id, memberId: member.id },
    initialValues: { direction: 'add', points: '', reason: '' },
    onSuccess() {
      showSuccess(t('members.adjust.pointsSuccess'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('members.adjust.pointsTitle')}
      subtitle={`${member.name} · ${formatPoints(format, member.points)}`}
      onClose={onClose}
    >
      <DirectionField />
      <TextField name="points" label={t('members.actions.points')} inputMode="numeric" />
      <TextField name="reason" label={t('common.reason')} submitsForm />
    </FormSheet>
  );
}

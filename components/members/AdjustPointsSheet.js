import { adjustPointsSchema } from '../../domain/members/schemas.js';
import { useFormat } from '../../hooks/useFormat';
import { useSaveForm } from '../../hooks/useSaveForm';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { formatPoints } from '../../lib/members/formatPoints';
import { useStaff } from '../../providers/StaffContext';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';
import { DirectionField } from './DirectionField';

export function AdjustPointsSheet({ member, onClose }) {
  const format = useFormat();
  const { t } = format;
  const { store } = useStaff();
  const form = useSaveForm({
    commandName: 'adjustPoints',
    schema: adjustPointsSchema,
    input: { storeId: store.id, memberId: member.id },
    initialValues: { direction: 'add', points: '', reason: '' },
    successMessage: t('members.adjust.pointsSuccess'),
    onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t('members.adjust.pointsTitle')}
      subtitle={joinDetails([member.name, formatPoints(format, member.points)])}
      onClose={onClose}
    >
      <DirectionField />
      <TextField name="points" label={t('members.actions.points')} inputMode="numeric" />
      <TextField name="reason" label={t('common.reason')} submitsForm />
    </FormSheet>
  );
}

import { reopenDaySchema } from '../../domain/closing/schemas.js';
import { useFormat } from '../../hooks/useFormat';
import { useSaveForm } from '../../hooks/useSaveForm';
import { useStaff } from '../../providers/StaffContext';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';
import { Text } from '../ui/Text';

export function ReopenDaySheet({ day, onClose }) {
  const { t, formatDate, formatMoney } = useFormat();
  const { store } = useStaff();
  const dayName = formatDate(day.date, 'medium');
  const form = useSaveForm({
    commandName: 'reopenDay',
    schema: reopenDaySchema,
    input: { storeId: store.id, date: day.date },
    initialValues: { reason: '' },
    successMessage: t('closing.reopened', { day: dayName }),
    onClose,
  });
  return (
    <FormSheet
      isDestructive
      form={form}
      title={t('closing.reopenDate', { day: dayName })}
      submitLabel={t('closing.reopenDay')}
      onClose={onClose}
    >
      <Text color="muted">{t('closing.reopenHint', { amount: formatMoney(day.report.totals.revenue) })}</Text>
      <TextField name="reason" label={t('common.reason')} />
    </FormSheet>
  );
}

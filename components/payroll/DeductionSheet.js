import { addDeductionSchema } from '../../domain/payroll/schemas.js';
import { useFormat } from '../../hooks/useFormat';
import { useSaveForm } from '../../hooks/useSaveForm';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { AmountField } from '../form/AmountField';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';

export function DeductionSheet({ line, onClose }) {
  const { t, formatMonth } = useFormat();
  const form = useSaveForm({
    commandName: 'addDeduction',
    schema: addDeductionSchema,
    input: { userId: line.userId, month: line.period },
    initialValues: { amount: '', reason: '' },
    onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t('payroll.addDeduction')}
      subtitle={joinDetails([line.userName, formatMonth(line.period)])}
      onClose={onClose}
    >
      <AmountField name="amount" label={t('common.amount')} autoFocus />
      <TextField name="reason" label={t('common.reason')} hint={t('payroll.deductionHint', { name: line.userName })} />
    </FormSheet>
  );
}

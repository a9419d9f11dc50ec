import { recordCashMovementSchema } from '../../domain/closing/schemas.js';
import { positiveAmountSchema } from '../../domain/schemas.js';
import { useFormat } from '../../hooks/useFormat';
import { useSaveForm } from '../../hooks/useSaveForm';
import { AmountField } from '../form/AmountField';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';

/** `kind` is 'pay_in' or 'pay_out'. The submit button names the amount. */
export function CashMovementSheet({ shift, kind, onClose }) {
  const { t, formatMoney } = useFormat();
  const form = useSaveForm({
    commandName: 'recordCashMovement',
    movesMoney: true,
    schema: recordCashMovementSchema,
    input: { storeId: shift.storeId, shiftId: shift.id, kind },
    initialValues: { amount: '', reason: '' },
    successMessage: t(`closing.movements.${kind}.recorded`),
    onClose,
  });
  const title = t(`closing.movements.${kind}.action`);
  const { data: amount } = positiveAmountSchema.safeParse(form.values.amount);
  return (
    <FormSheet
      form={form}
      title={title}
      subtitle={t(`closing.movements.${kind}.hint`)}
      submitLabel={amount ? `${title} ${formatMoney(amount)}` : title}
      onClose={onClose}
    >
      <AmountField name="amount" label={t('common.amount')} autoFocus />
      <TextField name="reason" label={t('common.reason')} placeholder={t(`closing.movements.${kind}.example`)} />
    </FormSheet>
  );
}

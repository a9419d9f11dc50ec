import { countCashShiftSchema } from '../../domain/closing/schemas.js';
import { amountSchema } from '../../domain/schemas.js';
import { useCommandForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { AmountField } from '../form/AmountField';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';

/** Ends `shift` with a blind count, and hands the counted shift to `onCounted`. */
export function CountCashSheet({ shift, onCounted, onClose }) {
  const { t, formatMoney } = useFormat();
  const form = useCommandForm({
    commandName: 'countCashShift',
    schema: countCashShiftSchema,
    input: { storeId: shift.storeId, shiftId: shift.id },
    initialValues: { countedAmount: '', note: '' },
    onSuccess: (result) => onCounted(result.shift),
  });
  const { data: amount } = amountSchema.safeParse(form.values.countedAmount);
  return (
    <FormSheet
      form={form}
      title={t('closing.countDrawer')}
      subtitle={t('closing.blindCountHint')}
      submitLabel={amount ? t('closing.endShiftWith', { amount: formatMoney(amount) }) : t('closing.endShift')}
      onClose={onClose}
    >
      <AmountField
        name="countedAmount"
        label={t('closing.cashInDrawer')}
        hint={t('closing.cashInDrawerHint')}
        autoFocus
      />
      <TextField name="note" label={t('closing.handoverNote')} placeholder={t('closing.optional')} />
    </FormSheet>
  );
}

import { openCashShiftSchema } from '../../domain/closing/schemas.js';
import { useFormat } from '../../hooks/useFormat';
import { useSaveForm } from '../../hooks/useSaveForm';
import { useStaff } from '../../providers/StaffContext';
import { AmountField } from '../form/AmountField';
import { FormSheet } from '../form/FormSheet';

/** At a handover, the count of `previousShift` is offered as the float. */
export function StartShiftSheet({ previousShift, onClose }) {
  const { t, formatMoney } = useFormat();
  const { store } = useStaff();
  const form = useSaveForm({
    commandName: 'openCashShift',
    schema: openCashShiftSchema,
    input: { storeId: store.id },
    initialValues: { openingFloat: previousShift?.countedAmount ?? '' },
    successMessage: t('closing.shiftStarted'),
    onClose,
  });
  const hint = previousShift
    ? t('closing.handoverHint', { name: previousShift.closedByName, amount: formatMoney(previousShift.countedAmount) })
    : t('closing.floatHint');
  return (
    <FormSheet form={form} title={t('closing.startShift')} submitLabel={t('closing.start')} onClose={onClose}>
      <AmountField
        name="openingFloat"
        label={t('closing.openingFloat')}
        hint={hint}
        autoFocus={!previousShift}
        submitsForm
      />
    </FormSheet>
  );
}

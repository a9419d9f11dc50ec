import { PAY_BASES, saveBasePaySchema } from '../../domain/payroll/schemas.js';
import { addMonths, getMonthRange } from '../../domain/time.js';
import { useRemoveAction } from '../../hooks/payroll/useRemoveAction';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { useSaveForm } from '../../hooks/useSaveForm';
import { AmountField } from '../form/AmountField';
import { ChoiceField } from '../form/ChoiceField';
import { DateField } from '../form/DateField';
import { FormSheet } from '../form/FormSheet';

/** Adds a pay rate from a date on, or edits the existing `payRate`. */
export function BasePaySheet({ settings, payRate, onClose }) {
  const { t, formatDate } = useFormat();
  const today = useToday();
  const { userId, userName, payRates, lastFinalisedMonth } = settings;
  const form = useSaveForm({
    commandName: 'saveBasePay',
    schema: saveBasePaySchema,
    input: { userId },
    initialValues: payRate ?? { basis: payRates.at(-1)?.basis ?? 'monthly', amount: '', effectiveDate: today },
    onClose,
  });
  const removeAction = useRemoveAction({
    commandName: 'removeBasePay',
    input: { userId, effectiveDate: payRate?.effectiveDate },
    onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t('payroll.base')}
      subtitle={payRate ? t('payroll.fromDate', { date: formatDate(payRate.effectiveDate, 'long') }) : userName}
      secondaryAction={payRate && removeAction}
      onClose={onClose}
    >
      <ChoiceField
        name="basis"
        label={t('payroll.payBasis')}
        options={PAY_BASES.map((value) => ({ value, label: t(`payroll.payBases.${value}`) }))}
      />
      <AmountField name="amount" label={t(`payroll.amountLabels.${form.values.basis}`)} />
      {!payRate && (
        <DateField
          name="effectiveDate"
          label={t('payroll.effectiveDate')}
          hint={t('payroll.effectiveDateHint')}
          minDate={lastFinalisedMonth ? getMonthRange(addMonths(lastFinalisedMonth, 1)).startDate : undefined}
        />
      )}
    </FormSheet>
  );
}

import { getMethodTotal, listReversedBills } from '../../domain/closing/dayReport.js';
import { closeDaySchema } from '../../domain/closing/schemas.js';
import { subtractAmount } from '../../domain/money.js';
import { amountSchema } from '../../domain/schemas.js';
import { addDays } from '../../domain/time.js';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { useSaveForm } from '../../hooks/useSaveForm';
import { describeVariance } from '../../lib/closing/formatClosing';
import { useStaff } from '../../providers/StaffContext';
import { AmountField } from '../form/AmountField';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';
import { Banner } from '../ui/Banner';

function MobileComparison({ recordedAmount, typedAmount }) {
  const format = useFormat();
  const { data: providerAmount } = amountSchema.safeParse(typedAmount);
  if (!providerAmount) return null;
  const { label, tone } = describeVariance(format, subtractAmount(providerAmount, recordedAmount));
  return <Banner tone={tone} message={format.t('closing.mobileComparison', { result: label })} />;
}

export function CloseDaySheet({ day, onClose }) {
  const { t, formatDate, formatMoney } = useFormat();
  const { store } = useStaff();
  const today = useToday();
  const { date, report } = day;
  const dayName = formatDate(date, 'medium');
  const recordedAmount = getMethodTotal(report, 'mobile');
  const reversedBills = listReversedBills(report);
  const carriedCount = report.carriedBills.length - reversedBills.length;
  const form = useSaveForm({
    commandName: 'closeDay',
    schema: closeDaySchema,
    input: { storeId: store.id, date },
    initialValues: { providerMobileTotal: '', note: '' },
    successMessage: t('closing.hint.closed', { day: dayName }),
    onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t('closing.closeDate', { day: dayName })}
      subtitle={t('closing.closeHint')}
      submitLabel={t('closing.closeWith', { amount: formatMoney(report.totals.revenue) })}
      onClose={onClose}
    >
      {date === today && (
        <Banner tone="warning" message={t('closing.earlyClose', { day: formatDate(addDays(date, 1), 'medium') })} />
      )}
      {reversedBills.map(({ sessionId, amount }) => (
        <Banner key={sessionId} tone="warning" message={t('closing.reversedBill', { amount: formatMoney(amount) })} />
      ))}
      {carriedCount > 0 && <Banner message={t('closing.carriedCount', { count: carriedCount })} />}
      <AmountField
        name="providerMobileTotal"
        label={t('closing.providerTotalLabel')}
        placeholder={t('closing.optional')}
        hint={t('closing.providerTotalHint', { amount: formatMoney(recordedAmount) })}
      />
      <MobileComparison recordedAmount={recordedAmount} typedAmount={form.values.providerMobileTotal} />
      <TextField name="note" label={t('common.note')} placeholder={t('closing.optional')} />
    </FormSheet>
  );
}

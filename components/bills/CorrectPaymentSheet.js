import { correctPaymentMethodSchema } from '../../domain/checkout/schemas.js';
import { listPaymentCorrections } from '../../domain/sessions/payments.js';
import { useSaveForm } from '../../hooks/useSaveForm';
import { useFormat } from '../../hooks/useFormat';
import { ReasonField } from '../checkout/ReasonField';
import { ChoiceField } from '../form/ChoiceField';
import { FormSheet } from '../form/FormSheet';

export function CorrectPaymentSheet({ session, onClose }) {
  const { t, formatMessage } = useFormat();
  const corrections = listPaymentCorrections(session.receipt);
  const form = useSaveForm({
    commandName: 'correctPaymentMethod',
    movesMoney: true,
    schema: correctPaymentMethodSchema,
    initialValues: { paymentIndex: corrections[0].paymentIndex, reason: '' },
    toInput: (values) => ({
      ...values,
      storeId: session.storeId,
      sessionId: session.id,
      method: corrections.find(({ paymentIndex }) => paymentIndex === values.paymentIndex).method,
    }),
    successMessage: t('checkout.correct.done'),
    onClose,
  });
  const options = corrections.map(({ paymentIndex, amount, method }) => ({
    value: paymentIndex,
    label: formatMessage(`checkout.correct.to.${method}`, { amount }),
  }));
  return (
    <FormSheet
      form={form}
      title={t('checkout.correct.title')}
      subtitle={t('checkout.receiptNumber', { number: session.receipt.number })}
      submitLabel={t('checkout.correct.submit')}
      onClose={onClose}
    >
      <ChoiceField name="paymentIndex" label={t('checkout.correct.payment')} options={options} />
      <ReasonField suggestions={['wrongButton', 'paidOtherWay']} />
    </FormSheet>
  );
}

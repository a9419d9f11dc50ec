import { reasonedSessionSchema } from '../../domain/checkout/schemas.js';
import { useSaveForm } from '../../hooks/useSaveForm';
import { useFormat } from '../../hooks/useFormat';
import { listPaymentRows } from '../../lib/checkout/describeBill';
import { ReasonField } from '../checkout/ReasonField';
import { ValueRows } from '../checkout/ValueRows';
import { FormSheet } from '../form/FormSheet';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function ReverseSheet({ session, onClose }) {
  const format = useFormat();
  const { t, formatMessage } = format;
  const { number, amountDue: amount, payments } = session.receipt;
  const form = useSaveForm({
    commandName: 'reverseSettlement',
    movesMoney: true,
    schema: reasonedSessionSchema,
    input: { storeId: session.storeId, sessionId: session.id },
    initialValues: { reason: '' },
    successMessage: formatMessage('checkout.reverse.done', { amount }),
    onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t('checkout.reverse.title')}
      subtitle={t('checkout.receiptNumber', { number })}
      submitLabel={formatMessage('checkout.reverse.submit', { amount })}
      isDestructive
      onClose={onClose}
    >
      <Text color="muted">{t('checkout.reverse.message')}</Text>
      {payments.length > 0 && (
        <Card isSubtle>
          <Text variant="label" color="muted">
            {t('checkout.reverse.goesBack')}
          </Text>
          <ValueRows rows={listPaymentRows(format, { payments })} />
        </Card>
      )}
      <ReasonField suggestions={['wrongTable', 'wrongItems', 'complaint']} />
    </FormSheet>
  );
}

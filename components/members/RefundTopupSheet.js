import { refundTopupSchema } from '../../domain/members/schemas.js';
import { subtractAmount } from '../../domain/money.js';
import { useCardChangeForm } from '../../hooks/members/useCardChangeForm';
import { useFormat } from '../../hooks/useFormat';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';
import { Card } from '../ui/Card';
import { ValueRow } from '../ui/ValueRow';

export function RefundTopupSheet({ topup, onClose }) {
  const { t, formatMessage, formatMoney } = useFormat();

  const amount = subtractAmount(topup.amount, topup.bonusAmount);
  const form = useCardChangeForm({
    commandName: 'refundTopup',
    schema: refundTopupSchema,
    input: { storeId: topup.storeId, cardChangeId: topup.id },
    initialValues: { reason: '' },
    successKey: 'members.refund.success',
    successValues: { amount },
    onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t('members.refund.title')}
      subtitle={topup.memberName}
      submitLabel={formatMessage('members.refund.submit', { amount })}
      isDestructive
      onClose={onClose}
    >
      <Card isSubtle>
        <ValueRow label={t('members.refund.giveBack')} value={formatMoney(amount)} isTotal />
        <ValueRow label={t('members.method')} value={t(`paymentMethods.${topup.method}`)} />
        <ValueRow label={t('members.takenOffCard')} value={formatMoney(topup.amount)} />
      </Card>
      <TextField name="reason" label={t('common.reason')} submitsForm />
    </FormSheet>
  );
}

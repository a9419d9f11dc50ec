import { voucherPayoutSchema } from '../../domain/vouchers/schemas.js';
import { formatVoucherCode } from '../../domain/vouchers/voucherCode.js';
import { useFormat } from '../../hooks/useFormat';
import { useSaveForm } from '../../hooks/useSaveForm';
import { getTypedAmount } from '../../lib/members/getTypedAmount';
import { AmountField } from '../form/AmountField';
import { FormSheet } from '../form/FormSheet';

export function VoucherPayoutSheet({ voucher, onClose }) {
  const { t, formatMessage } = useFormat();
  const form = useSaveForm({
    commandName: 'recordVoucherPayout',
    movesMoney: true,
    schema: voucherPayoutSchema,
    input: { storeId: voucher.storeId, code: voucher.id },
    initialValues: { amount: voucher.settleValue },
    successMessage: t('vouchers.payoutRecorded'),
    onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t('vouchers.markPaid')}
      subtitle={formatVoucherCode(voucher.id)}
      submitLabel={formatMessage('vouchers.recordAmount', { amount: getTypedAmount(form.values.amount) })}
      onClose={onClose}
    >
      <AmountField name="amount" label={t('vouchers.amountReceived')} hint={t('vouchers.singlePayoutHint')} />
    </FormSheet>
  );
}

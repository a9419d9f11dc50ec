import { refundVoucherSchema } from '../../domain/vouchers/schemas.js';
import { useFormat } from '../../hooks/useFormat';
import { useSaveForm } from '../../hooks/useSaveForm';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';
import { Text } from '../ui/Text';

export function RefundVoucherSheet({ voucher, onClose }) {
  const { t, formatMessage } = useFormat();
  const form = useSaveForm({
    commandName: 'refundVoucher',
    schema: refundVoucherSchema,
    input: { storeId: voucher.storeId, code: voucher.id },
    initialValues: { reason: '' },
    successMessage: t('vouchers.refunded'),
    onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t('vouchers.markRefunded')}
      submitLabel={t('vouchers.confirmRefund')}
      isDestructive
      onClose={onClose}
    >
      <Text color="muted">{formatMessage('vouchers.refundHint', { code: voucher.id, amount: voucher.faceValue })}</Text>
      <TextField name="reason" label={t('common.reason')} submitsForm />
    </FormSheet>
  );
}

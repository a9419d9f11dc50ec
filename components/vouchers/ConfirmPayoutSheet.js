import { isPositiveAmount, negateAmount, subtractAmount, ZERO_AMOUNT } from '../../domain/money.js';
import { useCommand } from '../../hooks/useCommand';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import { Banner } from '../ui/Banner';
import { ConfirmSheet } from '../ui/ConfirmSheet';

/** `payout` holds the values of PayoutSheet, and `receivable` is the resource of `previewPayout` for them. */
export function ConfirmPayoutSheet({ payout, receivable, onRecorded, onClose }) {
  const { t, formatMessage } = useFormat();
  const { showSuccess } = useFeedback();
  const recordPayout = useCommand('recordPayout', { movesMoney: true });
  const { expectedAmount, voucherCount } = receivable.data;

  const shortfall = subtractAmount(expectedAmount, payout.amount);
  const differenceText = isPositiveAmount(shortfall)
    ? formatMessage('vouchers.payoutShort', { amount: shortfall })
    : formatMessage('vouchers.payoutOver', { amount: negateAmount(shortfall) });

  async function handleConfirm() {
    try {
      await recordPayout({ ...payout, expectedAmount });
    } catch (error) {
      if (error.reason === 'RECEIVABLE_CHANGED') receivable.retry();
      throw error;
    }
    showSuccess(t('vouchers.payoutRecorded'));
    onRecorded();
  }

  return (
    <ConfirmSheet
      title={formatMessage('vouchers.confirmPayout', {
        amount: payout.amount,
        platform: t(`platforms.${payout.platform}`),
      })}
      message={t('vouchers.confirmPayoutHint', { count: voucherCount })}
      confirmLabel={t('vouchers.record')}
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      {shortfall !== ZERO_AMOUNT && <Banner tone="warning" message={differenceText} />}
    </ConfirmSheet>
  );
}

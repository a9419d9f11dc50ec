import { useBillCommand } from '../../hooks/checkout/useBillCommand';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import { ConfirmSheet } from '../ui/ConfirmSheet';

/** Takes the place of the discount and gift forms while a request waits for approval. */
export function PendingReductionSheet({ session, amount, onClose }) {
  const { t, formatMessage } = useFormat();
  const { showSuccess } = useFeedback();
  const withdrawRequest = useBillCommand('withdrawDiscountRequest', session);

  async function handleWithdraw() {
    await withdrawRequest();
    showSuccess(t('checkout.pending.withdrawn'));
  }

  return (
    <ConfirmSheet
      title={t('checkout.pending.title')}
      message={formatMessage('checkout.pending.message', { amount })}
      cancelLabel={t('checkout.pending.keepWaiting')}
      confirmLabel={t('checkout.pending.withdraw')}
      isDestructive
      onConfirm={handleWithdraw}
      onClose={onClose}
    />
  );
}

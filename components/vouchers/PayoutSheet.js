import { useState } from 'react';
import { compareAmounts, subtractAmount } from '../../domain/money.js';
import { payoutFormSchema } from '../../domain/vouchers/schemas.js';
import { useCommand } from '../../hooks/useCommand';
import { useFeedback } from '../../hooks/useFeedback';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { useServerQuery } from '../../hooks/useServerQuery';
import { listPlatformOptions } from '../../lib/vouchers/voucherDisplay';
import { AmountField } from '../form/AmountField';
import { DateField } from '../form/DateField';
import { FormSheet } from '../form/FormSheet';
import { SelectField } from '../form/SelectField';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ResourceView } from '../ui/ResourceView';
import { ValueRow } from '../ui/ValueRow';
import { StoreField } from './StoreField';

function ConfirmPayoutSheet({ payout, receivable, onRecorded, onClose }) {
  const { t, formatMessage, formatSignedMoney } = useFormat();
  const { showSuccess } = useFeedback();
  const recordPayout = useCommand('recordPayout', { movesMoney: true });
  const { expectedAmount, voucherCount } = receivable.data;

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
      {compareAmounts(payout.amount, expectedAmount) !== 0 && (
        <Banner
          tone="warning"
          message={t('vouchers.payoutDifference', {
            difference: formatSignedMoney(subtractAmount(payout.amount, expectedAmount)),
          })}
        />
      )}
    </ConfirmSheet>
  );
}

/** Records one transfer from a platform against every voucher that it owes up to a date. */
export function PayoutSheet({ storeId, platform, onClose }) {
  const { t, formatMoney } = useFormat();
  const today = useToday();
  const [payout, setPayout] = useState(null);
  const form = useForm({
    schema: payoutFormSchema,
    initialValues: { storeId, platform, endDate: today, amount: '' },
    onSubmit: setPayout,
  });
  const { amount, ...scope } = form.values;
  const receivable = useServerQuery('previewPayout', scope);

  return (
    <FormSheet form={form} title={t('vouchers.recordPayout')} submitLabel={t('vouchers.review')} onClose={onClose}>
      <StoreField />
      <SelectField name="platform" label={t('vouchers.platform')} options={listPlatformOptions(t)} />
      <DateField name="endDate" label={t('vouchers.redeemedUpTo')} maxDate={today} />
      <ResourceView resource={receivable}>
        {({ voucherCount, expectedAmount }) =>
          voucherCount === 0 ? (
            <Banner message={t('errors.NOTHING_RECEIVABLE')} />
          ) : (
            <Card isSubtle>
              <ValueRow
                label={t('vouchers.expectedFor', { count: voucherCount })}
                value={formatMoney(expectedAmount)}
              />
            </Card>
          )
        }
      </ResourceView>
      <AmountField name="amount" label={t('vouchers.amountReceived')} />
      {payout && receivable.data && (
        <ConfirmPayoutSheet
          payout={payout}
          receivable={receivable}
          onRecorded={onClose}
          onClose={() => setPayout(null)}
        />
      )}
    </FormSheet>
  );
}

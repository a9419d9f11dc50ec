import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { payoutFormSchema } from '../../domain/vouchers/schemas.js';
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
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ResourceView } from '../ui/ResourceView';
import { ValueRow } from '../ui/ValueRow';
import { ConfirmPayoutSheet } from './ConfirmPayoutSheet';
import { VoucherStoreField } from './VoucherStoreField';

function ExpectedPayout({ receivable }) {
  const { t, formatMoney } = useFormat();
  if (!receivable.data && receivable.error) return <ResourceView resource={receivable}>{() => null}</ResourceView>;
  const { voucherCount, expectedAmount } = receivable.data ?? {};
  if (voucherCount === 0) return <Banner message={t('errors.NOTHING_RECEIVABLE')} />;
  return (
    <Card isSubtle>
      {receivable.data ? (
        <ValueRow label={t('vouchers.expectedFor', { count: voucherCount })} value={formatMoney(expectedAmount)} />
      ) : (
        <ValueRow label={t('states.loading')} value="" />
      )}
    </Card>
  );
}

/** Records one transfer from a platform against every voucher that it owes up to a date. */
export function PayoutSheet({ storeId, platform, onClose }) {
  const { t } = useTranslation();
  const today = useToday();
  const [payout, setPayout] = useState(null);
  const form = useForm({
    schema: payoutFormSchema,
    initialValues: { storeId, platform, endDate: today, amount: '' },
    onSubmit: setPayout,
  });
  const { amount, ...scope } = form.values;
  const receivable = useServerQuery('previewPayout', scope);
  const isOwed = receivable.data?.voucherCount > 0;

  const footer = <Button flex={1} label={t('vouchers.review')} disabled={!isOwed} onPress={form.submitForm} />;
  const fullAmountButton = isOwed && (
    <Button
      variant="link"
      label={t('vouchers.inFull')}
      onPress={() => form.setFieldValue('amount', receivable.data.expectedAmount)}
    />
  );

  return (
    <FormSheet form={form} title={t('vouchers.recordPayout')} footer={footer} onClose={onClose}>
      <VoucherStoreField />
      <SelectField name="platform" label={t('vouchers.platform')} options={listPlatformOptions(t)} />
      <DateField name="endDate" label={t('vouchers.redeemedUpTo')} maxDate={today} />
      <ExpectedPayout receivable={receivable} />
      <AmountField name="amount" label={t('vouchers.amountReceived')} trailing={fullAmountButton} />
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

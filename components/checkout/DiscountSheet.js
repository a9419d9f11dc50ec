import { useState } from 'react';
import { calculateRoundingDiscount } from '../../domain/checkout/reductions.js';
import { applyDiscountSchema } from '../../domain/checkout/schemas.js';
import { isPositiveAmount, scaleAmount, subtractAmount, sumAmounts } from '../../domain/money.js';
import { useBillCommand } from '../../hooks/checkout/useBillCommand';
import { useReductionForm } from '../../hooks/checkout/useReductionForm';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import { AmountField } from '../form/AmountField';
import { FormSheet } from '../form/FormSheet';
import { Chip } from '../ui/Chip';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { PendingReductionSheet } from './PendingReductionSheet';
import { ReasonField } from './ReasonField';

const SUGGESTED_PERCENTS = [5, 10, 20, 50];

function DiscountForm({ session, onClose }) {
  const { t, formatMoney } = useFormat();
  const { showSuccess } = useFeedback();
  const removeDiscount = useBillCommand('removeDiscount', session);
  const [{ amount = '', reason = '' }] = useState(session.discount ?? {});
  const { form, totals, limitText, submitLabel } = useReductionForm({
    session,
    type: 'discount',
    commandName: 'applyDiscount',
    schema: applyDiscountSchema,
    initialValues: { amount, reason },
    onClose,
  });
  const undiscountedAmount = sumAmounts([totals.amountDue, totals.discountAmount]);
  const roundingAmount = calculateRoundingDiscount(undiscountedAmount);

  function handleRoundDown() {
    form.setValues({ amount: roundingAmount, reason: t('checkout.reasons.roundedDown') });
  }

  async function handleRemove() {
    await removeDiscount();
    showSuccess(t('checkout.discountRemoved'));
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={t('checkout.discount')}
      subtitle={t('checkout.discountBase', { amount: formatMoney(undiscountedAmount) })}
      submitLabel={submitLabel}
      secondaryAction={amount !== '' && { label: t('common.remove'), onPress: handleRemove }}
      onClose={onClose}
    >
      <Column gap="xxs">
        <AmountField name="amount" label={t('checkout.amountOff')} hint={limitText} />
        <Row wrap style={{ rowGap: 0 }}>
          {SUGGESTED_PERCENTS.map((percent) => (
            <Chip
              key={percent}
              label={`${percent}%`}
              onPress={() => form.setFieldValue('amount', scaleAmount(undiscountedAmount, percent, 100))}
            />
          ))}
          {isPositiveAmount(roundingAmount) && (
            <Chip
              label={t('checkout.roundDown', {
                amount: formatMoney(subtractAmount(undiscountedAmount, roundingAmount)),
              })}
              onPress={handleRoundDown}
            />
          )}
        </Row>
      </Column>
      <ReasonField suggestions={['regular', 'roundedDown', 'complaint']} />
    </FormSheet>
  );
}

export function DiscountSheet({ session, onClose }) {
  const [pendingReduction] = useState(session.pendingReduction);
  return pendingReduction ? (
    <PendingReductionSheet session={session} amount={pendingReduction.amount} onClose={onClose} />
  ) : (
    <DiscountForm session={session} onClose={onClose} />
  );
}

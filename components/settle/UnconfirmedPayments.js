import { calculateChange } from '../../domain/checkout/settlement.js';
import { useFormat } from '../../hooks/useFormat';
import { listPaymentRows } from '../../lib/checkout/describeBill';
import { ValueRows } from '../checkout/ValueRows';
import { Card } from '../ui/Card';
import { ValueRow } from '../ui/ValueRow';

/** What was entered for a settlement that has no receipt yet, so that the guest can still be given their change. */
export function UnconfirmedPayments({ input: { expectedAmountDue, payments, cashTendered } }) {
  const format = useFormat();
  return (
    <Card>
      <ValueRow isTotal label={format.t('common.total')} value={format.formatMoney(expectedAmountDue)} />
      <ValueRows rows={listPaymentRows(format, { payments, ...calculateChange(payments, cashTendered) })} />
    </Card>
  );
}

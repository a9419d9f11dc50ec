import { ENTRY_METHODS } from '../../domain/checkout/paymentPlan.js';
import { useHoldAction } from '../../hooks/sessions/useHoldAction';
import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { getSplitStatus } from '../../lib/checkout/splitStatus';
import { checkoutSizes, PAYMENT_METHOD_STYLES } from '../../lib/design/checkout';
import { useStaff } from '../../providers/StaffContext';
import { Button } from '../ui/Button';

/** One tap pays the whole bill by one method. Once a split is begun, a single Settle button takes their place. */
export function SettleFooter({ session, form, onChooseMember }) {
  const { t, formatMoney } = useFormat();
  const { can } = useStaff();
  const isNarrow = useLayout().width < checkoutSizes.narrowScreenWidth;
  const holdSession = useHoldAction(session);
  const { blocker, quote, plan, bill } = form;

  if (blocker === 'amountChanged') {
    const label = t('checkout.settle.confirmAmount', { amount: formatMoney(bill.amountDue) });
    return <Button flex={1} label={label} onPress={quote.confirmAmount} />;
  }
  if (blocker === 'offline') {
    return (
      <>
        {session.status === 'open' && can('table.operate') && (
          <Button variant="secondary" icon="bookmark" label={t('order.hold')} onPress={holdSession} />
        )}
        <Button flex={1} disabled icon={isNarrow ? null : 'wifi-off'} label={t('checkout.settle.offline')} />
      </>
    );
  }
  if (blocker) return <Button flex={1} disabled isLoading label={t(`checkout.settle.${blocker}`)} />;
  if (plan.payments.length === 0 && plan.refusalReason) {
    const hasMember = bill.memberBalance !== null;
    return ENTRY_METHODS.filter((method) => method !== 'member_card' || hasMember || can('member.view')).map(
      (method) => (
        <Button
          key={method}
          flex={1}
          icon={isNarrow ? null : PAYMENT_METHOD_STYLES[method].icon}
          label={t(`checkout.payInFull.${method}`)}
          onPress={() => (method === 'member_card' && !hasMember ? onChooseMember() : form.payInFull(method))}
        />
      ),
    );
  }
  const status = getSplitStatus(plan);
  return (
    <Button
      flex={1}
      disabled={plan.refusalReason !== null}
      label={t(`checkout.settleButton.${status.name}`, { amount: formatMoney(status.amount) })}
      onPress={form.submitDraft}
    />
  );
}

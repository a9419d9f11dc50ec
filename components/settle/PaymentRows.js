import { ENTRY_METHODS } from '../../domain/checkout/paymentPlan.js';
import { ZERO_AMOUNT } from '../../domain/money.js';
import { useFormat } from '../../hooks/useFormat';
import { PAYMENT_METHOD_STYLES } from '../../lib/design/checkout';
import { useStaff } from '../../providers/StaffContext';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { AmountRow } from './AmountRow';

export function PaymentRows({ session, form, paymentDraft, onEnter, onRemoveVoucher, onOpenSheet }) {
  const { t, formatMoney, formatMessage } = useFormat();
  const { can } = useStaff();
  const { plan, bill, cardBalance } = form;
  const { draft } = paymentDraft;

  const cardProps = {
    hint: cardBalance ? t('checkout.settle.balance', { amount: formatMoney(cardBalance) }) : session.member?.name,
    errorMessage:
      plan.refusalReason === 'INSUFFICIENT_BALANCE'
        ? formatMessage('errors.INSUFFICIENT_BALANCE', { balance: cardBalance })
        : null,
  };
  const hasCardRow = Boolean(session.memberId) || draft.entries.member_card !== '';
  const methods = ENTRY_METHODS.filter((method) => method !== 'member_card' || hasCardRow);
  const vouchers = [
    ...(session.package?.voucherCode ? [{ code: session.package.voucherCode, detail: session.package.name }] : []),
    ...draft.vouchers.map(({ code, platform, faceValue }) => ({
      code,
      detail: t('checkout.settle.voucherWorth', {
        platform: t(`platforms.${platform}`),
        amount: formatMoney(faceValue),
      }),
    })),
  ];

  return (
    <RowGroup>
      {methods.map((method) => (
        <AmountRow
          key={method}
          method={method}
          hint={t('checkout.settle.takeRest')}
          entry={draft.entries[method]}
          isSelected={paymentDraft.selectedMethod === method}
          onTakeRemainder={() => paymentDraft.fillRemainder(method, bill)}
          onFocus={() => paymentDraft.selectMethod(method)}
          onChangeText={(text) => paymentDraft.setEntry(method, text)}
          onSubmitEditing={onEnter}
          {...(method === 'member_card' &&
            (session.memberId ? cardProps : { errorMessage: t('errors.MEMBER_REQUIRED') }))}
        />
      ))}
      {!hasCardRow && can('member.view') && (
        <ListRow
          {...PAYMENT_METHOD_STYLES.member_card}
          title={t('paymentMethods.member_card')}
          subtitle={t('checkout.settle.chooseMember')}
          onPress={() => onOpenSheet('member')}
        />
      )}
      {vouchers.map(({ code, detail }) => (
        <ListRow
          key={code}
          icon="check"
          tone={PAYMENT_METHOD_STYLES.voucher.tone}
          title={code}
          subtitle={detail}
          value={formatMoney(plan.payments.find(({ voucherCode }) => voucherCode === code)?.amount ?? ZERO_AMOUNT)}
          trailing={
            <IconButton
              icon="x"
              isPlain
              color="muted"
              label={t('checkout.settle.removeVoucher', { code })}
              onPress={() => onRemoveVoucher(code)}
            />
          }
        />
      ))}
      <ListRow
        {...PAYMENT_METHOD_STYLES.voucher}
        title={t('paymentMethods.voucher')}
        subtitle={t('checkout.settle.scanOrType')}
        onPress={() => onOpenSheet('voucher')}
      />
    </RowGroup>
  );
}

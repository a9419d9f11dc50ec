import { calculateForfeitedBonus, getPaidInBalance } from '../../domain/members/cardBalance.js';
import { exchangeBalanceSchema } from '../../domain/members/schemas.js';
import { getMinAmount, isPositiveAmount, subtractAmount, sumAmounts } from '../../domain/money.js';
import { useCardChangeForm } from '../../hooks/members/useCardChangeForm';
import { useFormat } from '../../hooks/useFormat';
import { getTypedAmount } from '../../lib/members/getTypedAmount';
import { useStaff } from '../../providers/StaffContext';
import { AmountField } from '../form/AmountField';
import { FormSheet } from '../form/FormSheet';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ValueRow } from '../ui/ValueRow';
import { PinField } from './PinField';

export function ExchangeSheet({ member, onClose }) {
  const { t, formatMessage, formatMoney } = useFormat();
  const { store } = useStaff();

  const form = useCardChangeForm({
    commandName: 'exchangeBalance',
    schema: exchangeBalanceSchema,
    input: { storeId: store.id, memberId: member.id },
    initialValues: { amount: '', pin: '' },
    successKey: 'members.exchange.success',
    onClose,
  });
  const paidInBalance = getPaidInBalance(member);
  const amount = getTypedAmount(form.values.amount);
  const payableAmount = getMinAmount(amount, paidInBalance);
  const forfeitedBonus = calculateForfeitedBonus(member, payableAmount);
  const balanceAfter = subtractAmount(member.balance, sumAmounts([payableAmount, forfeitedBonus]));

  return (
    <FormSheet
      form={form}
      title={t('members.changes.cash_exchange')}
      subtitle={member.name}
      submitLabel={formatMessage('members.exchange.submit', { amount })}
      onClose={onClose}
    >
      <AmountField
        name="amount"
        label={t('members.exchange.amount')}
        hint={formatMessage('members.exchange.limit', { balance: paidInBalance })}
        trailing={
          isPositiveAmount(paidInBalance) && (
            <Button
              variant="link"
              label={t('common.all')}
              onPress={() => form.setFieldValue('amount', paidInBalance)}
            />
          )
        }
      />
      <Card isSubtle>
        <ValueRow label={t('members.exchange.forfeited')} value={formatMoney(forfeitedBonus)} />
        <ValueRow label={t('members.balanceAfter')} value={formatMoney(balanceAfter)} />
      </Card>
      {member.hasPin && <PinField hint={t('members.pin.enterHint')} />}
    </FormSheet>
  );
}

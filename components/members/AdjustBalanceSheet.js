import { adjustBalanceSchema, BALANCE_PARTS } from '../../domain/members/schemas.js';
import { useCardChangeForm } from '../../hooks/members/useCardChangeForm';
import { useFormat } from '../../hooks/useFormat';
import { getTypedAmount } from '../../lib/members/getTypedAmount';
import { useStaff } from '../../providers/StaffContext';
import { AmountField } from '../form/AmountField';
import { ChoiceField } from '../form/ChoiceField';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';
import { DirectionField } from './DirectionField';

export function AdjustBalanceSheet({ member, onClose }) {
  const { t, formatMessage } = useFormat();
  const { store } = useStaff();

  const form = useCardChangeForm({
    commandName: 'adjustBalance',
    schema: adjustBalanceSchema,
    input: { storeId: store.id, memberId: member.id },
    initialValues: { direction: 'add', part: 'bonus', amount: '', reason: '' },
    successKey: 'members.adjust.balanceSuccess',
    onClose,
  });
  const amount = getTypedAmount(form.values.amount);
  return (
    <FormSheet
      form={form}
      title={t('members.adjust.balanceTitle')}
      subtitle={t('members.adjust.balanceHint')}
      submitLabel={formatMessage(`members.adjust.submit.${form.values.direction}`, { amount })}
      onClose={onClose}
    >
      <DirectionField />
      <ChoiceField
        name="part"
        label={t('members.adjust.part')}
        options={BALANCE_PARTS.map((value) => ({ value, label: t(`members.parts.${value}`) }))}
      />
      <AmountField name="amount" label={t('common.amount')} />
      <TextField name="reason" label={t('common.reason')} submitsForm />
    </FormSheet>
  );
}

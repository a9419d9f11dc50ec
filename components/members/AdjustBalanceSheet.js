import { adjustBalanceSchema, BALANCE_PARTS } from '../../domain/members/schemas.js';
import { ZERO_AMOUNT } from '../../domain/money.js';
import { amountSchema } from '../../domain/schemas.js';
import { usePostingFeedback } from '../../hooks/members/usePostingFeedback';
import { useCommandForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { useStaff } from '../../providers/StaffContext';
import { AmountField } from '../form/AmountField';
import { ChoiceField } from '../form/ChoiceField';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';
import { DirectionField } from './DirectionField';

export function AdjustBalanceSheet({ member, onClose }) {
  const { t, formatMessage } = useFormat();
  const { store } = useStaff();
  const showPosted = usePostingFeedback();
  const form = useCommandForm({
    commandName: 'adjustBalance',
    movesMoney: true,
    schema: adjustBalanceSchema,
    input: { storeId: store.id, memberId: member.id },
    initialValues: { direction: 'add', part: 'bonus', amount: '', reason: '' },
    onSuccess({ balanceAfter, businessDate }) {
      showPosted(formatMessage('members.adjust.balanceSuccess', { balance: balanceAfter }), businessDate);
      onClose();
    },
  });
  const amount = amountSchema.safeParse(form.values.amount).data ?? ZERO_AMOUNT;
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

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveTierSchema } from '../../domain/members/schemas.js';
import { useCommand } from '../../hooks/useCommand';
import { useFeedback } from '../../hooks/useFeedback';
import { useSaveForm } from '../../hooks/useSaveForm';
import { AmountField } from '../form/AmountField';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';
import { ConfirmSheet } from '../ui/ConfirmSheet';

export function TierSheet({ rule: { id: tierId, name = '', minSpend = '', discountPct = '0' }, onClose }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const deleteTier = useCommand('deleteTier');
  const [isRemoving, setIsRemoving] = useState(false);
  const form = useSaveForm({
    commandName: 'saveTier',
    schema: saveTierSchema,
    input: { tierId },
    initialValues: { name, minSpend, discountPct: String(Number(discountPct)) },
    onClose,
  });

  async function handleRemove() {
    await deleteTier({ tierId });
    showSuccess(t('members.tiers.removed'));
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={tierId ? name : t('members.tiers.add')}
      secondaryAction={tierId && { label: t('common.remove'), onPress: () => setIsRemoving(true) }}
      onClose={onClose}
    >
      <TextField name="name" label={t('common.name')} />
      <AmountField name="minSpend" label={t('members.tiers.minSpend')} hint={t('members.tiers.minSpendHint')} />
      <TextField name="discountPct" label={t('members.tiers.discount')} inputMode="decimal" submitsForm />
      {isRemoving && (
        <ConfirmSheet
          title={t('members.tiers.removeTitle', { name })}
          message={t('members.tiers.removeMessage')}
          confirmLabel={t('common.remove')}
          isDestructive
          onConfirm={handleRemove}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </FormSheet>
  );
}

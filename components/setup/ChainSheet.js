import { useTranslation } from 'react-i18next';
import { updateChainSchema } from '../../domain/setup/schemas.js';
import { useSaveForm } from '../../hooks/useSaveForm';
import { useStaff } from '../../providers/StaffContext';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';
import { ChainFields } from './ChainFields';

export function ChainSheet({ onClose }) {
  const { t } = useTranslation();
  const { name, country, currency, discountLimitPct } = useStaff().chain;
  const form = useSaveForm({
    commandName: 'updateChain',
    schema: updateChainSchema,
    initialValues: { name, country, currency, discountLimitPct: String(discountLimitPct) },

    onClose,
  });
  return (
    <FormSheet form={form} title={t('business.edit')} onClose={onClose}>
      <ChainFields />
      <TextField
        name="discountLimitPct"
        label={t('business.discountLimit')}
        hint={t('business.discountLimitHint')}
        inputMode="numeric"
      />
    </FormSheet>
  );
}

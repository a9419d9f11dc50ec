import { useTranslation } from 'react-i18next';
import { fromCents } from '../../domain/money.js';
import { saveCoachSchema } from '../../domain/payroll/schemas.js';
import { useSaveForm } from '../../hooks/useSaveForm';
import { AmountField } from '../form/AmountField';
import { FormSheet } from '../form/FormSheet';
import { SwitchField } from '../form/SwitchField';

export function CoachPriceSheet({ settings, onClose }) {
  const { t } = useTranslation();
  const { userId, userName, coach } = settings;
  const form = useSaveForm({
    commandName: 'saveCoach',
    schema: saveCoachSchema,
    input: { userId },
    initialValues: { rate: coach ? fromCents(coach.rateCentsPerHour) : '', active: coach?.isOffered ?? true },
    onClose,
  });
  return (
    <FormSheet form={form} title={t('payroll.coachPrice')} subtitle={userName} onClose={onClose}>
      <AmountField name="rate" label={t('payroll.pricePerHour')} hint={t('payroll.coachPriceHint')} />
      <SwitchField name="active" label={t('payroll.offered')} hint={t('payroll.offeredHint')} />
    </FormSheet>
  );
}

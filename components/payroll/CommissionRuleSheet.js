import { useTranslation } from 'react-i18next';
import { COMMISSION_BASES, saveCommissionRuleSchema } from '../../domain/payroll/schemas.js';
import { useRemoveAction } from '../../hooks/payroll/useRemoveAction';
import { useSaveForm } from '../../hooks/useSaveForm';
import { AmountField } from '../form/AmountField';
import { ChoiceField } from '../form/ChoiceField';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';

/** Edits the rule of `coachId`, or the chain's default when that is null. `rule` is null until one is saved. */
export function CommissionRuleSheet({ coachId, rule, onClose }) {
  const { t } = useTranslation();
  const form = useSaveForm({
    commandName: 'saveCommissionRule',
    schema: saveCommissionRuleSchema,
    input: { coachId },
    initialValues: { basis: rule?.basis ?? 'service_revenue', rate: rule?.rate ?? '' },
    onClose,
  });
  const removeAction = useRemoveAction({
    commandName: 'removeCommissionRule',
    input: { coachId },
    label: coachId && t('payroll.useDefaultRule'),
    onClose,
  });
  const { basis } = form.values;
  const RateField = basis === 'service_hours' ? AmountField : TextField;
  return (
    <FormSheet
      form={form}
      title={t(coachId ? 'payroll.commission' : 'payroll.defaultRule')}
      subtitle={t('payroll.ruleScope')}
      secondaryAction={rule && removeAction}
      onClose={onClose}
    >
      <ChoiceField
        name="basis"
        label={t('payroll.commissionBasis')}
        options={COMMISSION_BASES.map((value) => ({ value, label: t(`payroll.commissionBases.${value}`) }))}
      />
      <RateField
        name="rate"
        inputMode="decimal"
        label={t(`payroll.rateLabels.${basis}`)}
        hint={t(`payroll.rateHints.${basis}`)}
      />
    </FormSheet>
  );
}

import { useTranslation } from 'react-i18next';
import { saveTaxSettingsSchema } from '../../domain/insights/schemas.js';
import { AmountField } from '../form/AmountField';
import { ChoiceField } from '../form/ChoiceField';
import { TextField } from '../form/TextField';
import { Banner } from '../ui/Banner';
import { FinanceSettingsScreen } from './FinanceSettingsScreen';

const NEW_SETTINGS = { ratePct: '', threshold: '', thresholdRule: 'all' };

export function TaxSettingsScreen() {
  const { t } = useTranslation();
  const ruleOptions = saveTaxSettingsSchema.shape.thresholdRule.options.map((value) => ({
    value,
    label: t(`insights.tax.rules.${value}`),
  }));
  return (
    <FinanceSettingsScreen
      title={t('insights.settings.tax_note')}
      commandName="saveTaxSettings"
      schema={saveTaxSettingsSchema}
      getInitialValues={({ tax }) => tax ?? NEW_SETTINGS}
    >
      <TextField name="ratePct" label={t('insights.tax.rate')} inputMode="decimal" />
      <AmountField name="threshold" label={t('insights.tax.threshold')} hint={t('insights.tax.thresholdHint')} />
      <ChoiceField name="thresholdRule" label={t('insights.tax.rule')} options={ruleOptions} />
      <Banner tone="warning" message={t('insights.accountantNotice')} />
    </FinanceSettingsScreen>
  );
}

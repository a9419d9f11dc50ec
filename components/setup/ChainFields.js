import { useMemo } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { useFormField } from '../../hooks/useFormField';
import { getCountryCurrency, listCountryOptions, listCurrencyOptions } from '../../lib/setup/regions';
import { SelectField } from '../form/SelectField';
import { TextField } from '../form/TextField';

/** With `suggestsCurrency`, choosing a country also chooses its currency. */
export function ChainFields({ suggestsCurrency = false }) {
  const { t, language } = useFormat();
  const currency = useFormField('currency');
  const countryOptions = useMemo(() => listCountryOptions(language), [language]);
  const currencyOptions = useMemo(() => listCurrencyOptions(language), [language]);
  return (
    <>
      <TextField name="name" label={t('setup.chainName')} autoCapitalize="words" />
      <SelectField
        name="country"
        label={t('setup.country')}
        hint={t('setup.countryHint')}
        options={countryOptions}
        onChange={(country) => suggestsCurrency && currency.setValue(getCountryCurrency(country))}
      />
      <SelectField
        name="currency"
        label={t('setup.currency')}
        hint={t('setup.currencyHint')}
        options={currencyOptions}
      />
    </>
  );
}

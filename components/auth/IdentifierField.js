import { useState } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { useFormField } from '../../hooks/useFormField';
import { getCallingCode, listCountryOptions } from '../../lib/setup/regions';
import { TextField } from '../form/TextField';
import { Button } from '../ui/Button';
import { OptionSheet } from '../ui/OptionSheet';

const INPUT_PROPS = {
  any: { inputMode: 'email', autoComplete: 'username' },
  email: { inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
};
const NATIONAL_NUMBER = /^[\d(][\d\s()-]*$/;

/** The form's `identifier`, of `kind` 'any', 'email' or 'phone'. A national number shows the form's `country`. */
export function IdentifierField({ kind = 'any', ...props }) {
  const { t, language } = useFormat();
  const { value: text } = useFormField('identifier');
  const country = useFormField('country');
  const [isChoosingCountry, setIsChoosingCountry] = useState(false);
  const callingCode = getCallingCode(country.value);
  const showsCountry = kind !== 'email' && (NATIONAL_NUMBER.test(text) || (kind === 'phone' && text === ''));

  return (
    <>
      <TextField
        name="identifier"
        label={t(`signIn.identifier.${kind}`)}
        autoCapitalize="none"
        autoCorrect={false}
        trailing={
          showsCountry && (
            <Button
              variant="link"
              icon="globe"
              label={callingCode}
              aria-label={t('signIn.changeCountry', { callingCode })}
              onPress={() => setIsChoosingCountry(true)}
            />
          )
        }
        {...INPUT_PROPS[kind]}
        {...props}
      />
      {isChoosingCountry && (
        <OptionSheet
          title={t('setup.country')}
          options={listCountryOptions(language)}
          value={country.value}
          onSelect={country.setValue}
          onClose={() => setIsChoosingCountry(false)}
        />
      )}
    </>
  );
}

import { useState } from 'react';
import { requestCodeSchema, requestEmailCodeSchema, requestPhoneCodeSchema } from '../../domain/accounts/schemas.js';
import { useSignInApi } from '../../hooks/accounts/useSignInApi';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { FormBody } from '../form/FormBody';
import { Column } from '../ui/Column';
import { CodeEntryForm } from './CodeEntryForm';
import { IdentifierField } from './IdentifierField';
import { SubmitButton } from './SubmitButton';

const SCHEMAS = { any: requestCodeSchema, email: requestEmailCodeSchema, phone: requestPhoneCodeSchema };

function getIdentifierKind({ isPhoneOnly, isEmailOnly }) {
  if (isPhoneOnly) return 'phone';
  return isEmailOnly ? 'email' : 'any';
}

/** Signs in, or signs up, by one-time code. `useAccount().account` changes when it succeeds. */
export function CodeSignInForm({ country, initialIdentifier = '', isPhoneOnly, isEmailOnly, setsPassword, hint }) {
  const { t, language } = useFormat();
  const { requestCode } = useSignInApi();
  const [recipient, setRecipient] = useState(null);
  const kind = getIdentifierKind({ isPhoneOnly, isEmailOnly });
  const form = useForm({
    schema: SCHEMAS[kind],
    input: { language },
    initialValues: { identifier: initialIdentifier, country },
    async onSubmit(input) {
      await requestCode(input);
      setRecipient(input.identifier);
    },
  });

  if (recipient) {
    return (
      <CodeEntryForm identifier={recipient} setsPassword={setsPassword} onChangeIdentifier={() => setRecipient(null)} />
    );
  }
  return (
    <Column gap="md">
      <FormBody form={form}>
        <IdentifierField kind={kind} hint={hint} submitsForm />
      </FormBody>
      <SubmitButton form={form} label={t('signIn.sendCode')} />
    </Column>
  );
}

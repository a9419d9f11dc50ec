import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { passwordSignInSchema } from '../../domain/accounts/schemas.js';
import { useDeviceCountry } from '../../hooks/accounts/useDeviceCountry';
import { useSignInApi } from '../../hooks/accounts/useSignInApi';
import { useForm } from '../../hooks/useForm';
import { FormBody } from '../form/FormBody';
import { MemberEntryButton } from '../portal/MemberEntryButton';
import { Button } from '../ui/Button';
import { Column } from '../ui/Column';
import { SegmentedControl } from '../ui/SegmentedControl';
import { CodeSignInForm } from './CodeSignInForm';
import { IdentifierField } from './IdentifierField';
import { PasswordField } from './PasswordField';
import { SubmitButton } from './SubmitButton';
import { WelcomeScreen } from './WelcomeScreen';

const METHODS = ['password', 'code'];

function PasswordSignInForm({ form }) {
  const { t } = useTranslation();
  const passwordRef = useRef(null);
  const { identifier } = form.values;
  return (
    <Column gap="md">
      <FormBody form={form}>
        <IdentifierField
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordRef.current.focus()}
        />
        <PasswordField ref={passwordRef} name="password" label={t('signIn.password')} autoComplete="current-password" />
      </FormBody>
      <Column gap="xxs">
        <SubmitButton form={form} label={t('signIn.submit')} />
        <Button
          variant="link"
          label={t('signIn.forgotPassword')}
          onPress={() => router.push({ pathname: '/reset-password', params: { identifier } })}
        />
      </Column>
    </Column>
  );
}

export function SignInScreen() {
  const { t } = useTranslation();
  const [method, setMethod] = useState('password');
  const passwordForm = useForm({
    schema: passwordSignInSchema,
    initialValues: { identifier: '', country: useDeviceCountry(), password: '' },
    onSubmit: useSignInApi().signInWithPassword,
  });

  return (
    <WelcomeScreen title={t('shell.appName')} titleVariant="figure" message={t('signIn.tagline')}>
      <SegmentedControl
        options={METHODS.map((value) => ({ value, label: t(`signIn.methods.${value}`) }))}
        value={method}
        onChange={setMethod}
      />
      {method === 'password' ? (
        <PasswordSignInForm form={passwordForm} />
      ) : (
        <CodeSignInForm
          country={passwordForm.values.country}
          initialIdentifier={passwordForm.values.identifier}
          hint={t('signIn.invitedHint')}
        />
      )}
      <Column gap="xxs" style={{ marginTop: 'auto' }}>
        <Button variant="secondary" label={t('signIn.newHall')} onPress={() => router.push('/new-hall')} />
        <MemberEntryButton />
      </Column>
    </WelcomeScreen>
  );
}

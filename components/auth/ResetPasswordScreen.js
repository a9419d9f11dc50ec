import { useTranslation } from 'react-i18next';
import { useDeviceCountry } from '../../hooks/accounts/useDeviceCountry';
import { CodeSignInForm } from './CodeSignInForm';
import { WelcomeScreen } from './WelcomeScreen';

export function ResetPasswordScreen({ initialIdentifier }) {
  const { t } = useTranslation();
  return (
    <WelcomeScreen hasBack title={t('signIn.resetTitle')} message={t('signIn.resetMessage')}>
      <CodeSignInForm country={useDeviceCountry()} initialIdentifier={initialIdentifier} setsPassword />
    </WelcomeScreen>
  );
}

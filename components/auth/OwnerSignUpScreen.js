import { useTranslation } from 'react-i18next';
import { useDeviceCountry } from '../../hooks/accounts/useDeviceCountry';
import { CodeSignInForm } from './CodeSignInForm';
import { WelcomeScreen } from './WelcomeScreen';

export function OwnerSignUpScreen() {
  const { t } = useTranslation();
  return (
    <WelcomeScreen hasBack title={t('signIn.newHall')} message={t('signIn.newHallMessage')}>
      <CodeSignInForm country={useDeviceCountry()} isEmailOnly />
    </WelcomeScreen>
  );
}

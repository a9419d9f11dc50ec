import { useTranslation } from 'react-i18next';
import { usePublicHall } from '../../hooks/portal/usePublicHall';
import { CodeSignInForm } from '../auth/CodeSignInForm';
import { PendingHallScreen } from './PendingHallScreen';
import { PortalBenefits } from './PortalBenefits';
import { WelcomeLayout } from './WelcomeLayout';

export function HallSignInScreen({ chainId }) {
  const { t } = useTranslation();
  const hall = usePublicHall(chainId);
  if (!hall.data) return <PendingHallScreen resource={hall} />;
  return (
    <WelcomeLayout title={hall.data.name} message={t('portal.signInHint')}>
      <CodeSignInForm country={hall.data.country} isPhoneOnly />
      <PortalBenefits />
    </WelcomeLayout>
  );
}

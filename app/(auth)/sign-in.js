import { Redirect } from 'expo-router';
import { NoChainScreen } from '../../components/auth/NoChainScreen';
import { SignInScreen } from '../../components/auth/SignInScreen';
import { getHallRoute } from '../../domain/portal/hallLink.js';
import { useLastHallId } from '../../hooks/portal/useCachedMembership';
import { useAccount } from '../../providers/AccountProvider';

export default function SignInRoute() {
  const { account } = useAccount();
  const hallId = useLastHallId();
  if (!account) return <SignInScreen />;
  return hallId ? <Redirect href={getHallRoute(hallId)} /> : <NoChainScreen />;
}

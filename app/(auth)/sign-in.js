import { NoChainScreen } from '../../components/auth/NoChainScreen';
import { SignInScreen } from '../../components/auth/SignInScreen';
import { useAccount } from '../../providers/AccountProvider';

export default function SignInRoute() {
  return useAccount().account ? <NoChainScreen /> : <SignInScreen />;
}

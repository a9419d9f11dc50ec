import { CreateChainScreen } from '../../components/setup/CreateChainScreen';
import { OwnerSignUpScreen } from '../../components/auth/OwnerSignUpScreen';
import { useAccount } from '../../providers/AccountProvider';

export default function NewHallRoute() {
  const { account } = useAccount();
  return account && !account.phone ? <CreateChainScreen /> : <OwnerSignUpScreen />;
}

import { Redirect, useLocalSearchParams } from 'expo-router';
import { ResetPasswordScreen } from '../../components/auth/ResetPasswordScreen';
import { useAccount } from '../../providers/AccountProvider';

export default function ResetPasswordRoute() {
  const { identifier } = useLocalSearchParams();
  return useAccount().account ? <Redirect href="/sign-in" /> : <ResetPasswordScreen initialIdentifier={identifier} />;
}

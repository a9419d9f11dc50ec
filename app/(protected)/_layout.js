import { Redirect, Stack } from 'expo-router';
import { StaffGate } from '../../components/shell/StaffGate';
import { useChainId } from '../../hooks/useChainId';
import { useAccount } from '../../providers/AccountProvider';

export { CrashScreen as ErrorBoundary } from '../../components/shell/CrashScreen';

export default function ProtectedLayout() {
  const { account } = useAccount();
  const chainId = useChainId();
  if (!chainId) return <Redirect href="/sign-in" />;
  return (
    <StaffGate key={account.id}>
      <Stack screenOptions={{ headerShown: false }} />
    </StaffGate>
  );
}

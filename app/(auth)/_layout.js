import { Redirect, Stack } from 'expo-router';
import { useChainId } from '../../hooks/useChainId';

export { CrashScreen as ErrorBoundary } from '../../components/shell/CrashScreen';

export default function AuthLayout() {
  return useChainId() ? <Redirect href="/" /> : <Stack screenOptions={{ headerShown: false }} />;
}

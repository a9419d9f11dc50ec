import { useLocalSearchParams } from 'expo-router';
import { HallScreen } from '../../../components/portal/HallScreen';

export { CrashScreen as ErrorBoundary } from '../../../components/shell/CrashScreen';

export default function HallRoute() {
  const { chainId } = useLocalSearchParams();
  return <HallScreen chainId={chainId} />;
}

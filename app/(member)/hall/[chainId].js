import { useLocalSearchParams } from 'expo-router';
import { HallScreen } from '../../../components/portal/HallScreen';

export default function HallRoute() {
  const { chainId } = useLocalSearchParams();
  return <HallScreen chainId={chainId} />;
}

import { useLocalSearchParams } from 'expo-router';
import { AccessGuard } from '../../../components/shell/AccessGuard';
import { PlatformOrdersScreen } from '../../../components/vouchers/PlatformOrdersScreen';

export default function PlatformOrdersRoute() {
  const { storeId, platform } = useLocalSearchParams();
  return (
    <AccessGuard access="voucher.manage">
      <PlatformOrdersScreen initialStoreId={storeId} initialPlatform={platform} />
    </AccessGuard>
  );
}

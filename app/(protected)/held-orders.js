import { useLocalSearchParams } from 'expo-router';
import { HeldOrdersScreen } from '../../components/heldOrders/HeldOrdersScreen';
import { AccessGuard } from '../../components/shell/AccessGuard';

export default function HeldOrdersRoute() {
  const { storeId } = useLocalSearchParams();
  return (
    <AccessGuard access={['table.operate', 'report.view']}>
      <HeldOrdersScreen initialStoreId={storeId} showsAllStores={storeId === 'all'} />
    </AccessGuard>
  );
}

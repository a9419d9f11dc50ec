import { useLocalSearchParams, useNavigation } from 'expo-router';
import { OrderScreen } from '../../../components/order/OrderScreen';
import { AccessGuard } from '../../../components/shell/AccessGuard';

export default function OrderRoute() {
  const { sessionId } = useLocalSearchParams();
  const navigation = useNavigation();
  return (
    <AccessGuard access="table.operate">
      <OrderScreen sessionId={sessionId} onCreated={(createdId) => navigation.setParams({ sessionId: createdId })} />
    </AccessGuard>
  );
}

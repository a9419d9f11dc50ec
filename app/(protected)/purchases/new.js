import { useLocalSearchParams } from 'expo-router';
import { AccessGuard } from '../../../components/shell/AccessGuard';
import { PurchaseScreen } from '../../../components/stock/PurchaseScreen';

export default function PurchaseRoute() {
  const { storeId, goodsId, qty } = useLocalSearchParams();
  return (
    <AccessGuard access="stock.manage">
      <PurchaseScreen storeId={storeId} goodsId={goodsId} qty={qty} />
    </AccessGuard>
  );
}

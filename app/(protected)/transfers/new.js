import { useLocalSearchParams } from 'expo-router';
import { AccessGuard } from '../../../components/shell/AccessGuard';
import { TransferScreen } from '../../../components/stock/TransferScreen';

export default function TransferRoute() {
  const { storeId, goodsId } = useLocalSearchParams();
  return (
    <AccessGuard access="stock.manage">
      <TransferScreen storeId={storeId} goodsId={goodsId} />
    </AccessGuard>
  );
}

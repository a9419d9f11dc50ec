import { useLocalSearchParams } from 'expo-router';
import { AccessGuard } from '../../../components/shell/AccessGuard';
import { StockCountScreen } from '../../../components/stock/StockCountScreen';

export default function StockCountRoute() {
  const { storeId, goodsId } = useLocalSearchParams();
  return (
    <AccessGuard access="stock.manage">
      <StockCountScreen storeId={storeId} goodsId={goodsId} />
    </AccessGuard>
  );
}

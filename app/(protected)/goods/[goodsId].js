import { useLocalSearchParams } from 'expo-router';
import { AccessGuard } from '../../../components/shell/AccessGuard';
import { GoodsDetailScreen } from '../../../components/stock/GoodsDetailScreen';

export default function GoodsDetailRoute() {
  const { goodsId, storeId } = useLocalSearchParams();
  return (
    <AccessGuard access={['stock.view', 'stock.manage']}>
      <GoodsDetailScreen goodsId={goodsId} storeId={storeId} />
    </AccessGuard>
  );
}

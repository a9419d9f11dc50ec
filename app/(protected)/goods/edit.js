import { useLocalSearchParams } from 'expo-router';
import { AccessGuard } from '../../../components/shell/AccessGuard';
import { GoodsEditorScreen } from '../../../components/stock/GoodsEditorScreen';

export default function GoodsEditorRoute() {
  const { goodsId } = useLocalSearchParams();
  return (
    <AccessGuard access="stock.manage">
      <GoodsEditorScreen goodsId={goodsId} />
    </AccessGuard>
  );
}

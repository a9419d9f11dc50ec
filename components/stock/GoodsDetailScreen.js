import { useTranslation } from 'react-i18next';
import { useStoreStock } from '../../hooks/stock/useStoreStock';
import { mapResource } from '../../lib/resourceState';
import { ResourceScreen } from '../ui/ResourceScreen';
import { GoodsDetail } from './GoodsDetail';

export function GoodsDetailScreen({ goodsId, storeId }) {
  const { t } = useTranslation();
  const stock = useStoreStock(storeId);
  return (
    <ResourceScreen
      title={t('tabs.stock')}
      resource={mapResource(stock, ({ goods }) => goods.find(({ id }) => id === goodsId) ?? null)}
    >
      {(goods) => <GoodsDetail goods={goods} stock={stock.data} />}
    </ResourceScreen>
  );
}

import { useTranslation } from 'react-i18next';
import { usePagedServerQuery } from '../../hooks/useServerQuery';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { openGoodsEditor } from '../../lib/stock/stockRoutes';
import { useStaff } from '../../providers/StaffContext';
import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';
import { ResourceList } from '../ui/ResourceList';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionHeader } from '../ui/SectionHeader';
import { GoodsPrices } from './GoodsPrices';
import { GoodsQuantities } from './GoodsQuantities';
import { MoveRow } from './MoveRow';
import { StockShortcuts } from './StockShortcuts';

/** One goods item in the store of `stock`, as a screen or, with `isPane`, beside the Stock list. */
export function GoodsDetail({ goods, stock, isPane = false }) {
  const { t } = useTranslation();
  const canManage = useStaff().can('stock.manage');
  const params = { storeId: stock.store.id, goodsId: goods.id };
  const moves = usePagedServerQuery('listStockMoves', params);
  const category = stock.categories.find(({ id }) => id === goods.categoryId);

  const header = (
    <ScreenHeader
      title={goods.name}
      subtitle={joinDetails([category?.name, stock.store.name])}
      onBack={isPane ? null : undefined}
    >
      {canManage && <IconButton icon="edit-2" label={t('stock.editGoods')} onPress={() => openGoodsEditor(goods.id)} />}
    </ScreenHeader>
  );
  const summary = (
    <>
      {!goods.active && <Banner tone="warning" icon="eye-off" message={t('stock.inactiveHint')} />}
      {goods.tracksStock ? (
        <GoodsQuantities goods={goods} stock={stock} />
      ) : (
        <Banner message={t('stock.untrackedHint')} />
      )}
      {canManage && goods.tracksStock && <StockShortcuts params={params} />}
      <GoodsPrices goods={goods} />
      <SectionHeader title={t('stock.moves')} />
    </>
  );
  return (
    <Screen isTab={isPane} scroll={false} header={header}>
      <ResourceList
        resource={moves}
        header={summary}
        empty={{ icon: 'clock', tone: 'neutral', title: t('stock.noMoves'), message: t('stock.noMovesHint') }}
        renderItem={(move) => <MoveRow move={move} stock={stock} />}
      />
    </Screen>
  );
}

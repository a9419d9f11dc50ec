import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MOVE_KINDS } from '../../domain/stock/schemas.js';
import { useWarehouses } from '../../hooks/stock/useWarehouses';
import { usePagedServerQuery } from '../../hooks/useServerQuery';
import { combineResources, mapResource } from '../../lib/resourceState';
import { useStaff } from '../../providers/StaffContext';
import { ChipRow } from '../ui/ChipRow';
import { ResourceList } from '../ui/ResourceList';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { MoveRow } from './MoveRow';

export function StockHistoryScreen() {
  const { t } = useTranslation();
  const { store } = useStaff();
  const [kind, setKind] = useState(null);
  const warehouses = useWarehouses();
  const moves = usePagedServerQuery('listStockMoves', { storeId: store.id, ...(kind && { kind }) });
  const options = [
    { value: null, label: t('common.all') },
    ...MOVE_KINDS.map((value) => ({ value, label: t(`stock.moveKinds.${value}`) })),
  ];
  return (
    <Screen scroll={false} header={<ScreenHeader title={t('stock.menu.history')} subtitle={store.name} />}>
      <ChipRow options={options} value={kind} onChange={setKind} />
      <ResourceList
        resource={{ ...moves, ...mapResource(combineResources({ moves, warehouses }), (data) => data.moves) }}
        empty={{ icon: 'clock', title: t('stock.noMoves'), message: t('stock.noMovesHint') }}
        renderItem={(move) => <MoveRow showsGoods move={move} stock={{ store, warehouses: warehouses.data }} />}
      />
    </Screen>
  );
}

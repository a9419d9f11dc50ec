import { useStockFormat } from '../../hooks/stock/useStockFormat';
import { ListRow } from '../ui/ListRow';

const MOVE_STYLES = {
  purchase: { icon: 'download', tone: 'accent' },
  transfer: { icon: 'repeat', tone: 'info' },
  sale: { icon: 'shopping-bag', tone: 'neutral' },
  return: { icon: 'rotate-ccw', tone: 'warning' },
  count: { icon: 'clipboard', tone: 'held' },
  opening: { icon: 'box', tone: 'held' },
};

function getMoveType(move) {
  if (move.kind === 'sale' && move.toWh) return 'return';
  if (move.kind === 'adjust') return move.countedQty === undefined ? 'opening' : 'count';
  return move.kind;
}

/** A StockMove as the store `stock.store` sees it. `showsGoods` is for a list that mixes goods. */
export function MoveRow({ move, stock: { store, warehouses }, showsGoods = false }) {
  const { t, formatDateTime, formatMoney, formatQty, formatQtyChange, formatWarehouse } = useStockFormat();
  const type = getMoveType(move);
  const [from, to] = [move.fromWh, move.toWh].map((warehouseId) => warehouses.find(({ id }) => id === warehouseId));
  const qtyChange = (to?.storeId === store.id ? move.qty : 0) - (from?.storeId === store.id ? move.qty : 0);
  const isApplied = move.status === 'approved';
  const appliedColor = qtyChange > 0 ? 'accent' : 'text';
  const typeLabel = t(`stock.moveTypes.${type}`);
  const warehousePath = [from, to]
    .filter(Boolean)
    .map((warehouse) => formatWarehouse(warehouse, store.id))
    .join(' → ');
  const description = [
    showsGoods && typeLabel,
    move.kind !== 'sale' && warehousePath,
    type === 'count' &&
      t('stock.countedOfExpected', { counted: formatQty(move.countedQty), expected: formatQty(move.expectedQty) }),
  ];
  const subtitle = [description, [formatDateTime(move.at, store.timezone), move.byUserName, move.note]]
    .map((parts) => parts.filter(Boolean).join(' · '))
    .filter(Boolean)
    .join('\n');
  const costText = type === 'purchase' && move.unitCost && t('stock.each', { amount: formatMoney(move.unitCost) });
  return (
    <ListRow
      {...MOVE_STYLES[type]}
      title={showsGoods ? move.goodsName : typeLabel}
      subtitle={subtitle}
      value={qtyChange === 0 ? formatQty(move.qty) : formatQtyChange(qtyChange)}
      valueColor={isApplied ? appliedColor : 'muted'}
      valueDetail={isApplied ? costText : t(`stock.moveStatus.${move.status}`)}
    />
  );
}

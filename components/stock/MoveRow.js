import { useStockFormat } from '../../hooks/stock/useStockFormat';
import { spacing } from '../../lib/design/tokens';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { Column } from '../ui/Column';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const ROW_STYLE = { paddingVertical: spacing.sm };
const MOVE_ICONS = {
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
  const warehousePath = [from, to]
    .filter(Boolean)
    .map((warehouse) => formatWarehouse(warehouse, store.id))
    .join(' → ');
  const detailLines = [
    joinDetails([
      move.kind !== 'sale' && warehousePath,
      type === 'purchase' && move.unitCost && t('stock.each', { amount: formatMoney(move.unitCost) }),
      type === 'count' &&
        t('stock.countedOfExpected', { counted: formatQty(move.countedQty), expected: formatQty(move.expectedQty) }),
    ]),
    move.note,
    joinDetails([formatDateTime(move.at, store.timezone), move.byUserName]),
  ];
  return (
    <Row accessible align="flex-start" gap="sm" style={ROW_STYLE}>
      <IconTile {...MOVE_ICONS[type]} />
      <Column gap="none" fill>
        <Row justify="space-between" align="flex-start">
          <Text variant="strong">{joinDetails([showsGoods && move.goodsName, t(`stock.moveTypes.${type}`)])}</Text>
          <Text variant="number" color={isApplied ? appliedColor : 'muted'} style={{ flexShrink: 0 }}>
            {qtyChange === 0 ? formatQty(move.qty) : formatQtyChange(qtyChange)}
          </Text>
        </Row>
        {!isApplied && (
          <Text variant="meta" color={move.status === 'pending' ? 'warning' : 'danger'}>
            {t(`stock.moveStatus.${move.status}`)}
          </Text>
        )}
        <Text variant="meta" color="muted">
          {detailLines.filter(Boolean).join('\n')}
        </Text>
      </Column>
    </Row>
  );
}

import { isLowStock } from '../../domain/stock/stockLevels.js';
import { useFormat } from '../../hooks/useFormat';
import { QuickAddTile } from './QuickAddTile';

/** `stockQty` is null while it is unknown. Stock is decremented at settlement, so this bill's goods are taken off it. */
export function GoodsTile({ goods, session, stockQty, onPress }) {
  const { t, formatMoney } = useFormat();
  const priceText = formatMoney((session.member && goods.memberPrice) || goods.price);
  const orderedQty = session.lines.reduce((total, line) => total + (line.refId === goods.id ? line.qty : 0), 0);
  const qtyLeft = stockQty - orderedQty;
  const stockBadge =
    qtyLeft > 0
      ? { tone: 'warning', label: t('order.stockLeft', { qty: qtyLeft }) }
      : { tone: 'danger', label: t('order.noStock') };
  return (
    <QuickAddTile
      name={goods.name}
      priceText={priceText}
      label={t('order.addGoods', { name: goods.name, price: priceText })}
      qty={orderedQty}
      badge={stockQty !== null && isLowStock(goods, qtyLeft) ? stockBadge : null}
      onPress={onPress}
    />
  );
}

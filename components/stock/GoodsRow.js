import { useStockFormat } from '../../hooks/stock/useStockFormat';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { Column } from '../ui/Column';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { STATUS_TONES, StockBadge } from './StockBadge';

/** `row` comes from `useStockRows`. */
export function GoodsRow({ row: { goods, qty, reserveQty, status }, isSelected, onPress }) {
  const { t, formatMoney, formatQty } = useStockFormat();
  const prices = joinDetails([
    formatMoney(goods.price),
    goods.memberPrice && t('stock.memberPriceShort', { amount: formatMoney(goods.memberPrice) }),
  ]);
  const label = [
    goods.name,
    prices,
    goods.tracksStock && t('stock.inStock', { qty: formatQty(qty) }),
    status !== 'ok' && t(`stock.status.${status}`),
  ]
    .filter(Boolean)
    .join(', ');
  const quantities = (
    <Column gap="xxs" align="flex-end">
      {goods.tracksStock && (
        <Text variant="number" color={STATUS_TONES[status]}>
          {formatQty(qty)}
        </Text>
      )}
      <StockBadge status={status} />
      {reserveQty !== 0 && (
        <Text variant="meta" color="muted">
          {t('stock.inReserve', { qty: formatQty(reserveQty) })}
        </Text>
      )}
    </Column>
  );
  return (
    <ListRow
      icon={goods.tracksStock ? 'box' : 'coffee'}
      tone={isSelected ? 'accent' : (STATUS_TONES[status] ?? 'neutral')}
      title={goods.name}
      subtitle={prices}
      trailing={quantities}
      label={label}
      aria-selected={isSelected}
      hasChevron={isSelected}
      onPress={onPress}
    />
  );
}

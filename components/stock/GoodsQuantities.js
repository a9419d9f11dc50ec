import { getStockLevelId, getStockStatus } from '../../domain/stock/stockLevels.js';
import { useStockFormat } from '../../hooks/stock/useStockFormat';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { ValueRow } from '../ui/ValueRow';
import { STATUS_TONES, StockBadge } from './StockBadge';

export function GoodsQuantities({ goods, stock: { store, levels, storeWarehouses } }) {
  const { t, formatQty } = useStockFormat();
  const getQty = (warehouseId) => levels.find(({ id }) => id === getStockLevelId(warehouseId, goods.id))?.qty ?? 0;
  const salesQty = getQty(store.salesWarehouseId);
  const status = getStockStatus(goods, salesQty);
  const reserveWarehouses = storeWarehouses.filter((warehouse) => !warehouse.isSales);
  return (
    <>
      <Card isSubtle gap="xxs">
        <Row justify="space-between">
          <Text variant="label" color="muted">
            {t('stock.salesWarehouse')}
          </Text>
          <StockBadge status={status} />
        </Row>
        <Row justify="space-between" align="baseline">
          <Text variant="figure" color={STATUS_TONES[status]}>
            {formatQty(salesQty)}
          </Text>
          <Text variant="meta" color="muted">
            {t('stock.warnsAt', { qty: formatQty(goods.warnLevel) })}
          </Text>
        </Row>
        {reserveWarehouses.length > 0 && <Divider />}
        {reserveWarehouses.map(({ id, label }) => (
          <ValueRow key={id} label={label} value={formatQty(getQty(id))} />
        ))}
      </Card>
      {status === 'negative' && <Banner tone="danger" message={t('stock.negativeHint')} />}
    </>
  );
}

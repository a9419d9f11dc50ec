import { queryStockLevels } from '../../domain/queries/stock.js';
import { mapWarehouseQuantities } from '../../domain/stock/stockLevels.js';
import { useStockFormat } from '../../hooks/stock/useStockFormat';
import { useWarehouses } from '../../hooks/stock/useWarehouses';
import { useCollection } from '../../hooks/useSubscription';
import { useStaff } from '../../providers/StaffContext';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Divider } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';
import { ResourceView } from '../ui/ResourceView';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';
import { ValueRow } from '../ui/ValueRow';

export function TransferRequestDetails({ request: { storeId, status, payload } }) {
  const { t, formatQty, formatWarehouse } = useStockFormat();
  const { fromWarehouseId, toWarehouseId, lines, note } = payload;
  const showsLevels = useStaff().can(['stock.view', 'stock.manage']) && status === 'pending';
  const levels = useCollection(showsLevels ? queryStockLevels({ storeId, warehouseId: fromWarehouseId }) : null).data;
  const quantities = levels && mapWarehouseQuantities(levels, fromWarehouseId);

  function renderLine({ goodsId, name, qty }) {
    const availableQty = quantities?.get(goodsId) ?? 0;
    const isShort = quantities && availableQty < qty;
    return (
      <ListRow
        key={goodsId}
        icon={isShort ? 'alert-triangle' : 'box'}
        tone={isShort ? 'danger' : 'neutral'}
        title={name}
        subtitle={
          quantities && t(isShort ? 'stock.onlyAvailable' : 'stock.available', { qty: formatQty(availableQty) })
        }
        value={`× ${formatQty(qty)}`}
      />
    );
  }

  return (
    <ResourceView resource={useWarehouses()} showsAge={false}>
      {(warehouses) => (
        <Column>
          <Card>
            <ValueRow
              label={t('stock.fromWarehouse')}
              value={formatWarehouse(warehouses.find(({ id }) => id === fromWarehouseId))}
            />
            <ValueRow
              label={t('stock.toWarehouse')}
              value={formatWarehouse(warehouses.find(({ id }) => id === toWarehouseId))}
            />
            {note ? (
              <>
                <Divider />
                <Text>{note}</Text>
              </>
            ) : null}
          </Card>
          <RowGroup>{lines.map(renderLine)}</RowGroup>
        </Column>
      )}
    </ResourceView>
  );
}

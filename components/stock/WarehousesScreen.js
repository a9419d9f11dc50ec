import { useState } from 'react';
import { saveWarehouseSchema } from '../../domain/stock/schemas.js';
import { useStockFormat } from '../../hooks/stock/useStockFormat';
import { useStoreStock } from '../../hooks/stock/useStoreStock';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { mapResource } from '../../lib/resourceState';
import { useStaff } from '../../providers/StaffContext';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { ResourceList } from '../ui/ResourceList';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { NamedItemSheet } from './NamedItemSheet';

export function WarehousesScreen() {
  const { t, formatQty } = useStockFormat();
  const { store } = useStaff();
  const stock = useStoreStock();
  const [sheet, setSheet] = useState(null);

  function renderWarehouse(warehouse) {
    const levels = stock.data.levels.filter(({ warehouseId, qty }) => warehouseId === warehouse.id && qty > 0);
    const unitCount = levels.reduce((total, { qty }) => total + qty, 0);
    return (
      <ListRow
        icon={warehouse.isSales ? 'shopping-bag' : 'home'}
        tone={warehouse.isSales ? 'accent' : 'neutral'}
        title={warehouse.label}
        subtitle={joinDetails([
          t('stock.goodsCount', { count: levels.length }),
          t('stock.inStock', { qty: formatQty(unitCount) }),
        ])}
        trailing={!warehouse.active && <Badge label={t('common.inactive')} />}
        onPress={warehouse.isSales ? undefined : () => setSheet({ warehouse })}
      />
    );
  }

  return (
    <Screen
      scroll={false}
      header={<ScreenHeader title={t('stock.menu.warehouses')} subtitle={store.name} />}
      footer={<Button flex={1} icon="plus" label={t('stock.addWarehouse')} onPress={() => setSheet({})} />}
    >
      <ResourceList
        resource={mapResource(stock, ({ warehouses }) => warehouses.filter(({ storeId }) => storeId === store.id))}
        header={<Banner message={t('stock.warehousesHint')} />}
        renderItem={renderWarehouse}
      />
      {sheet && (
        <NamedItemSheet
          commandName="saveWarehouse"
          schema={saveWarehouseSchema}
          input={{ storeId: store.id, ...(sheet.warehouse && { warehouseId: sheet.warehouse.id }) }}
          item={sheet.warehouse}
          title={t('stock.addWarehouse')}
          placeholder={t('stock.warehouseExample')}
          activeHint={t('stock.warehouseInUseHint')}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}

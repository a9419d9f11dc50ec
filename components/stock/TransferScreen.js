import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ACCESS } from '../../domain/permissions.js';
import { transferStockSchema } from '../../domain/stock/schemas.js';
import { mapWarehouseQuantities } from '../../domain/stock/stockLevels.js';
import { useStockFormat } from '../../hooks/stock/useStockFormat';
import { useStoreStock } from '../../hooks/stock/useStoreStock';
import { useFeedback } from '../../hooks/useFeedback';
import { useCommandForm } from '../../hooks/useForm';
import { goBack } from '../../lib/navigation';
import { listLinkedGoodsIds } from '../../lib/stock/stockRoutes';
import { useStaff } from '../../providers/StaffContext';
import { FormScreen } from '../form/FormScreen';
import { SelectField } from '../form/SelectField';
import { TextField } from '../form/TextField';
import { Banner } from '../ui/Banner';
import { ResourceScreen } from '../ui/ResourceScreen';
import { StockLinesField } from './StockLinesField';
import { WarehouseField } from './WarehouseField';

function TransferForm({ stock, goodsId }) {
  const { t, formatQty, formatWarehouse } = useStockFormat();
  const { can } = useStaff();
  const { showSuccess } = useFeedback();
  const { store, warehouses, storeWarehouses } = stock;
  // Most transfers refill the sales floor from the store's own reserve.
  const reserveWarehouse = storeWarehouses.find((warehouse) => !warehouse.isSales);
  const form = useCommandForm({
    commandName: 'transferStock',
    schema: transferStockSchema,
    input: { storeId: store.id },
    initialValues: {
      fromWarehouseId: reserveWarehouse?.id ?? store.salesWarehouseId,
      toWarehouseId: reserveWarehouse ? store.salesWarehouseId : null,
      lines: listLinkedGoodsIds(stock.goods, goodsId).map((id) => ({ goodsId: id, qty: '' })),
      note: '',
    },
    onSuccess({ requestId }) {
      showSuccess(t('stock.transferRequested'));
      // The owner reviews their own request, so it opens at once.
      if (can(ACCESS.owner)) router.replace(`/approvals/${requestId}`);
      else goBack();
    },
  });
  const { fromWarehouseId } = form.values;
  const quantities = mapWarehouseQuantities(stock.levels, fromWarehouseId);
  const otherWarehouses = warehouses
    .filter((warehouse) => warehouse.active && warehouse.store.active && warehouse.storeId !== store.id)
    .sort((left, right) => left.store.name.localeCompare(right.store.name));
  const destinations = [...storeWarehouses, ...otherWarehouses].filter(({ id }) => id !== fromWarehouseId);

  return (
    <FormScreen
      form={form}
      title={t('stock.transferTitle')}
      subtitle={store.name}
      submitLabel={t('stock.requestTransfer')}
    >
      <WarehouseField stock={stock} name="fromWarehouseId" label={t('stock.fromWarehouse')} />
      <SelectField
        name="toWarehouseId"
        label={t('stock.toWarehouse')}
        options={destinations.map((warehouse) => ({
          value: warehouse.id,
          label: formatWarehouse(warehouse, store.id),
        }))}
        emptyMessage={t('stock.noDestinations')}
      />
      <StockLinesField
        stock={stock}
        qtyLabel={t('stock.qty')}
        getDetail={(id) => t('stock.available', { qty: formatQty(quantities.get(id) ?? 0) })}
      />
      <TextField name="note" label={t('common.note')} placeholder={t('stock.optional')} />
      <Banner message={t('stock.transferHint')} />
    </FormScreen>
  );
}

export function TransferScreen({ storeId, goodsId }) {
  const { t } = useTranslation();
  return (
    <ResourceScreen title={t('stock.transferTitle')} resource={useStoreStock(storeId)}>
      {(stock) => <TransferForm stock={stock} goodsId={goodsId} />}
    </ResourceScreen>
  );
}

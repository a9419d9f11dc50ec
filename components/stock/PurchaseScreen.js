import { useTranslation } from 'react-i18next';
import { calculatePurchaseTotal } from '../../domain/stock/calculatePurchaseTotal.js';
import { receivePurchaseSchema } from '../../domain/stock/schemas.js';
import { mapWarehouseQuantities } from '../../domain/stock/stockLevels.js';
import { useStockFormat } from '../../hooks/stock/useStockFormat';
import { useStoreStock } from '../../hooks/stock/useStoreStock';
import { useSaveForm } from '../../hooks/useSaveForm';
import { useServerQuery } from '../../hooks/useServerQuery';
import { goBack } from '../../lib/navigation';
import { listLinkedGoodsIds } from '../../lib/stock/stockRoutes';
import { AmountField } from '../form/AmountField';
import { FormScreen } from '../form/FormScreen';
import { TextField } from '../form/TextField';
import { ResourceScreen } from '../ui/ResourceScreen';
import { ValueRow } from '../ui/ValueRow';
import { StockLinesField } from './StockLinesField';
import { WarehouseField } from './WarehouseField';

function PurchaseForm({ stock, goodsId, qty = '' }) {
  const { t, formatMoney, formatQty } = useStockFormat();
  const { store } = stock;
  const form = useSaveForm({
    commandName: 'receivePurchase',
    schema: receivePurchaseSchema,
    input: { storeId: store.id },
    initialValues: {
      warehouseId: store.salesWarehouseId,
      lines: listLinkedGoodsIds(stock.goods, goodsId).map((id) => ({ goodsId: id, qty })),
      note: '',
    },
    successMessage: t('stock.received'),
    onClose: goBack,
  });
  const { warehouseId, lines } = form.values;
  const quantities = mapWarehouseQuantities(stock.levels, warehouseId);
  const goodsIds = lines.map((line) => line.goodsId);
  const lastCosts =
    useServerQuery('getGoodsCosts', goodsIds.length > 0 ? { goodsIds } : null).data?.costsByGoodsId ?? {};

  function renderFields({ prefix, goods }) {
    return (
      <AmountField
        name={`${prefix}.unitCost`}
        label={t('stock.unitCost')}
        aria-label={`${t('stock.unitCost')}, ${goods.name}`}
        placeholder={lastCosts[goods.id] ?? t('stock.optional')}
      />
    );
  }

  return (
    <FormScreen form={form} title={t('stock.purchaseTitle')} subtitle={store.name} submitLabel={t('stock.addToStock')}>
      <WarehouseField stock={stock} name="warehouseId" label={t('stock.intoWarehouse')} />
      <StockLinesField
        stock={stock}
        qtyLabel={t('stock.qty')}
        getDetail={(id) => t('stock.inStock', { qty: formatQty(quantities.get(id) ?? 0) })}
        renderFields={renderFields}
      />
      <TextField name="note" label={t('stock.supplier')} placeholder={t('stock.optional')} />
      <ValueRow isTotal label={t('stock.totalCost')} value={formatMoney(calculatePurchaseTotal(lines, lastCosts))} />
    </FormScreen>
  );
}

export function PurchaseScreen({ storeId, ...linkedLine }) {
  const { t } = useTranslation();
  return (
    <ResourceScreen title={t('stock.purchaseTitle')} resource={useStoreStock(storeId)}>
      {(stock) => <PurchaseForm stock={stock} {...linkedLine} />}
    </ResourceScreen>
  );
}

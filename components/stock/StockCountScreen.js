import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { countStockSchema } from '../../domain/stock/schemas.js';
import { useStoreStock } from '../../hooks/stock/useStoreStock';
import { useCommand } from '../../hooks/useCommand';
import { useFeedback } from '../../hooks/useFeedback';
import { useForm } from '../../hooks/useForm';
import { goBack } from '../../lib/navigation';
import { listLinkedGoodsIds } from '../../lib/stock/stockRoutes';
import { FormScreen } from '../form/FormScreen';
import { TextField } from '../form/TextField';
import { Banner } from '../ui/Banner';
import { ResourceScreen } from '../ui/ResourceScreen';
import { CountReviewSheet } from './CountReviewSheet';
import { StockLinesField } from './StockLinesField';
import { WarehouseField } from './WarehouseField';

function StockCountForm({ stock, goodsId }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const countStock = useCommand('countStock');
  const [reviewedCount, setReviewedCount] = useState(null);
  const [isSaved, setIsSaved] = useState(false);
  const { store } = stock;
  const form = useForm({
    schema: countStockSchema,
    input: { storeId: store.id },
    initialValues: {
      warehouseId: store.salesWarehouseId,
      lines: listLinkedGoodsIds(stock.goods, goodsId).map((id) => ({ goodsId: id, countedQty: '' })),
      note: '',
    },
    onSubmit: setReviewedCount,
  });

  async function saveCount() {
    await countStock(reviewedCount);
    showSuccess(t('stock.countSaved'));
    setIsSaved(true);
  }

  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);

  // Submitting only opens the review, so the counts stay unsaved until that is confirmed.
  const hasUnsavedCounts = !isSaved && form.values.lines.some((line) => line.countedQty !== '');
  return (
    <FormScreen
      form={{ ...form, dirty: hasUnsavedCounts }}
      title={t('stock.countTitle')}
      subtitle={store.name}
      submitLabel={t('stock.reviewCount')}
    >
      <Banner message={t('stock.countHint')} />
      <WarehouseField stock={stock} name="warehouseId" label={t('stock.warehouse')} />
      <StockLinesField stock={stock} qtyName="countedQty" qtyLabel={t('stock.counted')} />
      <TextField name="note" label={t('common.note')} placeholder={t('stock.optional')} />
      {reviewedCount && !isSaved && (
        <CountReviewSheet count={reviewedCount} onConfirm={saveCount} onClose={() => setReviewedCount(null)} />
      )}
    </FormScreen>
  );
}

export function StockCountScreen({ storeId, goodsId }) {
  const { t } = useTranslation();
  return (
    <ResourceScreen title={t('stock.countTitle')} resource={useStoreStock(storeId)}>
      {(stock) => <StockCountForm stock={stock} goodsId={goodsId} />}
    </ResourceScreen>
  );
}

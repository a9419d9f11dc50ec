import { isPositiveAmount } from '../../domain/money.js';
import { useStockFormat } from '../../hooks/stock/useStockFormat';
import { useServerQuery } from '../../hooks/useServerQuery';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { ResourceView } from '../ui/ResourceView';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { ValueRow } from '../ui/ValueRow';

function getVarianceTone(varianceQty) {
  if (varianceQty === 0) return 'accent';
  return varianceQty < 0 ? 'danger' : 'warning';
}

/** Shows the variance that the `countStock` input `count` would record. */
export function CountReviewSheet({ count, onConfirm, onClose }) {
  const { t, formatMoney, formatSignedMoney, formatQty, formatQtyChange } = useStockFormat();
  const preview = useServerQuery('previewStockCount', count);

  function renderLine({ goodsId, name, countedQty, expectedQty, servedQty, varianceQty }) {
    const subtitle = [
      t('stock.countedOfExpected', { counted: formatQty(countedQty), expected: formatQty(expectedQty) }),
      servedQty > 0 && t('stock.onOpenBills', { qty: formatQty(servedQty) }),
    ];
    const tone = getVarianceTone(varianceQty);
    return (
      <ListRow
        key={goodsId}
        icon={varianceQty === 0 ? 'check' : 'alert-triangle'}
        tone={tone}
        title={name}
        subtitle={subtitle.filter(Boolean).join('\n')}
        value={varianceQty === 0 ? t('stock.noVariance') : formatQtyChange(varianceQty)}
        valueColor={tone}
      />
    );
  }

  const footer = (
    <>
      <Button flex={1} variant="secondary" label={t('stock.recount')} onPress={onClose} />
      <Button flex={1} label={t('stock.saveCount')} disabled={!preview.data} onPress={onConfirm} />
    </>
  );
  return (
    <Sheet title={t('stock.reviewCount')} subtitle={t('stock.reviewCountHint')} footer={footer} onClose={onClose}>
      <ResourceView resource={preview}>
        {({ lines, varianceAmount }) => (
          <>
            <ValueRow
              isTotal
              label={t('stock.varianceAtCost')}
              value={(isPositiveAmount(varianceAmount) ? formatSignedMoney : formatMoney)(varianceAmount)}
            />
            <RowGroup>{lines.map(renderLine)}</RowGroup>
          </>
        )}
      </ResourceView>
    </Sheet>
  );
}

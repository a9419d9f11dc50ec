import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_LINE_COUNT } from '../../domain/stock/schemas.js';
import { useFormField } from '../../hooks/useFormField';
import { stockSizes } from '../../lib/design/stock';
import { spacing } from '../../lib/design/tokens';
import { Button } from '../ui/Button';
import { Column } from '../ui/Column';
import { Field } from '../ui/Field';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { GoodsPickerSheet } from './GoodsPickerSheet';
import { StockLine } from './StockLine';

const QTY_HEADING_STYLE = { width: stockSizes.qtyInputWidth + spacing.sm };

/**
 * The `lines` of a stock form, each `{ goodsId, [qtyName] }`. `getDetail(goodsId)` gives the text under a name, and
 * `renderFields({ prefix, goods })` any further inputs of a line.
 */
export function StockLinesField({ stock, qtyName = 'qty', qtyLabel, getDetail, renderFields }) {
  const { t } = useTranslation();
  const { value: lines, error, setValue } = useFormField('lines');
  const [isPicking, setIsPicking] = useState(false);
  const selectedIds = lines.map((line) => line.goodsId);

  function addLines(goodsIds) {
    const newIds = goodsIds.filter((goodsId) => !selectedIds.includes(goodsId));
    const nextLines = [...lines, ...newIds.map((goodsId) => ({ goodsId, [qtyName]: '' }))];
    setValue(nextLines.slice(0, MAX_LINE_COUNT));
  }

  function removeLine(goodsId) {
    setValue(lines.filter((line) => line.goodsId !== goodsId));
  }

  function renderLine({ goodsId }, index) {
    const goods = stock.goods.find(({ id }) => id === goodsId);
    const prefix = `lines.${index}`;
    return (
      <StockLine
        key={goodsId}
        goods={goods}
        detail={getDetail?.(goodsId)}
        qtyName={`${prefix}.${qtyName}`}
        qtyLabel={qtyLabel}
        onRemove={() => removeLine(goodsId)}
      >
        {renderFields?.({ prefix, goods })}
      </StockLine>
    );
  }

  return (
    <Field error={error && lines.length === 0 ? t('stock.noLines') : error}>
      <Row justify="space-between">
        <Text variant="control">{t('stock.goods')}</Text>
        {lines.length > 0 && (
          <Text variant="control" style={QTY_HEADING_STYLE}>
            {qtyLabel}
          </Text>
        )}
      </Row>
      <Column gap="xs">
        {lines.map(renderLine)}
        <Button variant="secondary" icon="plus" label={t('stock.chooseGoods')} onPress={() => setIsPicking(true)} />
      </Column>
      {isPicking && (
        <GoodsPickerSheet
          stock={stock}
          selectedIds={selectedIds}
          getDetail={getDetail}
          onAdd={addLines}
          onRemove={removeLine}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}

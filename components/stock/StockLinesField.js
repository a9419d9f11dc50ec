import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormField } from '../../hooks/useFormField';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { GoodsPickerSheet } from './GoodsPickerSheet';

/**
 * The `lines` of a stock form. A new line is `{ goodsId, ...blankFields }`. `renderFields({ prefix, goods })` draws
 * the inputs of one line, and `getDetail(goodsId)` gives the text under its name.
 */
export function StockLinesField({ stock, blankFields, getDetail, renderFields }) {
  const { t } = useTranslation();
  const { value: lines, error, setValue } = useFormField('lines');
  const [isPicking, setIsPicking] = useState(false);
  const selectedIds = lines.map((line) => line.goodsId);

  function addLines(goodsIds) {
    const newIds = goodsIds.filter((goodsId) => !selectedIds.includes(goodsId));
    setValue([...lines, ...newIds.map((goodsId) => ({ goodsId, ...blankFields }))]);
  }

  function removeLine(goodsId) {
    setValue(lines.filter((line) => line.goodsId !== goodsId));
  }

  function renderLine({ goodsId }, index) {
    const goods = stock.goods.find(({ id }) => id === goodsId);
    return (
      <Card key={goodsId} isSubtle gap="xxs">
        <Row>
          <Column gap="none" fill>
            <Text variant="strong">{goods.name}</Text>
            {getDetail && (
              <Text variant="meta" color="muted">
                {getDetail(goodsId)}
              </Text>
            )}
          </Column>
          <IconButton
            icon="trash-2"
            isPlain
            color="muted"
            label={t('stock.removeLine', { name: goods.name })}
            onPress={() => removeLine(goodsId)}
          />
        </Row>
        {renderFields({ prefix: `lines.${index}`, goods })}
      </Card>
    );
  }

  return (
    <Field label={t('stock.goods')} error={error && lines.length === 0 ? t('stock.noLines') : error}>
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

import { useTranslation } from 'react-i18next';
import { saveGoodsSchema } from '../../domain/stock/schemas.js';
import { useCatalog } from '../../hooks/stock/useCatalog';
import { useSaveForm } from '../../hooks/useSaveForm';
import { useServerQuery } from '../../hooks/useServerQuery';
import { goBack } from '../../lib/navigation';
import { combineResources, mapResource } from '../../lib/resourceState';
import { useStaff } from '../../providers/StaffContext';
import { AmountField } from '../form/AmountField';
import { FormScreen } from '../form/FormScreen';
import { SwitchField } from '../form/SwitchField';
import { TextField } from '../form/TextField';
import { Grid } from '../ui/Grid';
import { ResourceScreen } from '../ui/ResourceScreen';
import { BarcodeField } from './BarcodeField';
import { CategoryField } from './CategoryField';

function getInitialValues(goods, cost) {
  return {
    name: goods?.name ?? '',
    categoryId: goods?.categoryId ?? null,
    price: goods?.price ?? '',
    memberPrice: goods?.memberPrice ?? '',
    cost: cost ?? '',
    barcode: goods?.barcode ?? '',
    tracksStock: goods?.tracksStock ?? true,
    warnLevel: goods?.warnLevel ?? '',
    openingQty: '',
    active: goods?.active ?? true,
  };
}

function GoodsForm({ goods, cost, categories }) {
  const { t } = useTranslation();
  const { store } = useStaff();
  const form = useSaveForm({
    commandName: 'saveGoods',
    schema: saveGoodsSchema,
    initialValues: getInitialValues(goods, cost),
    toInput: (values) => ({
      ...values,
      ...(goods ? { goodsId: goods.id } : { storeId: store.id }),
      // The quantity fields are hidden for untracked goods, so their text must not block the save.
      ...(!values.tracksStock && { warnLevel: null, openingQty: null }),
    }),
    onClose: goBack,
  });
  return (
    <FormScreen
      form={form}
      title={t(goods ? 'stock.editGoods' : 'stock.addGoods')}
      subtitle={t(goods ? 'stock.editGoodsHint' : 'stock.addGoodsHint')}
    >
      <TextField name="name" label={t('common.name')} placeholder={t('stock.nameExample')} autoFocus={!goods} />
      <CategoryField categories={categories} />
      <Grid gap="sm">
        <AmountField name="price" label={t('stock.price')} />
        <AmountField name="memberPrice" label={t('stock.memberPrice')} placeholder={t('stock.optional')} />
      </Grid>
      <AmountField name="cost" label={t('stock.cost')} placeholder={t('stock.optional')} hint={t('stock.costHint')} />
      <BarcodeField />
      <SwitchField name="tracksStock" label={t('stock.tracksStock')} hint={t('stock.tracksStockHint')} />
      {form.values.tracksStock && (
        <Grid gap="sm" columnCount={goods ? 1 : 2}>
          <TextField
            name="warnLevel"
            label={t('stock.warnLevel')}
            hint={t('stock.warnLevelHint')}
            inputMode="numeric"
            placeholder="0"
          />
          {!goods && (
            <TextField
              name="openingQty"
              label={t('stock.openingQty')}
              hint={store.name}
              inputMode="numeric"
              placeholder="0"
            />
          )}
        </Grid>
      )}
      {goods && <SwitchField name="active" label={t('stock.onSale')} hint={t('stock.onSaleHint')} />}
    </FormScreen>
  );
}

export function GoodsEditorScreen({ goodsId }) {
  const { t } = useTranslation();
  const catalog = useCatalog({ includeInactive: true });
  const costs = useServerQuery('getGoodsCosts', goodsId ? { goodsIds: [goodsId] } : null);

  function selectFormProps(data) {
    const goods = data.catalog.goods.find(({ id }) => id === goodsId);
    if (goodsId && !goods) return null;
    return { goods, cost: data.costs?.costsByGoodsId[goodsId], categories: data.catalog.categories };
  }

  return (
    <ResourceScreen
      title={t(goodsId ? 'stock.editGoods' : 'stock.addGoods')}
      resource={mapResource(combineResources({ catalog, ...(goodsId && { costs }) }), selectFormProps)}
    >
      {(formProps) => <GoodsForm {...formProps} />}
    </ResourceScreen>
  );
}

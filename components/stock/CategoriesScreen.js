import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalog } from '../../hooks/stock/useCatalog';
import { mapResource } from '../../lib/resourceState';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { ResourceList } from '../ui/ResourceList';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { CategorySheet } from './CategorySheet';

export function CategoriesScreen() {
  const { t } = useTranslation();
  const catalog = useCatalog({ includeInactive: true });
  const [sheetProps, setSheetProps] = useState(null);

  function renderCategory(category) {
    const count = catalog.data.goods.filter((goods) => goods.active && goods.categoryId === category.id).length;
    return (
      <ListRow
        icon="tag"
        tone={category.active ? 'accent' : 'neutral'}
        title={category.name}
        subtitle={t('stock.goodsCount', { count })}
        trailing={!category.active && <Badge label={t('common.inactive')} />}
        onPress={() => setSheetProps({ category })}
      />
    );
  }

  return (
    <Screen
      scroll={false}
      header={<ScreenHeader title={t('stock.menu.categories')} subtitle={t('stock.sharedByStores')} />}
      footer={<Button flex={1} icon="plus" label={t('stock.addCategory')} onPress={() => setSheetProps({})} />}
    >
      <ResourceList
        resource={mapResource(catalog, ({ categories }) => categories)}
        empty={{ icon: 'tag', title: t('stock.noCategories'), message: t('stock.noCategoriesHint') }}
        renderItem={renderCategory}
      />
      {sheetProps && <CategorySheet {...sheetProps} onClose={() => setSheetProps(null)} />}
    </Screen>
  );
}

const POPULAR_GOODS_COUNT = 12;

/** The best sellers among `goods`. `salesDocuments` map goods ids to quantities; a month without sales is null. */
export function listPopularGoods(goods, salesDocuments) {
  return goods
    .map((item) => ({ item, soldQty: salesDocuments.reduce((total, sales) => total + (sales?.[item.id] ?? 0), 0) }))
    .sort((left, right) => right.soldQty - left.soldQty)
    .slice(0, POPULAR_GOODS_COUNT)
    .map(({ item }) => item);
}

/** One `{ value, label, items }` per chip: the popular goods, then each category and the coaches if they have items. */
export function listQuickAddGroups(t, { goods, categories, popularGoods }, coaches) {
  const categoryIds = new Set(categories.map(({ id }) => id));
  const groups = [
    ...categories.map(({ id, name }) => ({
      value: id,
      label: name,
      items: goods.filter(({ categoryId }) => categoryId === id),
    })),
    {
      value: 'other',
      label: t('builtInCategories.other'),
      items: goods.filter(({ categoryId }) => !categoryIds.has(categoryId)),
    },
    { value: 'coach', label: t('order.options.coach'), items: coaches },
  ];
  return [
    { value: 'popular', label: t('order.popular'), items: popularGoods },
    ...groups.filter(({ items }) => items.length > 0),
  ];
}

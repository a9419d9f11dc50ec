const POPULAR_GOODS_COUNT = 12;

/** The best sellers among `goods`. `salesDocuments` map goods ids to quantities; a month without sales is null. */
export function listPopularGoods(goods, salesDocuments) {
  return goods
    .map((item) => ({ item, soldQty: salesDocuments.reduce((total, sales) => total + (sales?.[item.id] ?? 0), 0) }))
    .sort((left, right) => right.soldQty - left.soldQty)
    .slice(0, POPULAR_GOODS_COUNT)
    .map(({ item }) => item);
}

export const SALES_WINDOW_DAYS = 14;

const WARNING_DAYS = 5;
const REORDER_DAYS = 14;
const MIN_SOLD_QTY = 7;
const MAX_SUGGESTION_COUNT = 3;

/** `items` are `{ goodsId, name, soldQty, qty, warnLevel }`, with `soldQty` over the last SALES_WINDOW_DAYS days. */
export function suggestReorders(items) {
  return items
    .filter(({ soldQty }) => soldQty >= MIN_SOLD_QTY)
    .map(({ warnLevel, ...item }) => {
      const dailyQty = item.soldQty / SALES_WINDOW_DAYS;
      const availableQty = Math.max(item.qty, 0);
      return {
        ...item,
        daysLeft: Math.floor(availableQty / dailyQty),
        reorderQty: Math.ceil(dailyQty * REORDER_DAYS + warnLevel - availableQty),
      };
    })
    .filter(({ daysLeft }) => daysLeft < WARNING_DAYS)
    .sort((left, right) => left.daysLeft - right.daysLeft)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((evidence) => ({ topic: 'stockout', evidence }));
}

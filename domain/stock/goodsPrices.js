const MAX_PRICE_HISTORY_LENGTH = 10;

/** The prices in force at `timestampMs`, so that a line which syncs late keeps the price that the cashier saw. */
export function getGoodsPricesAt(goods, timestampMs) {
  const { price, memberPrice } = goods.priceHistory.find(({ endedAt }) => timestampMs < endedAt) ?? goods;
  return { price, memberPrice };
}

/** The `priceHistory` of `goods`, oldest first, after its prices become `nextPrices` at `changedAt`. */
export function buildPriceHistory(goods, nextPrices, changedAt) {
  const { price, memberPrice, priceHistory } = goods;
  if (price === nextPrices.price && memberPrice === nextPrices.memberPrice) return priceHistory;
  return [...priceHistory, { price, memberPrice, endedAt: changedAt }].slice(-MAX_PRICE_HISTORY_LENGTH);
}

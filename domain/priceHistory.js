// Goods, tables, coaches and packages keep their last prices, so that a command which syncs late is priced as the
// cashier saw it.
import stringify from 'fast-json-stable-stringify';

const MAX_PRICE_HISTORY_LENGTH = 10;

/** `record` with the prices that were in force at `timestampMs`. */
export function applyPricesAt(record, timestampMs) {
  const { endedAt, ...prices } = record.priceHistory?.find((entry) => timestampMs < entry.endedAt) ?? {};
  return { ...record, ...prices };
}

/** The `priceHistory` of `record` (null for a new one), oldest first, after `nextPrices` take effect at `changedAt`. */
export function buildPriceHistory(record, nextPrices, changedAt) {
  if (!record) return [];
  const { priceHistory = [] } = record;
  const prices = Object.fromEntries(Object.keys(nextPrices).map((field) => [field, record[field]]));
  if (stringify(prices) === stringify(nextPrices)) return priceHistory;
  return [...priceHistory, { ...prices, endedAt: changedAt }].slice(-MAX_PRICE_HISTORY_LENGTH);
}

import { buildPriceHistory } from '../../domain/priceHistory.js';

/**
 * The fields that price `table` (null for a new one) from `changedAt`. The name and windows of `tableType`, which may
 * be null, are copied, so that opening the table reads one document.
 */
export function buildPricingFields(table, { rateCentsPerHour, tableType }, changedAt) {
  const prices = { rateCentsPerHour, rateWindows: tableType?.rateWindows ?? [] };
  return {
    ...prices,
    tableTypeId: tableType?.id ?? null,
    tableTypeName: tableType?.name ?? null,
    priceHistory: buildPriceHistory(table, prices, changedAt),
  };
}

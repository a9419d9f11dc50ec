import { resolvePeriod } from '../../domain/reports/periods.js';
import { getStoreDate } from '../../domain/time.js';

/** `[{ store, today, range }]`: each store of a report with `period` resolved from its own business date. */
export function loadStoreRanges({ documents, now }, { storeIds, period }) {
  return Promise.all(
    storeIds.map(async (storeId) => {
      const store = await documents.getRequired(`stores/${storeId}`);
      const today = getStoreDate(store, now);
      return { store, today, range: resolvePeriod(period, today) };
    }),
  );
}

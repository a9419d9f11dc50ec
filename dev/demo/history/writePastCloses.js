import { buildDayFigures, getNetCash, groupExceptionsByStaff } from '../../../domain/closing/dayReport.js';
import { getClosedDatesPath, getDailyClosePath } from '../../../domain/closing/paths.js';
import { ZERO_AMOUNT } from '../../../domain/money.js';
import { getCloseMarkerPath } from '../../../domain/paths.js';
import { queryExceptions } from '../../../domain/queries/core.js';
import { addDays, getMonth, getStoreDateStart } from '../../../domain/time.js';
import { createBatchWriter } from './createBatchWriter.js';

/** Closes every date of `store` up to `endDate` from its summary, which is quicker than recomputing the ledger. */
export async function writePastCloses({ services, chainId, documents }, { store, manager, endDate }) {
  const storeId = store.id;
  const [summaries, categories, exceptions] = await Promise.all([
    documents.list({ path: `stores/${storeId}/dailySummaries` }),
    documents.list({ path: 'categories' }),
    documents.list(queryExceptions({ storeId, endDate })),
  ]);
  const categoryNamesById = Object.fromEntries(categories.map(({ id, name }) => [id, name]));
  const writer = createBatchWriter(services.firestore, chainId);
  for (const { id: date, ...summary } of summaries.filter(({ id }) => id <= endDate)) {
    const closedAt = getStoreDateStart(store, addDays(date, 1));
    const figures = buildDayFigures(summary, categoryNamesById);
    writer.create(getCloseMarkerPath(storeId, date), { closedAt });
    writer.increment(getClosedDatesPath(storeId, getMonth(date)), { [date]: 1 });
    writer.create(getDailyClosePath(storeId, date), {
      storeId,
      date,
      ...figures,
      cashShifts: [],
      cashVariance: ZERO_AMOUNT,
      cashOutsideShifts: getNetCash(figures),
      exceptionsByStaff: groupExceptionsByStaff(exceptions.filter((exception) => exception.businessDate === date)),
      carriedBills: [],
      providerMobileTotal: null,
      note: '',
      closedAt,
      closedBy: manager.id,
      closedByName: manager.name,
      summaryDifferences: [],
    });
  }
  await writer.flush();
}

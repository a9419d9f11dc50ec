import { mode } from 'simple-statistics';
import { forecastDailyRevenue, MIN_HISTORY_DAYS } from '../../domain/insights/forecastDailyRevenue.js';
import {
  MAX_ABSENCE_DAYS,
  MIN_ABSENCE_DAYS,
  MIN_VISIT_COUNT,
  suggestInactiveMembers,
} from '../../domain/insights/inactiveMembers.js';
import { addOccupiedMinutes, buildHeatMap, suggestRateWindows } from '../../domain/insights/occupancy.js';
import { PAYOUT_DUE_DAYS, suggestPayoutFollowUps } from '../../domain/insights/overduePayouts.js';
import { suggestStaffReviews } from '../../domain/insights/staffAnomalies.js';
import { SALES_WINDOW_DAYS, suggestReorders } from '../../domain/insights/stockouts.js';
import { getMonthlySummaryPath } from '../../domain/paths.js';
import { queryStoreTables } from '../../domain/queries/core.js';
import { queryAbsentRegulars } from '../../domain/queries/insights.js';
import { queryReportEntries } from '../../domain/queries/reports.js';
import { queryReceivableVouchers } from '../../domain/queries/vouchers.js';
import { getStockLevelPath } from '../../domain/stock/stockLevels.js';
import { addDays, addMonths, DAY_MS, getMonth, listDates } from '../../domain/time.js';

const FORECAST_DAYS = 7;
const FORECAST_HISTORY_MONTHS = 24;
const OCCUPANCY_WEEKS = 8;
const SIGN_BY_KIND = { settle: 1, reversal: -1 };

/** Revenue in cents for each date from the store's first sale to yesterday. */
async function loadDailyRevenues({ documents, store, today }) {
  const months = Array.from({ length: FORECAST_HISTORY_MONTHS }, (_, index) => addMonths(getMonth(today), -index));
  const summaries = await documents.getAll(months.map((month) => getMonthlySummaryPath(store.id, month)));
  const totalsByDate = Object.assign({}, ...summaries.map((summary) => summary?.byDay));
  const [firstDate = today] = Object.keys(totalsByDate)
    .filter((date) => totalsByDate[date].revenueCents > 0)
    .sort();
  return listDates(firstDate, addDays(today, -1)).map((date) => totalsByDate[date]?.revenueCents ?? 0);
}

function buildForecast(dailyRevenues, today) {
  const days = forecastDailyRevenue({ dailyRevenues, horizonDays: FORECAST_DAYS }).map((day, offset) => ({
    date: addDays(today, offset),
    predictedCents: Math.round(day.predictedRevenue),
    lowerCents: Math.round(day.lowerBound),
    upperCents: Math.round(day.upperBound),
  }));
  return { topic: 'forecast', evidence: { days, historyDays: dailyRevenues.length } };
}

async function scanRecentBills({ documents, store, today }, weekCount) {
  const minutesByHour = [];
  const soldQtyByGoodsId = new Map();
  const salesStartDate = addDays(today, -SALES_WINDOW_DAYS);
  const spec = queryReportEntries({
    storeIds: [store.id],
    isSale: true,
    startDate: addDays(today, -7 * weekCount),
    endDate: addDays(today, -1),
  });
  for await (const entry of documents.scan(spec)) {
    const sign = SIGN_BY_KIND[entry.kind];
    if (!sign) continue;
    if (entry.lines.some(({ kind }) => kind === 'table')) addOccupiedMinutes(minutesByHour, entry, store, sign);
    if (entry.businessDate < salesStartDate) continue;
    for (const { refId, qty } of entry.lines.filter(({ kind }) => kind === 'goods')) {
      soldQtyByGoodsId.set(refId, (soldQtyByGoodsId.get(refId) ?? 0) + qty);
    }
  }
  return { minutesByHour, soldQtyByGoodsId };
}

async function findRateSuggestions({ documents, store }, minutesByHour, weekCount) {
  const tables = (await documents.list(queryStoreTables({ storeId: store.id }))).filter((table) => table.active);
  if (tables.length === 0) return [];
  const commonTypeId = mode(tables.map((table) => table.tableTypeId ?? ''));
  const heatMap = buildHeatMap({ minutesByHour, tableCount: tables.length, weekCount, openHour: store.openHour });
  return suggestRateWindows(
    heatMap,
    tables.find((table) => (table.tableTypeId ?? '') === commonTypeId),
  );
}

async function findReorders({ documents, store }, soldQtyByGoodsId) {
  const soldGoods = await documents.getAll([...soldQtyByGoodsId.keys()].map((goodsId) => `goods/${goodsId}`));
  const trackedGoods = soldGoods.filter((goods) => goods?.active && goods.tracksStock);
  const levels = await documents.getAll(trackedGoods.map(({ id }) => getStockLevelPath(store.salesWarehouseId, id)));
  return suggestReorders(
    trackedGoods.map(({ id, name, warnLevel }, index) => ({
      goodsId: id,
      name,
      warnLevel,
      soldQty: soldQtyByGoodsId.get(id),
      qty: levels[index]?.qty ?? 0,
    })),
  );
}

async function findHistorySuggestions(context) {
  const dailyRevenues = await loadDailyRevenues(context);
  const historyDays = dailyRevenues.length;
  if (historyDays < MIN_HISTORY_DAYS)
    return [{ topic: 'notEnoughHistory', evidence: { historyDays, requiredDays: MIN_HISTORY_DAYS } }];
  const weekCount = Math.min(Math.floor(historyDays / 7), OCCUPANCY_WEEKS);
  const { minutesByHour, soldQtyByGoodsId } = await scanRecentBills(context, weekCount);
  return [
    ...(await findRateSuggestions(context, minutesByHour, weekCount)),
    buildForecast(dailyRevenues, context.today),
    ...(await findReorders(context, soldQtyByGoodsId)),
  ];
}

/** Returns `{ topic, evidence }` for each pattern found at `context.store`, in the order in which they are shown. */
export async function findSuggestions(context, { staff, exceptions }) {
  const { documents, store, now, today } = context;
  const [historySuggestions, absentMembers, unpaidVouchers] = await Promise.all([
    findHistorySuggestions(context),
    documents.list(
      queryAbsentRegulars({
        storeId: store.id,
        minVisitCount: MIN_VISIT_COUNT,
        earliestAt: now - MAX_ABSENCE_DAYS * DAY_MS,
        latestAt: now - MIN_ABSENCE_DAYS * DAY_MS,
      }),
    ),

    documents.list(queryReceivableVouchers({ storeId: store.id, endDate: addDays(today, -PAYOUT_DUE_DAYS) })),
  ]);
  return [
    ...historySuggestions,
    ...suggestInactiveMembers(absentMembers, now),
    ...suggestStaffReviews(staff, exceptions),
    ...suggestPayoutFollowUps(unpaidVouchers, now),
  ];
}

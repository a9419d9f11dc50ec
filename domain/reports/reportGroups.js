import { sumCounters } from '../ledger/counters.js';
import { getMonth } from '../time.js';
import { getFigures } from './figures.js';
import { listGroupFigures, REPORTS } from './reportTypes.js';

/** The category under which the gift report lists bonus balance, which belongs to no line. */
export const BONUS_CATEGORY_ID = 'bonus';
export const DATED_GROUPINGS = ['day', 'month'];

function groupByMonth({ byDay }) {
  return sumCounters(Object.entries(byDay).map(([date, counters]) => ({ [getMonth(date)]: counters })));
}

function groupByCoach({ byCoach }) {
  return Object.fromEntries(
    Object.entries(byCoach).map(([coachId, { revenueCents, billedMinutes, serviceCount }]) => [
      coachId,
      { coachRevenueCents: revenueCents, coachMinutes: billedMinutes, coachServiceCount: serviceCount },
    ]),
  );
}

function groupByChangeType({ totals }) {
  const figures = getFigures(totals);
  return {
    topup: { topupCents: figures.topupCents, bonusGrantedCents: figures.bonusGrantedCents },
    spend: { cardSpendCents: figures.cardChargeCents },
    refund: { cardSpendCents: 0 - figures.cardRefundCents },
    adjust: { adjustmentCents: figures.adjustmentCents },
    cash_exchange: { exchangeCents: figures.exchangeCents, forfeitedBonusCents: figures.forfeitedBonusCents },
  };
}

const COUNTERS_BY_GROUPING = {
  day: (summary) => summary.byDay,
  month: groupByMonth,
  store: (summary) => summary.byStore,
  staff: (summary) => summary.byStaff,
  method: (summary) => summary.byMethod,
  category: ({ byCategory, totals }) => ({
    ...byCategory,
    [BONUS_CATEGORY_ID]: { bonusSpentCents: totals.bonusSpentCents },
  }),
  coach: groupByCoach,
  changeType: groupByChangeType,
};

/** Sums the range summaries of several stores, given as `{ [storeId]: summary }`, and adds `byStore`. */
export function sumStoreSummaries(summariesByStoreId) {
  const emptyGroups = Object.keys(Object.values(summariesByStoreId)[0]).map((groupName) => [groupName, {}]);
  const counterSets = Object.entries(summariesByStoreId).map(([storeId, summary]) => ({
    ...summary,
    byStore: { [storeId]: summary.totals },
  }));
  return { ...Object.fromEntries(emptyGroups), byStore: {}, ...sumCounters(counterSets) };
}

/** The groups in which something happened, as `{ id, ...figures }`: dates newest first, others largest first. */
export function listGroups(summary, { type, grouping }) {
  const { metric } = REPORTS[type];
  const figureNames = listGroupFigures(type, grouping);
  const groups = Object.entries(COUNTERS_BY_GROUPING[grouping](summary))
    .map(([id, counters]) => {
      const figures = getFigures(counters);
      return { id, ...Object.fromEntries(figureNames.map((name) => [name, figures[name]])) };
    })
    .filter((group) => figureNames.some((name) => group[name] !== 0));
  return DATED_GROUPINGS.includes(grouping)
    ? groups.sort((left, right) => right.id.localeCompare(left.id))
    : groups.sort((left, right) => right[metric] - left[metric] || left.id.localeCompare(right.id));
}

import { sumSimple } from 'simple-statistics';
import { getMemberJoinsPath } from '../../domain/paths.js';
import { getDayProgress } from '../../domain/reports/dashboardPlan.js';
import { getFigures } from '../../domain/reports/figures.js';
import { isSingleDate, mergeRanges } from '../../domain/reports/periods.js';
import { listMonths } from '../../domain/reports/rangeSummary.js';
import { listGroups, sumStoreSummaries } from '../../domain/reports/reportGroups.js';
import { getGroupLabelKey } from '../../domain/reports/reportLabels.js';
import { REPORTS } from '../../domain/reports/reportTypes.js';
import { buildDayTrend, buildHourTrend, mapCents } from '../../domain/reports/trend.js';
import { loadRangeSummary } from './loadRangeSummary.js';
import { loadReconciliation } from './loadReconciliation.js';

const NAME_COLLECTION_BY_GROUPING = { store: 'stores', staff: 'users', coach: 'users', category: 'categories' };

async function loadSummary(documents, storeRanges) {
  const entries = await Promise.all(
    storeRanges.map(async ({ store, range }) => [
      store.id,
      await loadRangeSummary(documents, { storeId: store.id, ...range }),
    ]),
  );
  return sumStoreSummaries(Object.fromEntries(entries));
}

async function loadNamedGroups(documents, summary, { type, grouping }) {
  const groups = listGroups(summary, { type, grouping });
  const collectionName = NAME_COLLECTION_BY_GROUPING[grouping];
  if (!collectionName) return groups.map((group) => ({ ...group, name: group.id }));

  const namedIds = groups.map(({ id }) => id).filter((id) => !getGroupLabelKey(grouping, id));
  const namedDocuments = await documents.getAll(namedIds.map((id) => `${collectionName}/${id}`));
  const namesById = new Map(namedDocuments.filter(Boolean).map(({ id, name }) => [id, name]));
  return groups.map((group) => ({ ...group, name: namesById.get(group.id) ?? null }));
}

function buildMetricTrend({ now }, summary, { metric, storeRanges, range }) {
  const getCents = (counters) => getFigures(counters)[metric];
  if (!isSingleDate(range)) return buildDayTrend({ centsByDate: mapCents(summary.byDay, getCents), range });

  const [{ store, today }] = storeRanges.toSorted((left, right) => left.store.openHour - right.store.openHour);
  return buildHourTrend({
    centsByHour: mapCents(summary.byHour, getCents),
    openHour: store.openHour,
    currentHourIndex: range.endDate === today ? getDayProgress(store, now).elapsedHours : null,
  });
}

async function countNewMembers(documents, storeRanges) {
  const storeCounts = await Promise.all(
    storeRanges.map(async ({ store, range }) => {
      const months = await documents.getAll(listMonths(range).map((month) => getMemberJoinsPath(store.id, month)));
      return months
        .flatMap((month) => Object.entries(month?.byDay ?? {}))
        .filter(([date]) => date >= range.startDate && date <= range.endDate)
        .map(([, joinCount]) => joinCount);
    }),
  );
  return sumSimple(storeCounts.flat());
}

async function loadExtraFigures(context, { type, storeRanges, figures }) {
  if (type === 'members') return { newMemberCount: await countNewMembers(context.documents, storeRanges) };
  if (type !== 'balances') return {};
  const reconciliation = await loadReconciliation(context, storeRanges);
  return { ...reconciliation, closingCents: reconciliation.openingCents + figures.balanceChangeCents };
}

/** `{ range, figures, trend, groups }`, where `groups` has a list for each grouping. It reads no bill. */
export async function loadReport(context, { type, storeRanges }) {
  const { metric, groupings } = REPORTS[type];
  const summary = await loadSummary(context.documents, storeRanges);
  const figures = getFigures(summary.totals);
  const range = mergeRanges(storeRanges.map((storeRange) => storeRange.range));
  const [extraFigures, ...groupLists] = await Promise.all([
    loadExtraFigures(context, { type, storeRanges, figures }),
    ...groupings.map((grouping) => loadNamedGroups(context.documents, summary, { type, grouping })),
  ]);
  return {
    range,
    figures: { ...figures, ...extraFigures },
    trend: buildMetricTrend(context, summary, { metric, storeRanges, range }),
    groups: Object.fromEntries(groupings.map((grouping, index) => [grouping, groupLists[index]])),
  };
}

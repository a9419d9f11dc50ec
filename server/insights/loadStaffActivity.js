import { STAFF_WINDOW_DAYS } from '../../domain/insights/staffAnomalies.js';
import { getTakingsCents } from '../../domain/insights/staffPerformance.js';
import { sumCounters } from '../../domain/ledger/counters.js';
import { getDailySummaryPath } from '../../domain/paths.js';
import { hasAccess } from '../../domain/permissions.js';
import { queryExceptions } from '../../domain/queries/core.js';
import { addDays, listDates } from '../../domain/time.js';

/** What each staff member sold, coached and corrected at `context.store` in the last STAFF_WINDOW_DAYS days. */
export async function loadStaffActivity({ documents, store, today }) {
  const range = { startDate: addDays(today, 1 - STAFF_WINDOW_DAYS), endDate: today };
  const [summaries, exceptions] = await Promise.all([
    documents.getAll(listDates(range.startDate, range.endDate).map((date) => getDailySummaryPath(store.id, date))),
    documents.list(queryExceptions({ storeId: store.id, ...range })),
  ]);
  const byStaff = sumCounters(summaries.map((summary) => summary?.byStaff ?? {}));
  const byCoach = sumCounters(summaries.map((summary) => summary?.byCoach ?? {}));
  const userIds = new Set([
    ...Object.keys(byStaff),
    ...Object.keys(byCoach),
    ...exceptions.map(({ userId }) => userId),
  ]);
  const users = await documents.getAll([...userIds].map((userId) => `users/${userId}`));

  const staff = users.filter(Boolean).map((user) => ({
    id: user.id,
    name: user.name,
    canReverse: hasAccess(user, 'session.reverse'),
    billCount: byStaff[user.id]?.transactionCount ?? 0,
    revenueCents: byStaff[user.id]?.revenueCents ?? 0,
    topupCents: byStaff[user.id]?.topupCents ?? 0,
    coachRevenueCents: byCoach[user.id]?.revenueCents ?? 0,
    coachMinutes: byCoach[user.id]?.billedMinutes ?? 0,
    exceptionCount: exceptions.filter(({ userId }) => userId === user.id).length,
  }));
  return {
    range,
    exceptions,
    staff: staff.sort((left, right) => getTakingsCents(right) - getTakingsCents(left)),
  };
}

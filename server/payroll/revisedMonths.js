import { getPayrollBalancePath } from '../../domain/payroll/paths.js';
import { calculateAdjustment, calculateEarnings } from '../../domain/payroll/payrollLine.js';
import { queryApprovedAttendanceRequests } from '../../domain/queries/attendance.js';
import { queryBackdatedEntries } from '../../domain/queries/payroll.js';
import { addDays, getMonth, getMonthRange, HOUR_MS, listDates } from '../../domain/time.js';
import { loadActivity } from './payrollInputs.js';

// Covers commands that were in flight while the period was finalised. Examining a month again changes nothing.
const IN_FLIGHT_MARGIN_MS = HOUR_MS;

function listAffectedDates({ kind, payload }) {
  // A corrected clock-out may end a shift of the date before.
  return kind === 'leave'
    ? listDates(payload.startDate, payload.endDate)
    : [addDays(payload.businessDate, -1), payload.businessDate];
}

/** The latest finalised month, and each earlier one to which a ledger entry or approval was added since. */
async function listRevisedMonths(documents, { month, finalisedAt }) {
  const since = finalisedAt - IN_FLIGHT_MARGIN_MS;
  const months = new Set([month]);
  const beforeDate = getMonthRange(month).startDate;
  for await (const entry of documents.scan(queryBackdatedEntries({ postedSince: since, beforeDate }))) {
    months.add(getMonth(entry.businessDate));
  }
  for await (const request of documents.scan(queryApprovedAttendanceRequests({ reviewedSince: since }))) {
    for (const date of listAffectedDates(request)) months.add(getMonth(date));
  }
  return [...months].filter((revisedMonth) => revisedMonth <= month).sort();
}

/**
 * Computes finalised months again, under the terms that they were finalised with. Returns
 * `{ month, userId, earned, adjustment }` for each user and month in which the result differs from what was paid.
 */
export async function loadRevisions(source, { latestPeriod, userId }) {
  const months = await listRevisedMonths(source.documents, latestPeriod);
  const balances = await source.documents.getAll(months.map(getPayrollBalancePath));
  const revisions = [];
  for (const { id: month, byUser } of balances.filter(Boolean)) {
    const getActivity = await loadActivity(source, { month, userId });
    for (const [subjectId, { terms, paid }] of Object.entries(byUser)) {
      if (userId && subjectId !== userId) continue;
      const earned = calculateEarnings({ month, terms, activity: getActivity(subjectId) }).components;
      const adjustment = calculateAdjustment({ month, earned, paid });
      if (adjustment) revisions.push({ month, userId: subjectId, earned, adjustment });
    }
  }
  return revisions;
}

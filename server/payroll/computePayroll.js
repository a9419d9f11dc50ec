import { groupBy } from '../../domain/groupBy.js';
import { findDueMonth, findFinalisingError, isMonthLocked } from '../../domain/payroll/finalising.js';
import { buildPayrollLine, calculateEarnings, hasPayActivity } from '../../domain/payroll/payrollLine.js';
import { queryStores } from '../../domain/queries/core.js';
import { queryPayrollUsers } from '../../domain/queries/payroll.js';
import { addMonths, getMonthRange } from '../../domain/time.js';
import { collectDocuments } from '../core/collectDocuments.js';
import { loadLatestPeriod } from './payAccess.js';
import { loadActivity, loadTerms } from './payrollInputs.js';
import { loadRevisions } from './revisedMonths.js';

function isEmployedInMonth(user, month) {
  return user.active && user.createdAt < Date.parse(getMonthRange(addMonths(month, 1)).startDate);
}

/** The payroll of a month that is not finalised, for the user `userId` or for the whole chain. */
export async function computePayroll({ documents, now }, { month, userId }) {
  const [users, stores, latestPeriod] = await Promise.all([
    userId ? Promise.all([documents.getRequired(`users/${userId}`)]) : collectDocuments(documents, queryPayrollUsers()),
    documents.list(queryStores()),
    loadLatestPeriod(documents),
  ]);
  const source = { documents, stores, now };
  const lastFinalisedMonth = latestPeriod?.month ?? null;
  const [termsByUser, getActivity, revisions] = await Promise.all([
    loadTerms(source, { users, userId }),
    loadActivity(source, { month, userId }),
    lastFinalisedMonth === addMonths(month, -1) ? loadRevisions(source, { latestPeriod, userId }) : [],
  ]);

  const revisionsByUser = groupBy(revisions, 'userId');
  const balancesByUser = {};
  const lines = [];
  for (const user of users) {
    const terms = termsByUser[user.id];
    const earnings = calculateEarnings({ month, terms, activity: getActivity(user.id) });
    const adjustments = (revisionsByUser.get(user.id) ?? []).map(({ adjustment }) => adjustment);
    const line = buildPayrollLine({ user, month, earnings, adjustments });
    balancesByUser[user.id] = { terms, paid: earnings.components };
    if (isEmployedInMonth(user, month) || hasPayActivity(line)) lines.push(line);
  }

  const unpairedShifts = lines.flatMap((line) => line.shifts).filter((shift) => shift.status !== 'complete');
  return {
    lines,
    balancesByUser,
    revisions,
    unpairedShifts,
    dueMonth: findDueMonth({ lastFinalisedMonth, stores, now }),
    isLocked: isMonthLocked(month, lastFinalisedMonth),
    finalisingError: findFinalisingError({
      month,
      lastFinalisedMonth,
      stores,
      unpairedCount: unpairedShifts.length,
      now,
    }),
  };
}

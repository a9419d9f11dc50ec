import { sumCounters } from '../../domain/ledger/counters.js';
import { getMonthlySummaryPath } from '../../domain/paths.js';
import { getCommissionRulePath, getPaySettingsPath } from '../../domain/payroll/paths.js';
import { queryLeaveRequests } from '../../domain/queries/attendance.js';
import { queryDeductions } from '../../domain/queries/payroll.js';
import { getMonthRange, getStoreDate } from '../../domain/time.js';
import { loadShifts } from '../attendance/punches.js';

function getLastPaidDate(user, stores) {
  if (user.active || !user.deactivatedAt) return null;
  return getStoreDate(stores.find((store) => user.storeIds.includes(store.id)) ?? stores[0], user.deactivatedAt);
}

/** The current `terms` of `calculateEarnings`, by user id. */
export async function loadTerms({ documents, stores }, users) {
  const [defaultRule, ownRules, settings] = await Promise.all([
    documents.get(getCommissionRulePath(null)),
    documents.getAll(users.map((user) => getCommissionRulePath(user.id))),
    documents.getAll(users.map((user) => getPaySettingsPath(user.id))),
  ]);
  return Object.fromEntries(
    users.map((user, index) => {
      const rule = ownRules[index] ?? defaultRule;
      const terms = {
        payRates: settings[index]?.payRates ?? [],
        lastPaidDate: getLastPaidDate(user, stores),
        commissionRule: rule && { basis: rule.basis, rate: rule.rate },
      };
      return [user.id, terms];
    }),
  );
}

/** Loads `month` for one user or for all, and returns `getActivity(userId)` for `calculateEarnings`. */
export async function loadActivity({ documents, stores, now }, { month, userId }) {
  const range = getMonthRange(month);
  const [shifts, leaveRequests, summaries, deductions] = await Promise.all([
    loadShifts({ documents, now }, { userId, ...range }),
    documents.list(queryLeaveRequests({ userId, statuses: ['approved'], startDate: range.startDate })),
    documents.getAll(stores.map((store) => getMonthlySummaryPath(store.id, month))),
    documents.list(queryDeductions({ month, userId })),
  ]);
  const countersByCoach = sumCounters(summaries.map((summary) => summary?.byCoach ?? {}));
  deductions.sort((left, right) => left.at - right.at);

  return function getActivity(subjectId) {
    const belongsToSubject = (record) => record.userId === subjectId;
    return {
      shifts: shifts.filter(belongsToSubject),
      leaves: leaveRequests.filter(belongsToSubject).map((request) => request.payload),
      coachCounters: countersByCoach[subjectId],
      deductions: deductions.filter(belongsToSubject),
    };
  };
}

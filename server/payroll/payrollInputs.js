import { groupBy } from '../../domain/groupBy.js';
import { sumCounters } from '../../domain/ledger/counters.js';
import { getMonthlySummaryPath } from '../../domain/paths.js';
import { DEFAULT_RULE_ID, getCommissionRulePath, getPaySettingsPath } from '../../domain/payroll/paths.js';
import { queryLeaveRequests } from '../../domain/queries/attendance.js';
import { queryCommissionRules, queryDeductions, queryPaySettings } from '../../domain/queries/payroll.js';
import { getMonthRange, getStoreDate } from '../../domain/time.js';
import { loadShifts } from '../attendance/punches.js';
import { collectDocuments } from '../core/collectDocuments.js';

function getLastPaidDate(user, stores) {
  if (user.active || !user.deactivatedAt) return null;
  return getStoreDate(stores.find((store) => user.storeIds.includes(store.id)) ?? stores[0], user.deactivatedAt);
}

/** A Map by id. A whole collection is listed, because reading by id also costs a read for each user who has none. */
async function loadTermDocuments(documents, spec, paths) {
  const found = paths ? (await documents.getAll(paths)).filter(Boolean) : await collectDocuments(documents, spec);
  return new Map(found.map((document) => [document.id, document]));
}

/** The current `terms` of `calculateEarnings`, by user id. `users` is the user `userId`, or without it all users. */
export async function loadTerms({ documents, stores }, { users, userId }) {
  const [rules, settings] = await Promise.all([
    loadTermDocuments(documents, queryCommissionRules(), userId && [userId, null].map(getCommissionRulePath)),
    loadTermDocuments(documents, queryPaySettings(), userId && [getPaySettingsPath(userId)]),
  ]);
  return Object.fromEntries(
    users.map((user) => {
      const rule = rules.get(user.id) ?? rules.get(DEFAULT_RULE_ID);
      const terms = {
        payRates: settings.get(user.id)?.payRates ?? [],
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
  const [shiftsByUser, leaveRequestsByUser, deductionsByUser] = [shifts, leaveRequests, deductions].map((records) =>
    groupBy(records, 'userId'),
  );

  return function getActivity(subjectId) {
    return {
      shifts: shiftsByUser.get(subjectId) ?? [],
      leaves: (leaveRequestsByUser.get(subjectId) ?? []).map((request) => request.payload),
      coachCounters: countersByCoach[subjectId],
      deductions: deductionsByUser.get(subjectId) ?? [],
    };
  };
}

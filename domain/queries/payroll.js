export function queryPayrollUsers() {
  return { path: 'users' };
}

export function queryCommissionRules() {
  return { path: 'commissionRules' };
}

export function queryPaySettings() {
  return { path: 'paySettings' };
}

export function queryLatestPayrollPeriod() {
  return { path: 'payrollPeriods', orderBy: [['month', 'desc']], limit: 1 };
}

export function queryPayrollLines({ period }) {
  return { path: 'payrollLines', where: [['period', '==', period]] };
}

export function queryDeductions({ month, userId }) {
  return {
    path: 'payDeductions',
    where: [
      ['month', '==', month],
      ['userId', '==', userId],
    ],
  };
}

export function queryCoachEntries({ coachId, startDate, endDate }) {
  return {
    path: 'ledgerEntries',
    where: [
      ['coachIds', 'array-contains', coachId],
      ['kind', 'in', ['settle', 'reversal']],
      ['businessDate', '>=', startDate],
      ['businessDate', '<=', endDate],
    ],
    orderBy: [
      ['businessDate', 'desc'],
      ['at', 'desc'],
    ],
  };
}

/** Entries posted since `postedSince` to a business date before `beforeDate`. */
export function queryBackdatedEntries({ postedSince, beforeDate }) {
  return {
    path: 'ledgerEntries',
    where: [
      ['at', '>=', postedSince],
      ['businessDate', '<', beforeDate],
    ],
    orderBy: [
      ['at', 'asc'],
      ['businessDate', 'asc'],
    ],
  };
}

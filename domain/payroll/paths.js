export const DEFAULT_RULE_ID = 'default';

export function getCommissionRulePath(coachId) {
  return `commissionRules/${coachId ?? DEFAULT_RULE_ID}`;
}

export function getPaySettingsPath(userId) {
  return `paySettings/${userId}`;
}

export function getPayrollLinePath(month, userId) {
  return `payrollLines/${month}_${userId}`;
}

export function getPayrollPeriodPath(month) {
  return `payrollPeriods/${month}`;
}

/** Holds, by user, the terms under which `month` was finalised and what has been paid for it so far. */
export function getPayrollBalancePath(month) {
  return `payrollBalances/${month}`;
}

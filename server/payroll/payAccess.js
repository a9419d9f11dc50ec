import { createMonthLockedError, isMonthLocked } from '../../domain/payroll/finalising.js';
import { ACCESS } from '../../domain/permissions.js';
import { queryLatestPayrollPeriod } from '../../domain/queries/payroll.js';
import { assertAccess } from '../core/authorize.js';

export function assertCanReadPay(user, subjectId) {
  if (user.id !== subjectId) assertAccess(user, 'payroll.manage');
}

/** Only the owner changes their own pay. */
export function assertCanEditPay(user, subjectId) {
  if (user.id === subjectId) assertAccess(user, ACCESS.owner);
}

export async function loadLatestPeriod(documents) {
  const [period = null] = await documents.list(queryLatestPayrollPeriod());
  return period;
}

export async function assertMonthUnlocked(documents, month, field) {
  const latestPeriod = await loadLatestPeriod(documents);
  if (isMonthLocked(month, latestPeriod?.month ?? null)) throw createMonthLockedError(month, field);
}

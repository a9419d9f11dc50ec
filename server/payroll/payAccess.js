import { createMonthLockedError, isMonthLocked } from '../../domain/payroll/finalising.js';
import { canEditPay } from '../../domain/payroll/payAccess.js';
import { queryLatestPayrollPeriod } from '../../domain/queries/payroll.js';
import { assertAccess, createPermissionError } from '../core/authorize.js';

export function assertCanReadPay(user, subjectId) {
  if (user.id !== subjectId) assertAccess(user, 'payroll.manage');
}

export function assertCanEditPay(user, subjectId) {
  if (!canEditPay(user, subjectId)) throw createPermissionError(`user ${user.id} may not edit the pay of ${subjectId}`);
}

export async function loadLatestPeriod(documents) {
  const [period = null] = await documents.list(queryLatestPayrollPeriod());
  return period;
}

export async function assertMonthUnlocked(documents, month, field) {
  const latestPeriod = await loadLatestPeriod(documents);
  if (isMonthLocked(month, latestPeriod?.month ?? null)) throw createMonthLockedError(month, field);
}

import { ACCESS, hasAccess } from '../permissions.js';

/** Only the owner changes their own pay. */
export function canEditPay(user, subjectId) {
  return hasAccess(user, user.id === subjectId ? ACCESS.owner : 'payroll.manage');
}

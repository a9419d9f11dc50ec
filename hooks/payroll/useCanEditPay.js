import { canEditPay } from '../../domain/payroll/payAccess.js';
import { useStaff } from '../../providers/StaffContext';

export function useCanEditPay(subjectId) {
  return canEditPay(useStaff().user, subjectId);
}

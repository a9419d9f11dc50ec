import { router } from 'expo-router';
import { REPORTS } from '../../domain/reports/reportTypes.js';
import { getBillRoute } from '../../lib/checkout/billLabels';
import { useStaff } from '../../providers/StaffContext';

/** The handler that opens a row's bill or member, or undefined if the user may not see what it opens. */
export function useRowPress(type) {
  const { can } = useStaff();
  if (REPORTS[type].rowTarget === 'bill') {
    return ({ sessionId, storeId }) => router.push(getBillRoute({ id: sessionId, storeId }));
  }
  return can('member.view') ? ({ memberId }) => router.push(`/member/${memberId}`) : undefined;
}

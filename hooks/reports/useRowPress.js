import { router } from 'expo-router';
import { REPORTS } from '../../domain/reports/reportTypes.js';
import { getBillRoute, getMemberRoute } from '../../lib/reports/reportRoutes';
import { useStaff } from '../../providers/StaffContext';

/** The handler that opens a row's bill or member, or undefined if the user may not see what it opens. */
export function useRowPress(type) {
  const { can } = useStaff();
  if (REPORTS[type].rowTarget === 'bill') return (row) => router.push(getBillRoute(row));
  return can('member.view') ? (row) => router.push(getMemberRoute(row)) : undefined;
}

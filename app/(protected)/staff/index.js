import { AccessGuard } from '../../../components/shell/AccessGuard';
import { StaffListScreen } from '../../../components/staff/StaffListScreen';

export default function StaffListRoute() {
  return (
    <AccessGuard access={['staff.manage', 'payroll.manage']}>
      <StaffListScreen />
    </AccessGuard>
  );
}

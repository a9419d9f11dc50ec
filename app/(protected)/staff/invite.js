import { AccessGuard } from '../../../components/shell/AccessGuard';
import { InviteStaffScreen } from '../../../components/staff/InviteStaffScreen';

export default function InviteStaffRoute() {
  return (
    <AccessGuard access="staff.manage">
      <InviteStaffScreen />
    </AccessGuard>
  );
}

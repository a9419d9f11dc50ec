import { TeamAttendanceScreen } from '../../../components/attendance/TeamAttendanceScreen';
import { AccessGuard } from '../../../components/shell/AccessGuard';

export default function TeamAttendanceRoute() {
  return (
    <AccessGuard access="staff.manage">
      <TeamAttendanceScreen />
    </AccessGuard>
  );
}

import { AttendanceScreen } from '../../components/attendance/AttendanceScreen';
import { AccessGuard } from '../../components/shell/AccessGuard';
import { ACCESS } from '../../domain/permissions.js';

export default function AttendanceRoute() {
  return (
    <AccessGuard access={ACCESS.staff}>
      <AttendanceScreen />
    </AccessGuard>
  );
}

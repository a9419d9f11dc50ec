import { AccessGuard } from '../../../components/shell/AccessGuard';
import { RoleListScreen } from '../../../components/staff/RoleListScreen';

export default function RoleListRoute() {
  return (
    <AccessGuard access="role.manage">
      <RoleListScreen />
    </AccessGuard>
  );
}

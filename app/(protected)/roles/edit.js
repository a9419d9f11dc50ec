import { useLocalSearchParams } from 'expo-router';
import { AccessGuard } from '../../../components/shell/AccessGuard';
import { RoleEditScreen } from '../../../components/staff/RoleEditScreen';

export default function RoleEditRoute() {
  const { roleId } = useLocalSearchParams();
  return (
    <AccessGuard access="role.manage">
      <RoleEditScreen roleId={roleId} />
    </AccessGuard>
  );
}

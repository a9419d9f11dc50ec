import { useLocalSearchParams } from 'expo-router';
import { AuditLogScreen } from '../../components/audit/AuditLogScreen';
import { AccessGuard } from '../../components/shell/AccessGuard';

export default function AuditLogRoute() {
  const { userId } = useLocalSearchParams();
  return (
    <AccessGuard access="owner">
      <AuditLogScreen initialUserId={userId} />
    </AccessGuard>
  );
}

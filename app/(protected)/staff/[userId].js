import { useLocalSearchParams } from 'expo-router';
import { AccessGuard } from '../../../components/shell/AccessGuard';
import { StaffDetailScreen } from '../../../components/staff/StaffDetailScreen';

export default function StaffDetailRoute() {
  const { userId } = useLocalSearchParams();
  return (
    <AccessGuard access={['staff.manage', 'payroll.manage']}>
      <StaffDetailScreen userId={userId} />
    </AccessGuard>
  );
}

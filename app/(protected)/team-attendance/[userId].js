import { useLocalSearchParams } from 'expo-router';
import { StaffRecordsScreen } from '../../../components/attendance/StaffRecordsScreen';
import { AccessGuard } from '../../../components/shell/AccessGuard';

export default function StaffRecordsRoute() {
  const { userId, name, month } = useLocalSearchParams();
  return (
    <AccessGuard access="staff.manage">
      <StaffRecordsScreen userId={userId} name={name} month={month} />
    </AccessGuard>
  );
}

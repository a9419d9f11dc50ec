import { useLocalSearchParams } from 'expo-router';
import { StaffPayslipScreen } from '../../../components/payroll/StaffPayslipScreen';
import { AccessGuard } from '../../../components/shell/AccessGuard';

export default function StaffPayslipRoute() {
  const { userId, month } = useLocalSearchParams();
  return (
    <AccessGuard access="payroll.manage">
      <StaffPayslipScreen userId={userId} month={month} />
    </AccessGuard>
  );
}

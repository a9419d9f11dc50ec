import { useLocalSearchParams } from 'expo-router';
import { PaySettingsScreen } from '../../../components/payroll/PaySettingsScreen';
import { AccessGuard } from '../../../components/shell/AccessGuard';

export default function PaySettingsRoute() {
  const { userId } = useLocalSearchParams();
  return (
    <AccessGuard access="payroll.manage">
      <PaySettingsScreen userId={userId} />
    </AccessGuard>
  );
}

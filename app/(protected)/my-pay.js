import { useLocalSearchParams } from 'expo-router';
import { MyPayScreen } from '../../components/payroll/MyPayScreen';
import { AccessGuard } from '../../components/shell/AccessGuard';
import { ACCESS } from '../../domain/permissions.js';

export default function MyPayRoute() {
  const { month } = useLocalSearchParams();
  return (
    <AccessGuard access={ACCESS.staff}>
      <MyPayScreen month={month} />
    </AccessGuard>
  );
}

import { useLocalSearchParams } from 'expo-router';
import { AccessGuard } from '../../../components/shell/AccessGuard';
import { ReserveTableScreen } from '../../../components/bookings/ReserveTableScreen';

export default function ReserveTableRoute() {
  const { date } = useLocalSearchParams();
  return (
    <AccessGuard access="booking.manage">
      <ReserveTableScreen initialDate={date} />
    </AccessGuard>
  );
}

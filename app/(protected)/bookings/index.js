import { useLocalSearchParams } from 'expo-router';
import { BookingsScreen } from '../../../components/bookings/BookingsScreen';
import { AccessGuard } from '../../../components/shell/AccessGuard';

export default function BookingsRoute() {
  const { date } = useLocalSearchParams();
  return (
    <AccessGuard access={['booking.manage', 'promotion.manage']}>
      <BookingsScreen linkedDate={date} />
    </AccessGuard>
  );
}

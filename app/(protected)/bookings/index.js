import { AccessGuard } from '../../../components/shell/AccessGuard';
import { BookingsScreen } from '../../../components/bookings/BookingsScreen';

export default function BookingsRoute() {
  return (
    <AccessGuard access={['booking.manage', 'promotion.manage']}>
      <BookingsScreen />
    </AccessGuard>
  );
}

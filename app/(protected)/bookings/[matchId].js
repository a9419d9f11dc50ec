import { useLocalSearchParams } from 'expo-router';
import { AccessGuard } from '../../../components/shell/AccessGuard';
import { MatchScreen } from '../../../components/bookings/MatchScreen';

export default function MatchRoute() {
  const { matchId } = useLocalSearchParams();
  return (
    <AccessGuard access={['booking.manage', 'promotion.manage']}>
      <MatchScreen matchId={matchId} />
    </AccessGuard>
  );
}

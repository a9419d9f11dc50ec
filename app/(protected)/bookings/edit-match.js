import { useLocalSearchParams } from 'expo-router';
import { AccessGuard } from '../../../components/shell/AccessGuard';
import { EditMatchScreen } from '../../../components/bookings/EditMatchScreen';

export default function EditMatchRoute() {
  const { matchId } = useLocalSearchParams();
  return (
    <AccessGuard access="promotion.manage">
      <EditMatchScreen matchId={matchId} />
    </AccessGuard>
  );
}

import { useLocalSearchParams } from 'expo-router';
import { SettleScreen } from '../../../components/settle/SettleScreen';
import { AccessGuard } from '../../../components/shell/AccessGuard';

export default function SettleRoute() {
  const { sessionId } = useLocalSearchParams();
  return (
    <AccessGuard access="table.settle">
      <SettleScreen key={sessionId} sessionId={sessionId} />
    </AccessGuard>
  );
}

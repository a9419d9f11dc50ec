import { InsightsScreen } from '../../../components/insights/InsightsScreen';
import { AccessGuard } from '../../../components/shell/AccessGuard';

export default function InsightsRoute() {
  return (
    <AccessGuard access="insight.view">
      <InsightsScreen />
    </AccessGuard>
  );
}

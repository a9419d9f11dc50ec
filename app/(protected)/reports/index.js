import { ReportsHubScreen } from '../../../components/reports/ReportsHubScreen';
import { AccessGuard } from '../../../components/shell/AccessGuard';

export default function ReportsRoute() {
  return (
    <AccessGuard access="report.view">
      <ReportsHubScreen />
    </AccessGuard>
  );
}

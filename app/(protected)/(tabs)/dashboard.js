import { DashboardScreen } from '../../../components/dashboard/DashboardScreen';
import { AccessGuard } from '../../../components/shell/AccessGuard';

export default function DashboardRoute() {
  return (
    <AccessGuard access="report.view">
      <DashboardScreen />
    </AccessGuard>
  );
}

import { RevenueSharesScreen } from '../../../components/insights/RevenueSharesScreen';
import { AccessGuard } from '../../../components/shell/AccessGuard';

export default function RevenueSharesRoute() {
  return (
    <AccessGuard access="payroll.manage">
      <RevenueSharesScreen />
    </AccessGuard>
  );
}

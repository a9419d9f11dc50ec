import { ApprovalsScreen } from '../../../components/approvals/ApprovalsScreen';
import { AccessGuard } from '../../../components/shell/AccessGuard';

export default function ApprovalsRoute() {
  return (
    <AccessGuard access="approve">
      <ApprovalsScreen />
    </AccessGuard>
  );
}

import { PayrollScreen } from '../../../components/payroll/PayrollScreen';
import { AccessGuard } from '../../../components/shell/AccessGuard';

export default function PayrollRoute() {
  return (
    <AccessGuard access="payroll.manage">
      <PayrollScreen />
    </AccessGuard>
  );
}

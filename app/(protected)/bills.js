import { BillsScreen } from '../../components/bills/BillsScreen';
import { AccessGuard } from '../../components/shell/AccessGuard';
import { BILL_LIST_ACCESS } from '../../domain/checkout/billAccess.js';

export default function BillsRoute() {
  return (
    <AccessGuard access={BILL_LIST_ACCESS}>
      <BillsScreen />
    </AccessGuard>
  );
}

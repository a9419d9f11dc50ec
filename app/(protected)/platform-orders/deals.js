import { AccessGuard } from '../../../components/shell/AccessGuard';
import { DealsScreen } from '../../../components/vouchers/DealsScreen';

export default function DealsRoute() {
  return (
    <AccessGuard access="voucher.manage">
      <DealsScreen />
    </AccessGuard>
  );
}

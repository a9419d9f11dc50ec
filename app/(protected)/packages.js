import { AccessGuard } from '../../components/shell/AccessGuard';
import { PackagesScreen } from '../../components/vouchers/PackagesScreen';

export default function PackagesRoute() {
  return (
    <AccessGuard access="promotion.manage">
      <PackagesScreen />
    </AccessGuard>
  );
}

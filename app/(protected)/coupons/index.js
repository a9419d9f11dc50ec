import { CouponsScreen } from '../../../components/promotions/CouponsScreen';
import { AccessGuard } from '../../../components/shell/AccessGuard';

export default function CouponsRoute() {
  return (
    <AccessGuard access="promotion.manage">
      <CouponsScreen />
    </AccessGuard>
  );
}

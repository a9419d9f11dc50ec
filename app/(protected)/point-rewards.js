import { PointRewardsScreen } from '../../components/promotions/PointRewardsScreen';
import { AccessGuard } from '../../components/shell/AccessGuard';

export default function PointRewardsRoute() {
  return (
    <AccessGuard access="promotion.manage">
      <PointRewardsScreen />
    </AccessGuard>
  );
}

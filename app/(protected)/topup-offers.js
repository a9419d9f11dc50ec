import { TopupOffersScreen } from '../../components/promotions/TopupOffersScreen';
import { AccessGuard } from '../../components/shell/AccessGuard';

export default function TopupOffersRoute() {
  return (
    <AccessGuard access="promotion.manage">
      <TopupOffersScreen />
    </AccessGuard>
  );
}

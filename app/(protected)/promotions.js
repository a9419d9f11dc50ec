import { PromotionsScreen } from '../../components/promotions/PromotionsScreen';
import { AccessGuard } from '../../components/shell/AccessGuard';
import { PROMOTIONS_ACCESS } from '../../lib/promotions/destinations';

export default function PromotionsRoute() {
  return (
    <AccessGuard access={PROMOTIONS_ACCESS}>
      <PromotionsScreen />
    </AccessGuard>
  );
}

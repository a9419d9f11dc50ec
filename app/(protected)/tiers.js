import { TiersScreen } from '../../components/members/TiersScreen';
import { AccessGuard } from '../../components/shell/AccessGuard';

export default function TiersRoute() {
  return (
    <AccessGuard access="promotion.manage">
      <TiersScreen />
    </AccessGuard>
  );
}

import { MemberLinkScreen } from '../../components/portal/MemberLinkScreen';
import { AccessGuard } from '../../components/shell/AccessGuard';
import { PROMOTIONS_ACCESS } from '../../lib/promotions/destinations';

export default function MemberLinkRoute() {
  return (
    <AccessGuard access={PROMOTIONS_ACCESS}>
      <MemberLinkScreen />
    </AccessGuard>
  );
}

import { MembersScreen } from '../../../components/members/MembersScreen';
import { AccessGuard } from '../../../components/shell/AccessGuard';

export default function MembersRoute() {
  return (
    <AccessGuard access="member.view">
      <MembersScreen />
    </AccessGuard>
  );
}

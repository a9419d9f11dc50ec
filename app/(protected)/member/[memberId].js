import { useLocalSearchParams } from 'expo-router';
import { MemberScreen } from '../../../components/members/MemberScreen';
import { AccessGuard } from '../../../components/shell/AccessGuard';

export default function MemberRoute() {
  const { memberId } = useLocalSearchParams();
  return (
    <AccessGuard access="member.view">
      <MemberScreen memberId={memberId} />
    </AccessGuard>
  );
}

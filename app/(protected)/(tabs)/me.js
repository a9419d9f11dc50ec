import { MeScreen } from '../../../components/me/MeScreen';
import { AccessGuard } from '../../../components/shell/AccessGuard';

export default function MeRoute() {
  return (
    <AccessGuard access="staff">
      <MeScreen />
    </AccessGuard>
  );
}

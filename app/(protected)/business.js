import { BusinessScreen } from '../../components/setup/BusinessScreen';
import { AccessGuard } from '../../components/shell/AccessGuard';

export default function BusinessRoute() {
  return (
    <AccessGuard access="owner">
      <BusinessScreen />
    </AccessGuard>
  );
}

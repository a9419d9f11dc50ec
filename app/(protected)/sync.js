import { AccessGuard } from '../../components/shell/AccessGuard';
import { SyncScreen } from '../../components/sync/SyncScreen';
import { ACCESS } from '../../domain/permissions.js';

export default function SyncRoute() {
  return (
    <AccessGuard access={ACCESS.staff}>
      <SyncScreen />
    </AccessGuard>
  );
}

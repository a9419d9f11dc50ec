import { AccessGuard } from '../../../components/shell/AccessGuard';
import { TableSetupScreen } from '../../../components/tableSetup/TableSetupScreen';

export default function TableSetupRoute() {
  return (
    <AccessGuard access="store.manage">
      <TableSetupScreen />
    </AccessGuard>
  );
}

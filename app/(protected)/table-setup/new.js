import { AccessGuard } from '../../../components/shell/AccessGuard';
import { AddTablesScreen } from '../../../components/tableSetup/AddTablesScreen';

export default function AddTablesRoute() {
  return (
    <AccessGuard access="store.manage">
      <AddTablesScreen />
    </AccessGuard>
  );
}

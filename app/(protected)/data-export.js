import { DataExportScreen } from '../../components/audit/DataExportScreen';
import { AccessGuard } from '../../components/shell/AccessGuard';

export default function DataExportRoute() {
  return (
    <AccessGuard access="owner">
      <DataExportScreen />
    </AccessGuard>
  );
}

import { AccessGuard } from '../../../components/shell/AccessGuard';
import { TablesScreen } from '../../../components/tables/TablesScreen';

export default function TablesRoute() {
  return (
    <AccessGuard access="table.operate">
      <TablesScreen />
    </AccessGuard>
  );
}
